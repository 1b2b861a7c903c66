import { fetchBody } from '../../../dev/testing/apiClient.js';

/** Returns the items of every page of a list route. Pages of 2 exercise the cursor. */
export const fetchAllItems = async (caller, path, query) => {
  const items = [];
  let cursor;
  do {
    const page = await fetchBody(
      caller.get(path, { ...query, limit: 2, cursor }),
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};
