/** Collects the values of a statement built from parts. addValue returns the value's placeholder. */
export const createQueryValues = () => {
  const values = [];
  const addValue = value => {
    values.push(value);
    return `$${values.length}`;
  };
  return { values, addValue };
};
