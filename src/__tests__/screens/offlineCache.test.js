import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import appConfig from '../../../app.json';
import { failWithCode } from '../../../dev/fakes/fakeApi';
import {
  createFakeId,
  MEMBERSHIP,
  MEMBERSHIP_DETAIL,
  SHOP,
} from '../../../dev/fakes/responses/entities';
import { setDeviceConnected } from '../support/device';
import {
  pressButton,
  pressDialogButton,
  pullToRefresh,
} from '../support/interactions';
import { navigateTo, renderApp } from '../support/renderApp';

const MEMBERSHIP_ROUTE = {
  route: 'Membership',
  params: { membershipId: MEMBERSHIP.id },
};
const NOT_CACHED_MESSAGE = 'Connect to the internet to see this.';

const readStoredText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

const renderUntilCached = async options => {
  const app = await renderApp(options);
  await waitFor(async () =>
    expect(await readStoredText()).toContain('getMembership'),
  );
  return app;
};

const restartOffline = async options => {
  await cleanupAsync();
  await setDeviceConnected(false);
  return renderApp(options);
};

test('a passbook that was never opened is readable after an offline cold start', async () => {
  await renderUntilCached();

  await restartOffline(MEMBERSHIP_ROUTE);

  expect(await screen.findByText('10 Dec 2026 · Cash')).toBeOnTheScreen();
});

test('the banner says when the data was last updated', async () => {
  await renderUntilCached();

  await restartOffline();

  expect(
    await screen.findByText(
      "You're offline. Last updated 8 Jan 2027, 11:00 am",
    ),
  ).toBeOnTheScreen();
});

test('Home renders from the cache before any response arrives', async () => {
  await renderUntilCached();
  await cleanupAsync();
  const waitForever = () => new Promise(() => {});

  await renderApp({
    responses: { 'GET /home': waitForever, 'GET /me': waitForever },
  });

  expect(await screen.findByText('Monthly 11')).toBeOnTheScreen();
});

test('reconnecting refreshes the open screen', async () => {
  await renderUntilCached();
  await restartOffline({
    ...MEMBERSHIP_ROUTE,
    responses: {
      'GET /memberships/:id': { ...MEMBERSHIP_DETAIL, instalmentsPaid: 2 },
    },
  });
  await screen.findByText('1 of 11 paid');

  await setDeviceConnected(true);

  expect(await screen.findByText('2 of 11 paid')).toBeOnTheScreen();
});

test("another user's cache is not shown", async () => {
  await renderUntilCached();

  await restartOffline({ user: { id: createFakeId(999) } });

  expect(await screen.findByText(NOT_CACHED_MESSAGE)).toBeOnTheScreen();
});

test('the cache of another app version is dropped', async () => {
  const olderVersion = jest.replaceProperty(appConfig.expo, 'version', '0.9.0');
  await renderUntilCached();
  olderVersion.restore();

  await restartOffline();

  expect(await screen.findByText(NOT_CACHED_MESSAGE)).toBeOnTheScreen();
});

describe.each([
  [
    'sign-out',
    async () => {
      await navigateTo('Settings');
      await pressButton('Sign out');
      await pressDialogButton('Sign out');
    },
  ],
  [
    'a 401',
    async fakeApi => {
      fakeApi.responses['GET /home'] = failWithCode('UNAUTHENTICATED');
      await pullToRefresh();
    },
  ],
])('%s', (_title, endSession) => {
  test('clears the cache', async () => {
    const { fakeApi } = await renderUntilCached();

    await endSession(fakeApi);

    await waitFor(async () =>
      expect(await readStoredText()).not.toMatch(
        /Meena|Test Jewels|fake-token/,
      ),
    );
  });

  test('deletes stored files', async () => {
    const { fakeApi, adapters } = await renderUntilCached();

    await endSession(fakeApi);

    await waitFor(() =>
      expect(adapters.fileStorage.deleteAllFiles).toHaveBeenCalled(),
    );
  });
});

test("NO_SHOP_ACCESS clears that shop's staff data", async () => {
  const { fakeApi } = await renderUntilCached({
    role: 'collector',
    ...MEMBERSHIP_ROUTE,
  });
  fakeApi.responses['GET /memberships/:id'] = failWithCode('NO_SHOP_ACCESS', {
    shopId: SHOP.id,
  });

  await pullToRefresh();

  await waitFor(async () =>
    expect(await readStoredText()).not.toContain('Meena'),
  );
});
