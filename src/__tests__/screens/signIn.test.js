import { act, screen } from '@testing-library/react-native';
import { failWithCode, failWithNetworkError } from '../../../dev/fakes/fakeApi';
import { setDeviceClock, setDeviceLanguage } from '../support/device';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const submitPhone = async (phone, responses) => {
  const app = await renderApp({ role: null, responses });
  await fillField('Mobile number', phone);
  await pressButton('Send code');
  return app;
};

test.each([
  ['ta', 'குறியீடு அனுப்பு'],
  ['hi', 'Send code'],
])('a phone set to %s shows "%s"', async (languageCode, expectedLabel) => {
  setDeviceLanguage(languageCode);

  await renderApp({ role: null });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('a pasted number is sent in E.164 form', async () => {
  const { fakeApi } = await submitPhone('+91 91234-00001');

  expect((await waitForRequest(fakeApi, 'POST /auth/otp/send')).body).toEqual({
    phone: '+919123400001',
  });
});

test('an invalid number shows an error', async () => {
  await submitPhone('12345');

  expect(
    await screen.findByText(/Enter a 10-digit mobile number/),
  ).toBeOnTheScreen();
});

test('an unreachable server keeps the number', async () => {
  await submitPhone('9000000004', {
    'POST /auth/otp/send': failWithNetworkError,
  });

  await screen.findByText(/You're offline/);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '9000000004',
  );
});

test('a code that was just sent can still be entered', async () => {
  await submitPhone('9000000004', {
    'POST /auth/otp/send': failWithCode('OTP_RESEND_TOO_SOON', {
      retryAfterSeconds: 12,
    }),
  });

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('resend is disabled until 30 seconds have passed', async () => {
  await submitPhone('9000000004');
  expect(
    await screen.findByRole('button', { name: /Send a new code in/ }),
  ).toBeDisabled();

  setDeviceClock(Date.now() + 30000);

  expect(
    await screen.findByRole('button', { name: 'Send a new code' }),
  ).toBeEnabled();
});

test('a code from the SMS listener signs the user in', async () => {
  const { adapters } = await submitPhone('9000000004');
  await screen.findByLabelText('6-digit code');
  const [onCode] = adapters.otpListener.listenForOtp.mock.lastCall;

  await act(async () => onCode('123456'));

  expect(await screen.findByText('Vanakkam, Meena')).toBeOnTheScreen();
});
