import { addListener, getOtp } from 'react-native-otp-verify';
import { otpListener } from '../../services/native/otpListener';
import { describePlatform } from './describePlatform';

jest.mock('react-native-otp-verify', () => ({
  addListener: jest.fn(),
  getOtp: jest.fn(async () => true),
}));

const onCode = jest.fn();
const subscription = { remove: jest.fn() };

const receiveMessage = message => addListener.mock.lastCall[0](message);

beforeEach(() => {
  jest.clearAllMocks();
  addListener.mockReturnValue(subscription);
});

describePlatform('android', () => {
  test('listenForOtp starts the SMS retriever', () => {
    otpListener.listenForOtp(onCode);

    expect(getOtp).toHaveBeenCalledTimes(1);
  });

  test.each([
    '042817 is your Ponthuli code.\nFA+9qCX9VSu',
    'Call 9840012345 for help. Your code is 042817. a123456bCdE',
    'உங்கள் குறியீடு 042817',
  ])('reads the code from %j', message => {
    otpListener.listenForOtp(onCode);

    receiveMessage(message);

    expect(onCode.mock.calls).toEqual([['042817']]);
  });

  test.each(['Timeout Error.', null])('ignores the message %j', message => {
    otpListener.listenForOtp(onCode);

    receiveMessage(message);

    expect(onCode).not.toHaveBeenCalled();
  });

  test('the returned function removes the subscription', () => {
    const stopListening = otpListener.listenForOtp(onCode);

    stopListening();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  test('a phone without Google Play services causes no error', () => {
    getOtp.mockRejectedValueOnce(new Error('SERVICE_INVALID'));

    expect(() => otpListener.listenForOtp(onCode)).not.toThrow();
  });
});

describePlatform('ios', () => {
  test('listenForOtp does not use the Android library', () => {
    const stopListening = otpListener.listenForOtp(onCode);

    stopListening();

    expect(addListener).not.toHaveBeenCalled();
  });
});
