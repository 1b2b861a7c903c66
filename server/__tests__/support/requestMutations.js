import { stringify as stringifyQuery } from 'node:querystring';
import {
  BODY_HEADERS,
  CURSORS,
  FILES,
  JSON_BODIES,
  JSON_FIELD_VALUES,
  MULTIPART_FIELD_VALUES,
  URL_VALUES,
} from './malformedValues.js';

const omitField = (object, field) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => key !== field));

const buildRawBody = (body, headers) => ({
  body,
  file: undefined,
  headers: { 'Content-Type': 'application/json', ...headers },
});

/** Returns one mutation per value. buildChanges(value) returns the request parts to replace. */
const buildMutations = (target, { invalid, boundary }, buildChanges) =>
  Object.entries({ ...invalid, ...boundary }).map(([name, value]) => ({
    description: `${target} is ${name}`,
    canSucceed: !(name in invalid),
    changes: buildChanges(value),
  }));

const listPathMutations = ({ route, params = {} }) =>
  Object.keys(params).flatMap(name =>
    buildMutations(`params.${name}`, URL_VALUES, text => ({
      route: route.replace(`:${name}`, text),
    })),
  );

const listQueryMutations = ({ query = {} }) =>
  Object.entries(query).flatMap(([name, validValue]) => [
    ...buildMutations(`query.${name}`, URL_VALUES, text => ({
      query: `${stringifyQuery(omitField(query, name))}&${name}=${text}`,
    })),
    ...buildMutations(
      `query.${name}`,
      {
        invalid: { repeated: [validValue, validValue] },
        boundary: { missing: [], blank: '' },
      },
      value => ({ query: stringifyQuery({ ...query, [name]: value }) }),
    ),
  ]);

// The filters select the sort order, and so the cursor's shape.
const listCursorMutations = ({ query = {} }) => {
  if (!query.limit) {
    return [];
  }
  const queries = query.search
    ? [query, omitField(query, 'search'), { shopId: query.shopId }]
    : [query];
  return queries.flatMap(filters =>
    buildMutations(`cursor with ${Object.keys(filters)}`, CURSORS, cursor => ({
      query: {
        ...filters,
        cursor: Buffer.from(JSON.stringify(cursor)).toString('base64url'),
      },
    })),
  );
};

const listJsonMutations = ({ body }) => [
  ...Object.keys(body).flatMap(name => [
    ...buildMutations(`body.${name}`, JSON_FIELD_VALUES, json =>
      buildRawBody(
        JSON.stringify({ ...body, [name]: '<value>' }).replace(
          '"<value>"',
          json,
        ),
      ),
    ),
    {
      description: `body.${name} is missing`,
      canSucceed: true,
      changes: { body: omitField(body, name) },
    },
  ]),
  ...buildMutations('a header', BODY_HEADERS, headers =>
    buildRawBody(JSON.stringify(body), headers),
  ),
  {
    description: 'body is missing',
    canSucceed: true,
    changes: { body: undefined },
  },
];

const listMultipartMutations = ({ body = {}, file }) => [
  ...Object.keys(body).flatMap(name =>
    buildMutations(`body.${name}`, MULTIPART_FIELD_VALUES, value => ({
      body: { ...body, [name]: value },
    })),
  ),
  ...buildMutations('file', FILES, buffer => ({ file: { ...file, buffer } })),
  { description: 'file is missing', changes: { file: undefined } },
  {
    description: 'body is truncated multipart data',
    changes: buildRawBody('--x\r\n', {
      'Content-Type': 'multipart/form-data; boundary=x',
    }),
  },
];

/**
 * Lists the ways to corrupt one part of a valid request from the route table, each as
 * { description, changes, canSucceed? }.
 */
export const listMutations = request => [
  ...listPathMutations(request),
  ...listQueryMutations(request),
  ...listCursorMutations(request),
  ...(request.file ? listMultipartMutations(request) : []),
  ...(request.body && !request.file ? listJsonMutations(request) : []),
  ...(request.route.startsWith('GET')
    ? []
    : buildMutations('body', JSON_BODIES, buildRawBody)),
];
