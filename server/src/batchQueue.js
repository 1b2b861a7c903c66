/**
 * Returns enqueue(key, item, processBatch), which resolves to the result of processBatch(items)
 * for the batch that item joined. Batches of one key run one at a time: an item starts at once
 * if none is running, and otherwise joins the next. Calls with one key must pass an equivalent
 * processBatch.
 */
export const createBatchQueue = maxBatchSize => {
  const entriesByKey = new Map();

  const drainEntries = async (key, processBatch) => {
    const entries = entriesByKey.get(key);
    while (entries.length > 0) {
      const batch = entries.splice(0, maxBatchSize);
      const resultPromise = processBatch(batch.map(({ item }) => item));
      batch.forEach(({ resolve }) => resolve(resultPromise));
      await Promise.allSettled([resultPromise]);
    }
    entriesByKey.delete(key);
  };

  return (key, item, processBatch) =>
    new Promise(resolve => {
      if (entriesByKey.has(key)) {
        entriesByKey.get(key).push({ item, resolve });
      } else {
        entriesByKey.set(key, [{ item, resolve }]);
        drainEntries(key, processBatch);
      }
    });
};
