export const SESSION_STORAGE_KEY = 'persist:session';

/** Serializes a session as redux-persist stores it, so a test can start signed in. */
export const serializeSession = ({
  token = null,
  user = null,
  activeShopId = null,
  locale = 'en',
}) => {
  const state = {
    token,
    user,
    activeShopId,
    locale,
    _persist: { version: 1, rehydrated: true },
  };
  const entries = Object.entries(state).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return JSON.stringify(Object.fromEntries(entries));
};
