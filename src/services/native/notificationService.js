import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

// MainApplication.kt creates this channel.
const ANDROID_CHANNEL_ID = 'default';
const POLLING_TASK_NAME = 'pollNotifications';
const POLLING_INTERVAL_MINUTES = 60;
const PUSH_TOKEN_TIMEOUT_MS = 10000;

const hasPermission = async () => {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted;
};

const requestPermission = async () => {
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted;
};

const getPushToken = async () => {
  if (!(await hasPermission())) {
    return null;
  }
  // Android rejects without a Firebase project. iOS never settles while APNs is unreachable.
  return new Promise(resolve => {
    const timeoutId = setTimeout(() => resolve(null), PUSH_TOKEN_TIMEOUT_MS);
    Notifications.getDevicePushTokenAsync()
      .then(token => resolve(token.data))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
};

const showNotification = async ({ id, title, body, data }) => {
  if (await hasPermission()) {
    await Notifications.scheduleNotificationAsync({
      identifier: String(id),
      content: { title, body, data, sound: true },
      // A trigger with only a channel fires immediately on both platforms.
      trigger: { channelId: ANDROID_CHANNEL_ID },
    });
  }
};

const dismissNotifications = () => Notifications.dismissAllNotificationsAsync();

const addTapListener = onTap => {
  const handleResponse = response => {
    // The library stores the last response, and the next listener would receive it again.
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data ?? {});
  };
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

const setBackgroundPolling = isEnabled =>
  isEnabled
    ? BackgroundTask.registerTaskAsync(POLLING_TASK_NAME, {
        minimumInterval: POLLING_INTERVAL_MINUTES,
      })
    : BackgroundTask.unregisterTaskAsync(POLLING_TASK_NAME);

/** Without a handler, the library drops a notification that arrives while the app is open. */
export const enableForegroundNotifications = () =>
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

/** Call this at module scope: a background launch loads the bundle but mounts no component. */
export const definePollingTask = pollNotifications =>
  defineTask(POLLING_TASK_NAME, async () => {
    try {
      await pollNotifications();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });

export const notificationService = {
  hasPermission,
  requestPermission,
  getPushToken,
  showNotification,
  dismissNotifications,
  addTapListener,
  setBackgroundPolling,
};
