import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { failWithCode } from '../../../dev/fakes/fakeApi';
import {
  MEMBERSHIP,
  SCHEME,
  SHOP,
} from '../../../dev/fakes/responses/entities';
import shopResponses from '../../../dev/fakes/responses/shops';
import {
  pressButton,
  pressDialogButton,
  pressTab,
  waitForRequest,
} from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const renderShop = (shopFields, responses) =>
  renderApp({
    route: 'Shop',
    params: { shopId: SHOP.id },
    responses: {
      ...shopResponses,
      'GET /home': { shops: [{ ...SHOP, memberships: [] }] },
      'GET /shops/:id': { ...SHOP, schemes: [SCHEME], ...shopFields },
      ...responses,
    },
  });

const removeShop = async () => {
  await pressButton('Remove this shop');
  await pressDialogButton('Remove');
};

test('a rate from an earlier day has the "as of" label', async () => {
  await renderShop({ goldRate: { ...SHOP.goldRate, date: '2027-01-05' } });

  expect(await screen.findByText('24K as of 5 Jan 2027')).toBeOnTheScreen();
});

test('the rate opens its history', async () => {
  await renderShop();

  await pressButton('24K today');

  expect(await screen.findByText('Last 30 days')).toBeOnTheScreen();
});

test('a scheme opens its detail', async () => {
  await renderShop();

  await pressButton('Monthly 11');

  expect(getCurrentRoute()).toMatchObject({
    name: 'SchemeDetail',
    params: { shopId: SHOP.id, schemeId: SCHEME.id },
  });
});

test.each([
  ['New arrivals', 'arrival'],
  ['Offers', 'offer'],
])('the %s tab requests designs of kind %s', async (tabName, kind) => {
  const { fakeApi } = await renderShop();

  await pressTab(tabName);

  expect((await waitForRequest(fakeApi, 'GET /designs')).params).toMatchObject({
    shopId: SHOP.id,
    kind,
  });
});

test("Call dials the shop's number", async () => {
  Linking.openURL.mockResolvedValue();
  await renderShop();

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+919000000001');
});

test('a landline has no WhatsApp button', async () => {
  await renderShop({ phone: '+914522345678' });

  await screen.findByText('04522345678');
  expect(screen.queryByText('WhatsApp')).toBeNull();
});

test('removing the shop returns to a Home without it', async () => {
  const { fakeApi } = await renderShop();
  fakeApi.responses['GET /home'] = { shops: [] };

  await removeShop();

  expect(
    await screen.findByText('No shops yet – add one with its code'),
  ).toBeOnTheScreen();
});

test('a refused removal shows the reason', async () => {
  await renderShop(
    {},
    { 'DELETE /me/shops/:shopId': failWithCode('OPEN_MEMBERSHIPS_EXIST') },
  );

  await removeShop();

  expect(
    await screen.findByText('You still have an open passbook at this shop.'),
  ).toBeOnTheScreen();
});

test('a shop with an open membership has no Remove button', async () => {
  await renderShop(
    {},
    { 'GET /home': { shops: [{ ...SHOP, memberships: [MEMBERSHIP] }] } },
  );

  await screen.findByText('24K today');
  expect(screen.queryByText('Remove this shop')).toBeNull();
});
