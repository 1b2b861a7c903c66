import { screen, waitFor } from '@testing-library/react-native';
import { failWithCode } from '../../../dev/fakes/fakeApi';
import responses from '../../../dev/fakes/responses/customers';
import { SCHEME, SHOP } from '../../../dev/fakes/responses/entities';
import { setDeviceConnected } from '../support/device';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressRadio,
  selectOption,
  waitForRequest,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('a new scheme', () => {
  let fakeApi;

  const saveScheme = async () => {
    await pressButton('Save');
    return (await waitForRequest(fakeApi, 'POST /schemes')).body;
  };

  beforeEach(async () => {
    ({ fakeApi } = await renderApp({
      role: 'owner',
      responses,
      route: 'SchemeEditor',
    }));
    await fillField('Scheme name', 'Pongal Saver');
    await fillField('Monthly instalment', '1,000');
  });

  test('previews what the customer pays and gets', async () => {
    await fillField('Bonus %', '100');

    expect(screen.getByText('Pays ₹11,000, gets ₹12,000')).toBeOnTheScreen();
  });

  test('has no preview while the amount is invalid', async () => {
    await fillField('Monthly instalment', '1,0');

    expect(screen.queryByText(/^Pays/)).toBeNull();
  });

  test('uses the amount as the minimum of a flexible scheme', async () => {
    await selectOption('Scheme type', 'Flexible amount');

    expect(await saveScheme()).toMatchObject({
      type: 'flexibleAmount',
      instalment: null,
      minInstalment: 1000,
    });
  });

  test.each([
    ['Same amount', { instalment: 1000, minInstalment: null }],
    ['Any amount', { instalment: null, minInstalment: 1000 }],
  ])('of gold weight with "%s" saves %j', async (option, expectedAmounts) => {
    await selectOption('Scheme type', 'Gold weight');
    await pressRadio(option);

    expect(await saveScheme()).toMatchObject(expectedAmounts);
  });

  test('shows the error of invalid months', async () => {
    await fillField('Months', '61');
    await pressButton('Save');

    expect(
      await screen.findByText('Enter a whole number from 1 to 60'),
    ).toBeOnTheScreen();
  });
});

describe('an existing scheme', () => {
  const openEditor = status =>
    renderApp({
      role: 'manager',
      responses,
      route: 'SchemeEditor',
      params: { scheme: { ...SCHEME, status } },
    });

  test('is archived after a confirmation', async () => {
    const { fakeApi } = await openEditor('active');

    await pressButton('Archive scheme');
    await pressDialogButton('Archive scheme');

    expect(
      (await waitForRequest(fakeApi, 'PATCH /schemes/:id')).body.status,
    ).toBe('archived');
  });

  test('can be restored', async () => {
    const { fakeApi } = await openEditor('archived');

    await pressButton('Restore scheme');

    expect(
      (await waitForRequest(fakeApi, 'PATCH /schemes/:id')).body.status,
    ).toBe('active');
  });

  test('keeps its status on Save', async () => {
    const { fakeApi } = await openEditor('archived');

    await pressButton('Save');

    expect(
      (await waitForRequest(fakeApi, 'PATCH /schemes/:id')).body,
    ).not.toHaveProperty('status');
  });
});

describe('Scheme detail', () => {
  const openDetail = overrides =>
    renderApp({
      responses: { ...responses, ...overrides },
      route: 'SchemeDetail',
      params: { shopId: SHOP.id, schemeId: SCHEME.id },
    });

  test('sends the holder and nominee with a join request', async () => {
    const { fakeApi } = await openDetail();

    await pressButton('Join');
    await fillField('Name on the passbook', 'Kavya');
    await fillField('Nominee', 'Ravi');
    await pressDialogButton('Send request');

    expect((await waitForRequest(fakeApi, 'POST /memberships')).body).toEqual({
      schemeId: SCHEME.id,
      holderName: 'Kavya',
      nomineeName: 'Ravi',
    });
  });

  test('requests the notification permission after a join', async () => {
    const { adapters } = await openDetail();

    await pressButton('Join');
    await pressDialogButton('Send request');

    await waitFor(() =>
      expect(
        adapters.notificationService.requestPermission,
      ).toHaveBeenCalledTimes(1),
    );
  });

  test('shows why a join failed', async () => {
    await openDetail({
      'POST /memberships': failWithCode('MEMBERSHIP_ALREADY_PENDING'),
    });

    await pressButton('Join');
    await pressDialogButton('Send request');

    expect(
      await screen.findByText(
        'A request in this name is already waiting for the shop.',
      ),
    ).toBeOnTheScreen();
  });

  test('disables Join offline', async () => {
    await openDetail();
    await screen.findByText('How it works');

    await setDeviceConnected(false);

    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
  });

  test('explains that a scheme is no longer offered', async () => {
    await openDetail({ 'GET /shops/:id': { ...SHOP, schemes: [] } });

    expect(
      await screen.findByText('This scheme no longer takes new members.'),
    ).toBeOnTheScreen();
  });
});
