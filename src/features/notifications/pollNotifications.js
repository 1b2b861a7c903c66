import { getStoredState } from 'redux-persist';
import { parseHttpError } from '../../services/httpClient';
import { SESSION_PERSIST_CONFIG } from '../../store';
import {
  claimNewNotifications,
  POLL_REQUEST,
  showSystemNotifications,
  stopNotificationDelivery,
} from './systemNotifications';

const loadSession = async () =>
  (await getStoredState(SESSION_PERSIST_CONFIG)) ?? {};

/** Returns null if the server no longer accepts token. */
const fetchNotifications = async (httpClient, token) => {
  try {
    const response = await httpClient.request({
      ...POLL_REQUEST,
      headers: { Authorization: `Bearer ${token}` },
    });
    return response.data.items;
  } catch (error) {
    if (parseHttpError(error).code === 'UNAUTHENTICATED') {
      return null;
    }
    throw error;
  }
};

/**
 * Shows each new notification once. The background task calls it with no store mounted, so
 * it reads the stored session. Rejects if the server is unreachable.
 */
export const pollNotifications = async ({
  httpClient,
  notificationService,
}) => {
  const { token, user, locale } = await loadSession();
  const notifications = token && (await fetchNotifications(httpClient, token));
  const hasSessionChanged = (await loadSession()).token !== token;
  if (hasSessionChanged) {
    return;
  }
  if (!notifications) {
    await stopNotificationDelivery(notificationService);
    return;
  }
  await showSystemNotifications(
    notificationService,
    await claimNewNotifications(user.id, notifications),
    locale,
  );
};
