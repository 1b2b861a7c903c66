import { dateSchema } from '@ponthuli/domain/schemas/fields.js';
import { z } from 'zod';
import { queryRows } from '../../db/query.js';
import { createQueryValues } from '../../db/queryValues.js';
import { buildKeyLookup, joinConditions } from '../../db/sqlFragments.js';
import {
  buildPage,
  createPageSchema,
  sortKeySchema,
} from '../../pagination.js';
import {
  buildMembershipSearchQuery,
  searchPageSchema,
} from '../search/searchQueries.js';
import { buildDueConditions } from './dueQueries.js';
import { MEMBERSHIP_COLUMNS } from './membershipQueries.js';

const datePageSchema = createPageSchema(z.tuple([dateSchema, sortKeySchema]));

const NEWEST_FIRST = {
  columns: 'm.sort_key',
  orderBy: 'm.sort_key DESC',
  cursorOperator: '<',
  pageSchema: createPageSchema(z.tuple([sortKeySchema])),
};

const createDateOrder = dateColumn => ({
  columns: `${dateColumn}, m.sort_key`,
  orderBy: `${dateColumn}, m.sort_key`,
  cursorOperator: '>',
  pageSchema: datePageSchema,
});

const ORDERS_BY_DUE_STATUS = {
  dueToday: createDateOrder('m.next_due_date'),
  overdue: createDateOrder('m.next_due_date'),
  matured: createDateOrder('m.maturity_date'),
};

const getOrder = dueStatus => ORDERS_BY_DUE_STATUS[dueStatus] ?? NEWEST_FIRST;

export const getMembershipPageSchema = ({ search, dueStatus }) =>
  search ? searchPageSchema : getOrder(dueStatus).pageSchema;

// A user with no name has never completed Profile setup, so has not chosen a locale.
const buildColumns = (addValue, { defaultLocale }) => `
  ${MEMBERSHIP_COLUMNS}, u.phone AS customer_phone,
  CASE WHEN u.name IS NULL THEN ${addValue(defaultLocale)} ELSE u.locale END AS customer_locale`;

const CUSTOMER_JOIN = `CROSS JOIN LATERAL ${buildKeyLookup('users', 'id = m.customer_id')} u`;

const buildFilterCondition = (
  addValue,
  { shopId, customerId, status, dueStatus, today },
) =>
  joinConditions([
    `m.shop_id = ${addValue(shopId)}`,
    customerId && `m.customer_id = ${addValue(customerId)}`,
    status && `m.status = ${addValue(status)}`,
    // Repeats the predicate of memberships_status_index, so that the plan can use it.
    status && status !== 'active' && "m.status <> 'active'",
    dueStatus && buildDueConditions(addValue(today))[dueStatus],
  ]);

const listSortedMemberships = (db, page) => {
  const { values, addValue } = createQueryValues();
  const { columns, orderBy, cursorOperator } = getOrder(page.dueStatus);
  const cursorCondition = page.cursor
    ? `(${columns}) ${cursorOperator} (${page.cursor.map(addValue).join(', ')})`
    : 'true';
  return queryRows(
    db,
    `SELECT ${buildColumns(addValue, page)}, json_build_array(${columns}) AS cursor
     FROM memberships m ${CUSTOMER_JOIN}
     WHERE ${buildFilterCondition(addValue, page)} AND ${cursorCondition}
     ORDER BY ${orderBy} LIMIT ${addValue(page.limit + 1)}`,
    values,
  );
};

const searchMemberships = (db, page) => {
  const { values, addValue } = createQueryValues();
  const searchQuery = buildMembershipSearchQuery(addValue, page, {
    condition: buildFilterCondition(addValue, page),
    isSelective: page.status === 'pending' || page.dueStatus === 'dueToday',
  });
  return queryRows(
    db,
    `SELECT ${buildColumns(addValue, page)}, matches.cursor
     FROM (${searchQuery}) matches
     CROSS JOIN LATERAL ${buildKeyLookup('memberships', 'id = matches.id')} m ${CUSTOMER_JOIN}
     ORDER BY matches.position`,
    values,
  );
};

/** page holds the filter, cursor and limit, plus today and defaultLocale. */
export const listMemberships = async (db, page) => {
  const listRows = page.search ? searchMemberships : listSortedMemberships;
  return buildPage(await listRows(db, page), page.limit);
};
