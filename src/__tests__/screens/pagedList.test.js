import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import customerResponses from '../../../dev/fakes/responses/customers';
import { createFakeId } from '../../../dev/fakes/responses/entities';
import { setDeviceConnected } from '../support/device';
import { pressButton } from '../support/interactions';
import { navigateTo, renderApp } from '../support/renderApp';

const ROUTE = 'GET /memberships';
const [ROW] = customerResponses[ROUTE].items;

const respondWithPage = ({ params: { cursor } }) =>
  cursor
    ? {
        items: [{ ...ROW, id: createFakeId(900), holderName: 'Second page' }],
        nextCursor: null,
      }
    : { items: [ROW], nextCursor: 'page-2' };

const renderTwoPages = async () => {
  const { fakeApi } = await renderApp({
    role: 'collector',
    route: 'PickMembership',
    responses: { [ROUTE]: respondWithPage },
  });
  await screen.findByText(ROW.holderName);
  await act(async () =>
    fireEvent(screen.getByTestId('paged-list'), 'endReached'),
  );
  await screen.findByText('Second page');
  fakeApi.requests.length = 0;
  return fakeApi;
};

test('an open list refetches every loaded page', async () => {
  const fakeApi = await renderTwoPages();

  await setDeviceConnected(false);
  await setDeviceConnected(true);

  await waitFor(() =>
    expect(
      fakeApi.listRequests(ROUTE).map(({ params }) => params.cursor),
    ).toEqual([null, 'page-2']),
  );
});

test('a reopened list starts from its cached first page', async () => {
  const fakeApi = await renderTwoPages();
  await pressButton('Back');
  await waitFor(() =>
    expect(
      screen.queryByText('Second page', { includeHiddenElements: true }),
    ).toBeNull(),
  );
  fakeApi.responses[ROUTE] = () => new Promise(() => {});

  await navigateTo('PickMembership');

  expect(await screen.findByText(ROW.holderName)).toBeOnTheScreen();
  expect(screen.queryByText('Second page')).toBeNull();
});
