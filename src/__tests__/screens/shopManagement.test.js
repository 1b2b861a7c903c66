import { fireEvent, screen } from '@testing-library/react-native';
import { failWithCode, failWithNetworkError } from '../../../dev/fakes/fakeApi';
import { createStaffUser, SHOP } from '../../../dev/fakes/responses/entities';
import shopResponses, {
  SECOND_SHOP_ID,
} from '../../../dev/fakes/responses/shops';
import {
  fillField,
  pressButton,
  pressRadio,
  waitForRequest,
} from '../support/interactions';
import { navigateTo, renderApp } from '../support/renderApp';

jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'file:///cache/capture.png',
}));

const renderAsOwner = (route, responses, user) =>
  renderApp({
    role: 'owner',
    route,
    user,
    responses: { ...shopResponses, ...responses },
  });

describe('Create shop', () => {
  test("the server's GSTIN error appears at its field", async () => {
    await renderAsOwner('CreateShop', {
      'POST /shops': failWithCode('VALIDATION_FAILED', {
        fieldErrors: { gstin: 'INVALID_GSTIN' },
      }),
    });

    await fillField('Shop name', 'Kaveri');
    await fillField('GST number', '27AAPFU0939F1ZO');
    await pressButton('Create shop');

    expect(
      await screen.findByText(/^This GST number is not valid/),
    ).toBeOnTheScreen();
  });

  test('a retry after a failed role switch creates no second shop', async () => {
    const { fakeApi } = await renderAsOwner('CreateShop', {
      'GET /me': failWithNetworkError,
    });
    await fillField('Shop name', 'Kaveri');
    await pressButton('Create shop');
    await screen.findByText(/^You're offline/);
    fakeApi.responses['GET /me'] = createStaffUser('owner');

    await pressButton('Create shop');

    await screen.findByText('Shop created. Its code is K7M2QX');
    expect(fakeApi.listRequests('POST /shops')).toHaveLength(1);
  });
});

describe('Shop settings', () => {
  test('saves the edited fields with the unchanged ones', async () => {
    const { fakeApi } = await renderAsOwner('ShopSettings');

    await fillField("Shop's UPI ID", 'kaveri@example');
    fireEvent.press(screen.getByRole('switch', { name: 'Online payments' }));
    await pressButton('Save');

    expect((await waitForRequest(fakeApi, 'PATCH /shops/:id')).body).toEqual({
      name: 'Test Jewels',
      logoUrl: null,
      phone: '+919000000001',
      address: '12 Bazaar Street, Madurai',
      gstin: null,
      upiId: 'kaveri@example',
      onlinePayEnabled: false,
    });
  });

  test("replaces a cached value with the server's newer one", async () => {
    const { fakeApi } = await renderAsOwner('ShopSettings');
    await screen.findByDisplayValue('test.shop@example');
    await pressButton('Back');
    fakeApi.responses['GET /shops/:id'] = { ...SHOP, upiId: 'new@example' };

    await navigateTo('ShopSettings');

    expect(await screen.findByDisplayValue('new@example')).toBeOnTheScreen();
  });
});

describe('My shops', () => {
  test.each(['₹1,24,000', '₹3,000', '₹1,27,000'])(
    'shows the collection %s',
    async amount => {
      await renderAsOwner('MyShops');

      expect(await screen.findByText(amount)).toBeOnTheScreen();
    },
  );

  test('choosing another shop opens its dashboard', async () => {
    const [staffRole] = createStaffUser('owner').staffRoles;
    const staffRoles = [staffRole, { ...staffRole, shopId: SECOND_SHOP_ID }];
    const { fakeApi } = await renderAsOwner('MyShops', {}, { staffRoles });

    await pressRadio('Kaveri Gold House');

    await screen.findByRole('tab', { name: 'Dashboard' });
    expect(
      (await waitForRequest(fakeApi, 'GET /dashboard')).params.shopId,
    ).toBe(SECOND_SHOP_ID);
  });
});

test.each([
  ['Share to WhatsApp', 'shareToWhatsApp'],
  ['Share', 'shareFile'],
])(
  '"%s" on Shop code passes the poster image to %s',
  async (label, methodName) => {
    const { adapters } = await renderAsOwner('ShopCode');

    await pressButton(label);

    expect(adapters.fileSharer[methodName]).toHaveBeenCalledWith({
      uri: 'file:///documents/Ponthuli-K7M2QX.png',
      fileName: 'Ponthuli-K7M2QX.png',
      mimeType: 'image/png',
    });
  },
);
