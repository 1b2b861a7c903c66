/** Joins conditions with AND, and omits the falsy ones. */
export const joinConditions = conditions =>
  conditions.filter(Boolean).join(' AND ');

/**
 * Builds a subquery that reads table by keyCondition alone. OFFSET 0 stops the planner from
 * using a hash join or a shop_id index instead. It prefers those when the statistics describe
 * a smaller table or shop, and then scans the whole table or shop.
 */
export const buildKeyLookup = (table, keyCondition) =>
  `(SELECT * FROM ${table} WHERE ${keyCondition} OFFSET 0)`;
