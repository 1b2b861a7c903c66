import { createBatchQueue } from '../src/batchQueue.js';

const joinItems = async items => items.join('');

const enqueueAll = (enqueue, items) =>
  Promise.all(items.map(item => enqueue('key', item, joinItems)));

test('items that arrive while a batch runs form the next batch', async () => {
  const results = await enqueueAll(createBatchQueue(10), ['a', 'b', 'c']);

  expect(results).toEqual(['a', 'bc', 'bc']);
});

test('a batch has at most maxBatchSize items', async () => {
  const results = await enqueueAll(createBatchQueue(2), ['a', 'b', 'c', 'd']);

  expect(results).toEqual(['a', 'bc', 'bc', 'd']);
});

test('a running batch does not delay another key', async () => {
  const enqueue = createBatchQueue(10);
  enqueue('blockedKey', 'a', () => new Promise(() => {}));

  expect(await enqueue('key', 'b', joinItems)).toBe('b');
});

test('a failed batch rejects only its own items', async () => {
  const enqueue = createBatchQueue(10);
  const parseItems = async items => JSON.parse(items.join(''));

  const results = await Promise.allSettled([
    enqueue('key', 'invalid', parseItems),
    enqueue('key', '1', parseItems),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
