// Bounds each connection's memory, because list filters combine into many statements.
const MAX_PREPARED_STATEMENTS = 400;

const statementNames = new Map();
const keysByColumnName = new Map();

/** pg prepares a named statement once per connection, and an unnamed one on every call. */
const getStatementName = text => {
  if (
    !statementNames.has(text) &&
    statementNames.size < MAX_PREPARED_STATEMENTS
  ) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
};

const getCamelCaseKey = columnName => {
  if (!keysByColumnName.has(columnName)) {
    const key = columnName.replace(/_(.)/g, (_, letter) =>
      letter.toUpperCase(),
    );
    keysByColumnName.set(columnName, key);
  }
  return keysByColumnName.get(columnName);
};

/**
 * Runs a statement on a pool or a client and returns its rows with camelCase keys. One plan
 * serves all values, so omit an unused condition from text instead of passing NULL for it.
 */
export const queryRows = async (db, text, values = []) => {
  const name = getStatementName(text);
  const result = await db.query({ name, text, values, rowMode: 'array' });
  const keys = result.fields.map(field => getCamelCaseKey(field.name));
  // Copies of one object share a hidden class, which makes them fast to fill and serialize.
  const emptyRow = { ...Object.fromEntries(keys.map(key => [key, null])) };
  return result.rows.map(rowValues => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => {
      row[key] = rowValues[index];
    });
    return row;
  });
};

/** Returns the first row, or null. */
export const queryRow = async (db, text, values) => {
  const rows = await queryRows(db, text, values);
  return rows[0] ?? null;
};
