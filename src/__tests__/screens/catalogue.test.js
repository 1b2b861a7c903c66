import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { failWithCode } from '../../../dev/fakes/fakeApi';
import catalogueResponses, {
  DESIGN,
  OFFER,
} from '../../../dev/fakes/responses/catalogue';
import { SHOP } from '../../../dev/fakes/responses/entities';
import { setDeviceConnected } from '../support/device';
import { pressButton, pressTab, waitForRequest } from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const ADD_LABEL = 'Add Temple jhumkas to favourites';
const REMOVE_LABEL = 'Remove Temple jhumkas from favourites';

const openTab = async (tabName, responses, options) => {
  const { fakeApi } = await renderApp({
    responses: { ...catalogueResponses, ...responses },
    ...options,
  });
  await pressTab(tabName);
  return fakeApi;
};

const openShopTab = (tabName, responses) =>
  openTab(tabName, responses, { route: 'Shop', params: { shopId: SHOP.id } });

test('a new arrival shows its weight and purity', async () => {
  await openShopTab('New arrivals');

  expect(await screen.findByText('16.420 g · 22K')).toBeOnTheScreen();
});

test('an offer shows its dates', async () => {
  await openShopTab('Offers', {
    'GET /designs': { items: [OFFER], nextCursor: null },
  });

  expect(await screen.findByText('5 Jan – 15 Jan 2027')).toBeOnTheScreen();
});

describe('the favourite button', () => {
  test('changes before the server responds', async () => {
    await openShopTab('New arrivals', {
      'PUT /favourites/:id': () => new Promise(() => {}),
    });

    await pressButton(ADD_LABEL);

    expect(await screen.findByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
  });

  test('changes back when the request fails', async () => {
    await openShopTab('New arrivals', {
      'PUT /favourites/:id': failWithCode('INTERNAL_ERROR'),
    });

    await pressButton(ADD_LABEL);

    await screen.findByText('Something went wrong. Please try again.');
    expect(screen.getByLabelText(ADD_LABEL)).toBeOnTheScreen();
  });

  test('on Design detail also updates the list', async () => {
    await openShopTab('New arrivals');
    await pressButton('Temple jhumkas');

    await pressButton(ADD_LABEL);
    await pressButton('Back');

    expect(await screen.findByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
  });

  test('on the Favourites tab removes the favourite', async () => {
    const fakeApi = await openTab('Favourites');

    await pressButton(REMOVE_LABEL);

    expect((await waitForRequest(fakeApi, 'DELETE /favourites/:id')).url).toBe(
      `/favourites/${DESIGN.id}`,
    );
  });
});

describe('Design detail', () => {
  test('opens offline from a loaded list', async () => {
    await openTab('Favourites');
    await screen.findByText('Temple jhumkas');
    await setDeviceConnected(false);

    await pressButton('Temple jhumkas');

    expect(await screen.findByText('Making charge 12%')).toBeOnTheScreen();
  });

  test('says when the design no longer exists', async () => {
    await openTab('Favourites', {
      'GET /designs/:id': failWithCode('NOT_FOUND'),
    });

    await pressButton('Temple jhumkas');

    expect(
      await screen.findByText(/It may have been removed/),
    ).toBeOnTheScreen();
  });

  test('opens a WhatsApp chat with the shop that names the design', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openTab('Favourites');
    await pressButton('Temple jhumkas');

    await pressButton('WhatsApp');

    expect(openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/phone=919000000001&text=.*Temple%20jhumkas/),
    );
  });
});

test.each([
  [0, 'HomeTab'],
  [1, 'ArrivalsTab'],
])(
  'with %i shops, the empty Favourites tab leads to %s',
  async (shopCount, expectedRoute) => {
    await openTab('Favourites', {
      'GET /home': {
        shops: Array(shopCount).fill({ ...SHOP, memberships: [] }),
      },
      'GET /favourites': { items: [], nextCursor: null },
    });

    await pressButton('Browse my shops');

    expect(getCurrentRoute().name).toBe(expectedRoute);
  },
);
