import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { MEMBERSHIP, PAYMENT } from '../../../dev/fakes/responses/entities';
import notificationResponses, {
  createNotificationPage,
  NOTIFICATION,
} from '../../../dev/fakes/responses/notifications';
import { setDeviceConnected } from '../support/device';
import {
  pressButton,
  pressRadio,
  pressTab,
  pullToRefresh,
  waitForRequest,
} from '../support/interactions';
import { createMockAdapters } from '../support/mockAdapters';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const renderWithNotifications = (items, options) =>
  renderApp({
    responses: {
      ...notificationResponses,
      'GET /notifications': createNotificationPage(items),
    },
    ...options,
  });

const tapNotification = async (type, role) => {
  const result = await renderWithNotifications([{ ...NOTIFICATION, type }], {
    role,
    route: 'Notifications',
  });
  await pressButton(/^Unread/);
  return result;
};

const findBadge = async count =>
  within(await screen.findByRole('tab', { name: /Notifications/ })).findByText(
    count,
    { includeHiddenElements: true },
  );

test('the tab shows the unread count', async () => {
  await renderWithNotifications([NOTIFICATION]);

  expect(await findBadge('1')).toBeOnTheScreen();
});

test('refreshing the list updates the unread count', async () => {
  const { fakeApi } = await renderWithNotifications([]);
  await pressTab(/Notifications/);
  await screen.findByText('No notifications yet');
  Object.assign(fakeApi.responses, notificationResponses);

  await pullToRefresh();

  expect(await findBadge('1')).toBeOnTheScreen();
});

test('the list changes language while offline', async () => {
  await renderWithNotifications([NOTIFICATION]);
  await pressTab(/Notifications/);
  await screen.findByText('Payment verified');
  await setDeviceConnected(false);

  await pressTab('Settings');
  await pressRadio('தமிழ்');
  await pressTab(/அறிவிப்பு/);

  expect(await screen.findByText('பணம் வரவானது')).toBeOnTheScreen();
});

test('"Mark all as read" leaves no unread notification', async () => {
  const { fakeApi } = await renderWithNotifications([NOTIFICATION], {
    route: 'Notifications',
  });
  await screen.findByLabelText(/^Unread/);
  fakeApi.responses['POST /notifications/read'] = () => {
    fakeApi.responses['GET /notifications'] = createNotificationPage([
      { ...NOTIFICATION, read: true },
    ]);
    return null;
  };

  await pressButton('Mark all as read');

  expect(await screen.findByLabelText(/^Payment verified/)).toBeOnTheScreen();
});

test('the empty list leads to Home', async () => {
  await renderWithNotifications([], { route: 'Notifications' });

  await pressButton('See my savings');

  expect(getCurrentRoute().name).toBe('HomeTab');
});

describe('a tap', () => {
  test('marks the notification read', async () => {
    const { fakeApi } = await tapNotification('paymentRecorded');

    const { url } = await waitForRequest(
      fakeApi,
      'POST /notifications/:id/read',
    );

    expect(url).toBe(`/notifications/${NOTIFICATION.id}/read`);
  });

  test.each([
    [
      'paymentVerified',
      'customer',
      {
        name: 'Bill',
        params: { membershipId: MEMBERSHIP.id, paymentId: PAYMENT.id },
      },
    ],
    ['membershipTransferredOut', 'customer', { name: 'SchemesTab' }],
    [
      'refundRequired',
      'owner',
      { name: 'PaymentDetail', params: { paymentId: PAYMENT.id } },
    ],
    ['ownershipTransferred', 'owner', { name: 'DashboardTab' }],
  ])(
    'on %s opens the related screen of the %s',
    async (type, role, expectedRoute) => {
      await tapNotification(type, role);

      await waitFor(() =>
        expect(getCurrentRoute()).toMatchObject(expectedRoute),
      );
    },
  );

  test("on an owner's own passbook opens it in the customer role", async () => {
    await tapNotification('paymentRecorded', 'owner');
    await waitFor(() => expect(getCurrentRoute().name).toBe('Membership'));

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('HomeTab');
  });

  test('on an alert from a shop that the user has left says "No access"', async () => {
    await tapNotification('joinRequested', 'customer');

    expect(await screen.findByText('No access')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Notifications');
  });
});

describe('without the notification permission', () => {
  const renderWithoutPermission = async ({ willGrant }) => {
    const adapters = createMockAdapters();
    const { hasPermission, requestPermission } = adapters.notificationService;
    hasPermission.mockResolvedValue(false);
    requestPermission.mockImplementation(async () => {
      hasPermission.mockResolvedValue(willGrant);
      return willGrant;
    });
    await renderWithNotifications([NOTIFICATION], {
      adapters,
      route: 'Notifications',
    });
  };

  test('the list still works', async () => {
    await renderWithoutPermission({ willGrant: false });

    expect(await screen.findByText('Payment verified')).toBeOnTheScreen();
  });

  test('granting it removes the offer', async () => {
    await renderWithoutPermission({ willGrant: true });

    await pressButton('Turn on notifications');

    await waitFor(() =>
      expect(screen.queryByText('Turn on notifications')).toBeNull(),
    );
  });

  test("a denial leads to the phone's settings", async () => {
    await renderWithoutPermission({ willGrant: false });
    await pressButton('Turn on notifications');

    await pressButton('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
