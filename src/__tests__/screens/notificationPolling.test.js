import { act, screen } from '@testing-library/react-native';
import notificationResponses from '../../../dev/fakes/responses/notifications';
import { renderApp } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the open app polls once a minute when it has no push token', async () => {
  const getNotifications = jest.fn(
    () => notificationResponses['GET /notifications'],
  );
  await renderApp({ responses: { 'GET /notifications': getNotifications } });
  await screen.findByText('Monthly 11');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  getNotifications.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(120000));

  expect(getNotifications).toHaveBeenCalledTimes(2);
});
