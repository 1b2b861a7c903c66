import { screen } from '@testing-library/react-native';
import {
  createTestUser,
  generatePhone,
  readOtp,
} from '../../../dev/testing/fixtures';
import {
  launchAppAs,
  restartApp,
  setUpAcceptanceServer,
} from '../support/acceptanceServer';
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
} from '../support/interactions';

const server = setUpAcceptanceServer();

const requestOtp = async () => {
  const phone = generatePhone();
  await restartApp(server);
  await fillField('Mobile number', phone.slice(3));
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  return readOtp(server, phone);
};

test('check 1: a new user signs in, enters a name and sees the empty Home', async () => {
  await fillField('6-digit code', await requestOtp());
  await fillField('Your name', 'Meena');
  await pressButton('Continue');

  expect(
    await screen.findByText('No shops yet – add one with its code'),
  ).toBeOnTheScreen();
});

test('check 2: five wrong codes lock the input for 15 minutes', async () => {
  const wrongCode = (await requestOtp()) === '000000' ? '000001' : '000000';

  for (const remainingAttempts of [4, 3, 2, 1]) {
    await fillField('6-digit code', wrongCode);
    await screen.findByText(
      `That code is wrong. Tries left: ${remainingAttempts}`,
    );
  }
  await fillField('6-digit code', wrongCode);

  expect(
    await screen.findByText('Too many wrong codes. Try again in 15 min.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toBeDisabled();
});

test('check 10: switching to Tamil changes the labels without a restart', async () => {
  await launchAppAs(server, await createTestUser(server));
  await pressTab('Settings');

  await pressRadio('தமிழ்');

  expect(await screen.findByText('மொழி')).toBeOnTheScreen();
  await pressTab('முகப்பு');
  expect(await screen.findByText('வணக்கம், Meena')).toBeOnTheScreen();
});
