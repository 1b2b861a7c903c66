import {
  loadCachedQueries,
  saveCacheEntry,
} from '../features/offline/offlineCache';

const USER_ID = 'user-1';

const saveMembership = (index, customerId) =>
  saveCacheEntry(USER_ID, `getMembership(${index})`, {
    endpointName: 'getMembership',
    fulfilledTimeStamp: index,
    data: { customerId },
  });

test('a list of 3,000 customers stores only its first page', async () => {
  const pages = Array.from({ length: 60 }, () => ({
    items: Array(50).fill({ name: 'Meena' }),
  }));
  await saveCacheEntry(USER_ID, 'customers', {
    endpointName: 'getCustomers',
    data: { pages, pageParams: [null] },
  });

  const { customers } = await loadCachedQueries(USER_ID);

  expect(customers.data.pages).toHaveLength(1);
});

test('search results are not stored', async () => {
  await saveCacheEntry(USER_ID, 'search', {
    endpointName: 'getCustomers',
    originalArgs: { search: 'Me' },
    data: {},
  });

  expect(await loadCachedQueries(USER_ID)).toEqual({});
});

test("pruning drops old entries but keeps the user's own passbook", async () => {
  await saveMembership(0, USER_ID);
  for (let index = 1; index <= 200; index += 1) {
    await saveMembership(index, 'user-2');
  }

  const keys = Object.keys(await loadCachedQueries(USER_ID));

  expect(keys).toEqual(
    expect.arrayContaining(['getMembership(0)', 'getMembership(200)']),
  );
  expect(keys).not.toContain('getMembership(1)');
});
