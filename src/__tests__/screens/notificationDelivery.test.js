import { screen, waitFor } from '@testing-library/react-native';
import { createFakeApi, failWithCode } from '../../../dev/fakes/fakeApi';
import {
  createFakeId,
  createStaffUser,
  MEMBERSHIP,
  SCHEME,
  SHOP,
  USER,
} from '../../../dev/fakes/responses/entities';
import notificationResponses, {
  createNotificationPage,
  NOTIFICATION,
} from '../../../dev/fakes/responses/notifications';
import { pollNotifications } from '../../features/notifications/pollNotifications';
import { createHttpClient } from '../../services/httpClient';
import { setDeviceConnected } from '../support/device';
import {
  pressButton,
  pressDialogButton,
  waitForRequest,
} from '../support/interactions';
import { createMockAdapters } from '../support/mockAdapters';
import {
  getCurrentRoute,
  navigateTo,
  renderApp,
  storeSession,
} from '../support/renderApp';

const NEW_NOTIFICATION = {
  ...NOTIFICATION,
  id: createFakeId(801),
  type: 'paymentRejected',
};
const OLD_PAGE = createNotificationPage([NOTIFICATION]);
const NEW_PAGE = createNotificationPage([NEW_NOTIFICATION, NOTIFICATION]);

let adapters;
let notificationService;

beforeEach(async () => {
  adapters = createMockAdapters();
  notificationService = adapters.notificationService;
  await storeSession({ token: 'fake-token', user: USER });
});

const runBackgroundPoll = async response => {
  const fakeApi = createFakeApi({ 'GET /notifications': response });
  const httpClient = createHttpClient({ adapter: fakeApi.axiosAdapter });
  await pollNotifications({ httpClient, notificationService });
  return fakeApi;
};

const openApp = options =>
  renderApp({ adapters, responses: notificationResponses, ...options });

const joinScheme = async () => {
  await navigateTo('SchemeDetail', { shopId: SHOP.id, schemeId: SCHEME.id });
  await pressButton('Join');
  await pressDialogButton('Send request');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Membership'));
};

const listShownTitles = () =>
  notificationService.showNotification.mock.calls.map(([{ title }]) => title);

const waitForBackgroundPolling = isEnabled =>
  waitFor(() =>
    expect(notificationService.setBackgroundPolling).toHaveBeenLastCalledWith(
      isEnabled,
    ),
  );

describe('the background task', () => {
  test('sends the stored token', async () => {
    const { requests } = await runBackgroundPoll(OLD_PAGE);

    expect(requests[0].headers.Authorization).toBe('Bearer fake-token');
  });

  test('shows nothing that existed at sign-in', async () => {
    await runBackgroundPoll(NEW_PAGE);

    expect(listShownTitles()).toEqual([]);
  });

  test('shows a new notification once, even if two polls overlap', async () => {
    await runBackgroundPoll(OLD_PAGE);

    await Promise.all([
      runBackgroundPoll(NEW_PAGE),
      runBackgroundPoll(NEW_PAGE),
    ]);

    expect(listShownTitles()).toEqual(['Payment rejected · Test Jewels']);
  });

  test('skips a notification that was read on another phone', async () => {
    await runBackgroundPoll(OLD_PAGE);

    await runBackgroundPoll(
      createNotificationPage([{ ...NEW_NOTIFICATION, read: true }]),
    );

    expect(listShownTitles()).toEqual([]);
  });

  test('shows nothing if the user signs out during the request', async () => {
    await runBackgroundPoll(OLD_PAGE);

    await runBackgroundPoll(() => storeSession({}).then(() => NEW_PAGE));

    expect(listShownTitles()).toEqual([]);
  });

  test('stops itself when the token is revoked', async () => {
    await runBackgroundPoll(failWithCode('UNAUTHENTICATED'));

    expect(notificationService.setBackgroundPolling).toHaveBeenCalledWith(
      false,
    );
  });
});

describe('the open app', () => {
  test('shows a notification that arrived while it was offline', async () => {
    const { fakeApi } = await openApp();
    await waitForRequest(fakeApi, 'GET /notifications');
    await screen.findByText('Monthly 11');
    fakeApi.responses['GET /notifications'] = NEW_PAGE;

    await setDeviceConnected(false);
    await setDeviceConnected(true);

    await waitFor(() =>
      expect(listShownTitles()).toEqual(['Payment rejected · Test Jewels']),
    );
  });

  test('does not ask for the permission at launch', async () => {
    await openApp();

    await waitForBackgroundPolling(true);

    expect(notificationService.requestPermission).not.toHaveBeenCalled();
  });

  test('does not ask for the permission again after a second join', async () => {
    await openApp({ responses: { 'POST /memberships': MEMBERSHIP } });
    await joinScheme();

    await joinScheme();

    expect(notificationService.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('registers the push token', async () => {
    notificationService.getPushToken.mockResolvedValue('device-token');

    const { fakeApi } = await openApp({ user: { isPushEnabled: true } });

    expect((await waitForRequest(fakeApi, 'PATCH /me')).body).toEqual({
      pushToken: 'device-token',
    });
  });

  test.each([
    [true, 'device-token', false],
    [true, null, true],
    [false, 'device-token', true],
  ])(
    'with isPushEnabled %p and token %p sets background polling to %p',
    async (isPushEnabled, token, expectedPolling) => {
      notificationService.getPushToken.mockResolvedValue(token);

      await openApp({ user: { isPushEnabled } });

      await waitFor(() =>
        expect(
          notificationService.setBackgroundPolling,
        ).toHaveBeenLastCalledWith(expectedPolling),
      );
    },
  );

  test('does not repeat a notification that was pushed', async () => {
    await runBackgroundPoll(OLD_PAGE);
    notificationService.getPushToken.mockResolvedValue('device-token');

    await openApp({
      user: { isPushEnabled: true, pushToken: 'device-token' },
      responses: { 'GET /notifications': NEW_PAGE },
      route: 'Notifications',
    });

    await screen.findByText('Payment rejected');
    expect(listShownTitles()).toEqual([]);
  });

  test('stops delivery at sign-out', async () => {
    await openApp({ route: 'Settings' });

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    await waitForBackgroundPolling(false);
    expect(notificationService.dismissNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('a tap that launches the app', () => {
  const owner = createStaffUser('owner');

  const launchWithTap = userId => {
    notificationService.addTapListener.mockImplementation(onTap => {
      onTap({
        id: NOTIFICATION.id,
        userId,
        shopId: SHOP.id,
        type: 'goldRateMissing',
        parameters: {},
      });
      return () => {};
    });
    return openApp({ role: 'customer', user: owner });
  };

  test('switches to the staff role and opens the related screen', async () => {
    await launchWithTap(owner.id);
    await waitFor(() => expect(getCurrentRoute().name).toBe('GoldRateEditor'));

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('DashboardTab');
  });

  test('is ignored if the notification was for another user', async () => {
    await launchWithTap(USER.id);

    await screen.findByText('Monthly 11');
    expect(getCurrentRoute().name).toBe('HomeTab');
  });
});
