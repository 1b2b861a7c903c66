import AsyncStorage from '@react-native-async-storage/async-storage';
import appConfig from '../../../app.json';

const OFFLINE_ENDPOINTS = [
  'getHome',
  'getShop',
  'getGoldRates',
  'getMembership',
  'getPayment',
  'getNotifications',
  'getDesigns',
  'getFavourites',
  'getDashboard',
  'getSchemes',
  'getCustomers',
  'getCustomer',
  'getMemberships',
  'getPayments',
  'getVerifyQueue',
];

// Android cannot read a value over 2 MB or store more than 6 MB, so each query has its
// own key and their number is limited.
const MAX_ENTRY_COUNT = 120;
const PRUNED_ENTRY_COUNT = 90;
const KEY_PREFIX = 'cache:';

const getOwnerPrefix = userId =>
  `${KEY_PREFIX}${appConfig.expo.version}:${userId}:`;

const listCacheKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));

const readEntries = async keys =>
  (await AsyncStorage.multiGet(keys))
    .filter(([, json]) => json !== null)
    .map(([key, json]) => ({ key, ...JSON.parse(json) }));

const deleteKeys = keys =>
  Promise.all(keys.map(key => AsyncStorage.removeItem(key)));

const isOwnSavingsEntry = ({ endpointName, data }, userId) =>
  ['getHome', 'getShop'].includes(endpointName) || data.customerId === userId;

/** Deletes the oldest entries, but never the user's own shops and memberships. */
const pruneEntries = async userId => {
  const keys = await listCacheKeys();
  if (keys.length > MAX_ENTRY_COUNT) {
    const oldestEntries = (await readEntries(keys))
      .filter(entry => !isOwnSavingsEntry(entry, userId))
      .sort(
        (first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp,
      )
      .slice(PRUNED_ENTRY_COUNT);
    await deleteKeys(oldestEntries.map(entry => entry.key));
  }
};

export const keepFirstPage = data =>
  data.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

export const saveCacheEntry = async (userId, queryCacheKey, query) => {
  const { endpointName, originalArgs, fulfilledTimeStamp, data } = query;
  const isSearchResult = typeof originalArgs?.search === 'string';
  if (!OFFLINE_ENDPOINTS.includes(endpointName) || isSearchResult) {
    return;
  }
  const entry = {
    endpointName,
    originalArgs,
    fulfilledTimeStamp,
    data: keepFirstPage(data),
  };
  await AsyncStorage.setItem(
    getOwnerPrefix(userId) + queryCacheKey,
    JSON.stringify(entry),
  );
  await pruneEntries(userId);
};

/** Returns userId's queries by cache key. Deletes entries of another user or app version. */
export const loadCachedQueries = async userId => {
  const prefix = getOwnerPrefix(userId);
  const keys = await listCacheKeys();
  await deleteKeys(keys.filter(key => !key.startsWith(prefix)));
  const entries = await readEntries(keys.filter(key => key.startsWith(prefix)));
  return Object.fromEntries(
    entries.map(({ key, ...query }) => [
      key.slice(prefix.length),
      { ...query, status: 'fulfilled' },
    ]),
  );
};

export const deleteCacheEntries = async shouldDelete => {
  const entries = await readEntries(await listCacheKeys());
  await deleteKeys(entries.filter(shouldDelete).map(entry => entry.key));
};

export const isStaffEntry = (entry, { userId, shopIds }) =>
  shopIds.includes(entry.originalArgs?.shopId ?? entry.data.shopId) &&
  !isOwnSavingsEntry(entry, userId);
