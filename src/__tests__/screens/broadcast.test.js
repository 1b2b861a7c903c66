import { screen } from '@testing-library/react-native';
import { failWithNetworkError } from '../../../dev/fakes/fakeApi';
import { SCHEME, SHOP } from '../../../dev/fakes/responses/entities';
import notificationResponses from '../../../dev/fakes/responses/notifications';
import {
  fillField,
  pressButton,
  pressDialogButton,
  selectOption,
  waitForRequest,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const renderBroadcast = responses =>
  renderApp({
    role: 'manager',
    route: 'Broadcast',
    responses: { ...notificationResponses, ...responses },
  });

const writeBroadcast = async responses => {
  const { fakeApi } = await renderBroadcast(responses);
  await fillField('Title', 'Offer');
  await fillField('Message', 'Visit us');
  return fakeApi;
};

const sendAndConfirm = async () => {
  await pressButton('Send message');
  await pressDialogButton('Send');
};

test('the recipient count is confirmed before anything is sent', async () => {
  const fakeApi = await writeBroadcast();

  await pressButton('Send message');

  expect(await screen.findByText('Send to 1,250 customers?')).toBeOnTheScreen();
  expect(fakeApi.listRequests('POST /broadcasts')).toEqual([]);
});

test("choosing a scheme shows that scheme's recipient count", async () => {
  await renderBroadcast();

  await selectOption('Send to', 'Monthly 11');

  expect(
    await screen.findByText('40 customers will get this'),
  ).toBeOnTheScreen();
});

test('a confirmed broadcast goes to the chosen scheme', async () => {
  const fakeApi = await writeBroadcast();
  await selectOption('Send to', 'Monthly 11');

  await sendAndConfirm();

  expect((await waitForRequest(fakeApi, 'POST /broadcasts')).body).toEqual({
    shopId: SHOP.id,
    schemeId: SCHEME.id,
    title: 'Offer',
    body: 'Visit us',
  });
});

test('a retry after a timeout repeats the Idempotency-Key', async () => {
  const fakeApi = await writeBroadcast({
    'POST /broadcasts': failWithNetworkError,
  });
  await sendAndConfirm();
  await screen.findByText(/You're offline/);
  Object.assign(fakeApi.responses, notificationResponses);

  await sendAndConfirm();

  await screen.findByText('Sent to 1,250 customers');
  const [firstKey, secondKey] = fakeApi
    .listRequests('POST /broadcasts')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(secondKey).toBe(firstKey);
});

test('leaving after a cancelled confirmation still asks about the typed text', async () => {
  await writeBroadcast();
  await pressButton('Send message');
  await pressDialogButton('Cancel');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a shop with no customers is offered its shop code', async () => {
  await renderBroadcast({
    'GET /broadcasts/audiences': { recipientCount: 0, schemes: [] },
  });

  expect(
    await screen.findByRole('button', { name: 'Share the shop code' }),
  ).toBeOnTheScreen();
});
