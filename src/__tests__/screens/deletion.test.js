import { screen } from '@testing-library/react-native';
import { SHOP, USER } from '../../../dev/fakes/responses/entities';
import notificationResponses from '../../../dev/fakes/responses/notifications';
import {
  fillField,
  pressButton,
  pressDialogButton,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const renderDeleteData = previewFields =>
  renderApp({
    route: 'DeleteData',
    responses: {
      ...notificationResponses,
      'GET /me/deletion': {
        ...notificationResponses['GET /me/deletion'],
        ...previewFields,
      },
    },
  });

const renderAsOwner = openMembershipCount =>
  renderDeleteData({
    ownedShops: [{ id: SHOP.id, name: SHOP.name, openMembershipCount }],
  });

const submitConfirmation = async text => {
  await pressButton('Delete my data');
  await fillField('Type DELETE to confirm', text);
  await pressDialogButton('Delete');
};

test('the screen lists open passbooks with their numbers and balances', async () => {
  await renderDeleteData();

  expect(await screen.findByText('Test Jewels · No. 1042')).toBeOnTheScreen();
  expect(screen.getByText('₹7,000')).toBeOnTheScreen();
});

test('a word other than DELETE shows a field error', async () => {
  await renderDeleteData();

  await submitConfirmation('DELET');

  expect(
    await screen.findByText('Type DELETE in English letters'),
  ).toBeOnTheScreen();
});

test('a confirmed request signs the user out', async () => {
  const { fakeApi } = await renderDeleteData();

  await submitConfirmation('DELETE');

  await screen.findByRole('button', { name: 'Send code' });
  expect(fakeApi.listRequests('POST /me/deletion')).toMatchObject([
    { body: { confirmation: 'DELETE' } },
  ]);
});

test('an owner with open passbooks sees them instead of the form', async () => {
  await renderAsOwner(3);

  expect(await screen.findByText('3 open passbooks')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Type DELETE to confirm')).toBeNull();
});

test('an owner with no open passbooks is told that the shop will close', async () => {
  await renderAsOwner(0);

  expect(await screen.findByText('Test Jewels will close')).toBeOnTheScreen();
});

describe('with a pending request', () => {
  beforeEach(() =>
    renderApp({
      user: { deletionRequestedAt: '2027-01-07T19:00:00.000Z' },
      responses: { ...notificationResponses, 'GET /me': USER },
    }),
  );

  test('the app shows the erasure date', async () => {
    expect(
      await screen.findByText('Your data will be deleted on 29 Jan 2027'),
    ).toBeOnTheScreen();
  });

  test('keeping the account opens Home', async () => {
    await pressButton('Keep my account');

    expect(await screen.findByText('Vanakkam, Meena')).toBeOnTheScreen();
  });
});
