const toCamelCase = columnName =>
  columnName.replace(/_(.)/g, (_, character) => character.toUpperCase());

/** Runs a statement on a pool or a client and returns its rows with camelCase keys. */
export const queryRows = async (db, text, values = []) => {
  const result = await db.query({ text, values, rowMode: 'array' });
  const keys = result.fields.map(field => toCamelCase(field.name));
  return result.rows.map(row =>
    Object.fromEntries(keys.map((key, index) => [key, row[index]])),
  );
};

/** Returns the first row, or null. */
export const queryRow = async (db, text, values) => {
  const rows = await queryRows(db, text, values);
  return rows[0] ?? null;
};
