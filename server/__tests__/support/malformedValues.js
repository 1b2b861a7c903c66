// Each set has `invalid` values, which no field accepts, and `boundary` values, which some do.

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const LONG_TEXT = 'x'.repeat(5000);

/** JSON text, because JSON.stringify cannot produce a number that parses to Infinity. */
export const JSON_FIELD_VALUES = {
  invalid: {
    'an object': '{"toString":1}',
    'a nested array': '[[null]]',
    'an array with a NUL byte': '["\\u0000"]',
    'text with a NUL byte': '"a\\u0000b"',
    'a lone surrogate': '"a\\ud800"',
    'long text': `"${LONG_TEXT}"`,
    'a negative number': '-1',
    'above 32 bits': '4294967296',
    'above 64 bits': '1e21',
    infinite: '1e999',
    'a tiny fraction': '1e-7',
  },
  boundary: {
    null: 'null',
    'a boolean': 'true',
    zero: '0',
    'blank text': '" "',
    'an impossible date': '"2027-02-30"',
    'an unknown id': `"${UNKNOWN_ID}"`,
  },
};

export const JSON_BODIES = {
  invalid: {
    'truncated JSON': '{"name":',
    'a string': '"text"',
    null: 'null',
    oversized: JSON.stringify({ padding: 'x'.repeat(101 * 1024) }),
  },
  boundary: {
    'a deeply nested array': '['.repeat(20000) + ']'.repeat(20000),
  },
};

/** Percent-encoded text, for paths and query strings. */
export const URL_VALUES = {
  invalid: {
    'text with a NUL byte': 'a%00b',
    'long text': LONG_TEXT,
  },
  boundary: {
    'a lone surrogate': '%ED%A0%80',
    'a truncated escape': '%E0%A',
    'SQL metacharacters': '%27%25_%5C',
    'a negative number': '-1',
    'above 64 bits': '99999999999999999999',
    'an impossible date': '2027-02-30',
    'a date in year 0': '0000-01-01',
    'an unknown id': UNKNOWN_ID,
    'a truncated id': UNKNOWN_ID.slice(1),
  },
};

export const MULTIPART_FIELD_VALUES = {
  invalid: {
    'text with a NUL byte': 'a\0b',
    repeated: ['true', 'true'],
    oversized: 'x'.repeat(101 * 1024),
    'JSON with a huge number': '{"name":1e21}',
  },
  boundary: { missing: [], blank: '' },
};

export const FILES = {
  invalid: {
    empty: Buffer.alloc(0),
    'NUL bytes': Buffer.alloc(64),
    'a truncated ZIP archive': Buffer.from('PK\x03\x04'),
    oversized: Buffer.alloc(10 * 1024 * 1024 + 1),
  },
};

/** Decoded cursors, in the shape of each list's sort order. */
export const CURSORS = {
  invalid: {
    null: null,
    'an object': {},
    'an empty array': [],
    'a fraction': 0.5,
    'a key above 64 bits': 1e21,
    'a tuple with a key above 64 bits': [1e21],
    'a date with a key above 64 bits': ['2027-01-08', 1e21],
    'an impossible date': '2027-02-30',
    'a tuple with an impossible date': ['2027-02-30', 1],
    'a status with a NUL byte': ['a\0b', 1],
    'a name with a NUL byte': ['a\0b', UNKNOWN_ID],
    'a name with a malformed id': ['a', 'b'],
    'a search term with a NUL byte': ['a\0b', UNKNOWN_ID, UNKNOWN_ID],
    'a search term with malformed ids': ['a', 'b', 'c'],
  },
  boundary: {
    'the largest key': Number.MAX_SAFE_INTEGER,
    'a tuple with the largest key': [Number.MAX_SAFE_INTEGER],
    'a date with the largest key': ['2027-01-08', Number.MAX_SAFE_INTEGER],
  },
};

export const BODY_HEADERS = {
  invalid: {
    'a false Content-Encoding': { 'Content-Encoding': 'gzip' },
  },
  boundary: {
    'an unknown charset': { 'Content-Type': 'application/json; charset=x' },
    'a blank Idempotency-Key': { 'Idempotency-Key': '' },
    'a long Idempotency-Key': { 'Idempotency-Key': LONG_TEXT },
  },
};
