import { screen } from '@testing-library/react-native';
import { failWithNetworkError } from '../../../dev/fakes/fakeApi';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressRadio,
  pressTab,
  waitForRequest,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('the role switcher opens the customer Home for an owner', async () => {
  await renderApp({ role: 'owner', route: 'Settings' });

  await pressButton('Switch role');
  await pressRadio('My savings');

  expect(await screen.findByText('Vanakkam, Rajan')).toBeOnTheScreen();
});

test('a language change is saved to the account', async () => {
  const { fakeApi } = await renderApp({ route: 'Settings' });

  await pressRadio('தமிழ்');

  expect((await waitForRequest(fakeApi, 'PATCH /me')).body).toEqual({
    locale: 'ta',
  });
});

test('sign-out works when the server is unreachable', async () => {
  await renderApp({
    route: 'Settings',
    responses: { 'POST /auth/sign-out': failWithNetworkError },
  });

  await pressButton('Sign out');
  await pressDialogButton('Sign out');

  expect(
    await screen.findByRole('button', { name: 'Send code' }),
  ).toBeOnTheScreen();
});

test('signing out other phones shows a confirmation', async () => {
  await renderApp({ route: 'Settings' });

  await pressButton('Sign out of other phones');
  await pressDialogButton('Sign out');

  expect(
    await screen.findByText('Your other phones are signed out'),
  ).toBeOnTheScreen();
});

test('a saved name appears in Settings', async () => {
  await renderApp({ route: 'Settings' });
  await pressButton('Meena');

  await fillField('Your name', 'Meena S');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Meena S' }),
  ).toBeOnTheScreen();
});

test('leaving a form with unsaved input asks first', async () => {
  await renderApp({ route: 'Profile' });
  await fillField('Your name', 'Meena S');

  await pressButton('Back');
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Meena S');
});

test.each([
  ['owner', 1],
  ['manager', 0],
])('the Shop menu of the %s has %i Staff rows', async (role, expectedCount) => {
  await renderApp({ role });

  await pressTab('Shop');

  await screen.findByText('Reports');
  expect(screen.queryAllByText('Staff')).toHaveLength(expectedCount);
});
