import { render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { CheckoutView } from '../../services/native/CheckoutView';
import { showError } from '../../utils/messages';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('../../utils/messages', () => ({ showError: jest.fn() }));

const onLoadError = jest.fn();

const getWebViewProps = () => WebView.mock.lastCall[0];

const requestNavigation = url =>
  getWebViewProps().onShouldStartLoadWithRequest({ url });

beforeEach(() => {
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue(true);
  render(<CheckoutView url="https://pay.test/1" onLoadError={onLoadError} />);
});

test('loads the checkout URL', () => {
  expect(getWebViewProps().source).toEqual({ uri: 'https://pay.test/1' });
});

test('receives the navigation requests of every origin', () => {
  expect(getWebViewProps().originWhitelist).toEqual(['*']);
});

test.each(['https://bank.test/3ds', 'about:blank', 'about:srcdoc'])(
  'keeps %s in the WebView',
  url => {
    expect(requestNavigation(url)).toBe(true);
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

test.each([
  ['upi://pay?pa=shop@bank', 'upi://pay?pa=shop@bank'],
  ['phonepe://pay?pa=shop@bank', 'phonepe://pay?pa=shop@bank'],
  ['intent://pay?am=1#Intent;scheme=upi;package=a.b;end', 'upi://pay?am=1'],
  ['intent://pay?am=1#Intent;package=a.b;scheme=upi;end;', 'upi://pay?am=1'],
])('passes %s to the operating system as %s', (url, expectedUrl) => {
  expect(requestNavigation(url)).toBe(false);
  expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
});

test.each([
  'file:///cache/bill.pdf',
  'content://app.ponthuli/bill.pdf',
  'intent:///cache/bill.pdf#Intent;scheme=file;end',
  'intent:#Intent;package=a.b;end',
])('blocks %s', url => {
  expect(requestNavigation(url)).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('shows an error when no app handles a payment link', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  requestNavigation('upi://pay?pa=shop@bank');

  await waitFor(() =>
    expect(showError).toHaveBeenCalledWith({ code: 'APP_UNAVAILABLE' }),
  );
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  '%s calls onLoadError',
  eventName => {
    getWebViewProps()[eventName]({ nativeEvent: {} });

    expect(onLoadError.mock.calls).toEqual([[]]);
  },
);

test('a 5xx response calls onLoadError', () => {
  getWebViewProps().onHttpError({ nativeEvent: { statusCode: 502 } });

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test('a 4xx page stays visible', () => {
  getWebViewProps().onHttpError({ nativeEvent: { statusCode: 402 } });

  expect(onLoadError).not.toHaveBeenCalled();
});
