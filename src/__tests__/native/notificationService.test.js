import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import {
  definePollingTask,
  enableForegroundNotifications,
  notificationService,
} from '../../services/native/notificationService';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const setPermission = granted =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(true);
});

describe('permission', () => {
  test('hasPermission reports a denial without prompting', async () => {
    setPermission(false);

    expect(await notificationService.hasPermission()).toBe(false);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([true, false])(
    'requestPermission resolves to %s as the user chooses',
    async granted => {
      Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

      expect(await notificationService.requestPermission()).toBe(granted);
    },
  );
});

describe('getPushToken', () => {
  const { getDevicePushTokenAsync } = Notifications;

  beforeEach(() => {
    jest.useFakeTimers();
    getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  });
  afterEach(() => jest.useRealTimers());

  test('resolves to the device token', async () => {
    expect(await notificationService.getPushToken()).toBe('device-token');
  });

  test('resolves to null without permission', async () => {
    setPermission(false);

    expect(await notificationService.getPushToken()).toBeNull();
  });

  test('resolves to null when no push service is configured', async () => {
    getDevicePushTokenAsync.mockRejectedValue(new Error('No FirebaseApp'));

    expect(await notificationService.getPushToken()).toBeNull();
  });

  test('resolves to null after 10 seconds without a response', async () => {
    getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const tokenPromise = notificationService.getPushToken();
    await jest.advanceTimersByTimeAsync(10000);

    expect(await tokenPromise).toBeNull();
  });
});

describe('display', () => {
  const content = { title: 'Due today', body: '₹1,000', data: { id: 7 } };

  test('showNotification posts immediately to the default channel', async () => {
    await notificationService.showNotification({ id: 7, ...content });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: '7',
      content: { ...content, sound: true },
      trigger: { channelId: 'default' },
    });
  });

  test('showNotification posts nothing without permission', async () => {
    setPermission(false);

    await notificationService.showNotification({ id: 7, ...content });

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('dismissNotifications clears the notification tray', async () => {
    await notificationService.dismissNotifications();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('a notification is shown while the app is open', async () => {
    enableForegroundNotifications();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('addTapListener', () => {
  const addListener = Notifications.addNotificationResponseReceivedListener;
  const onTap = jest.fn();
  const subscription = { remove: jest.fn() };
  const response = {
    notification: { request: { content: { data: { id: 7 } } } },
  };

  beforeEach(() => {
    addListener.mockReturnValue(subscription);
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });

  test('reports the data of a tapped notification', () => {
    notificationService.addTapListener(onTap);

    addListener.mock.lastCall[0](response);

    expect(onTap.mock.calls).toEqual([[{ id: 7 }]]);
  });

  test('reports the tap that launched the app once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(response);

    notificationService.addTapListener(onTap);

    expect(onTap.mock.calls).toEqual([[{ id: 7 }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('returns a function that removes the subscription', () => {
    const removeListener = notificationService.addTapListener(onTap);

    removeListener();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('background polling', () => {
  test('enabling registers an hourly task', async () => {
    await notificationService.setBackgroundPolling(true);

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(
      'pollNotifications',
      { minimumInterval: 60 },
    );
  });

  test('disabling unregisters the task', async () => {
    await notificationService.setBackgroundPolling(false);

    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(
      'pollNotifications',
    );
  });

  test.each([
    ['Success', 'resolves', () => Promise.resolve()],
    ['Failed', 'rejects', () => Promise.reject(new Error('Network Error'))],
  ])('the task returns %s when the poll %s', async (result, _outcome, poll) => {
    definePollingTask(poll);
    const tasksByName = Object.fromEntries(defineTask.mock.calls);

    expect(await tasksByName.pollNotifications()).toBe(
      BackgroundTask.BackgroundTaskResult[result],
    );
  });
});
