/** Collects the values of a statement built from parts. addValue returns the value's placeholder. */
export const createQueryValues = (initialValues = []) => {
  const values = [...initialValues];
  const addValue = value => {
    values.push(value);
    return `$${values.length}`;
  };
  return { values, addValue };
};

/**
 * Returns the first two values of an UPDATE of several rows: their ids, and a JSON object of the
 * rows by id. Unlike a join with json_to_recordset, `id = ANY($1)` can only use the primary key.
 */
export const buildUpdateValues = rows => [
  rows.map(row => row.id),
  JSON.stringify(Object.fromEntries(rows.map(row => [row.id, row]))),
];
