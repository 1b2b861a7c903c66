import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SHOP } from '../../../dev/fakes/responses/entities';
import shopResponses from '../../../dev/fakes/responses/shops';
import {
  fillField,
  pressButton,
  pressDialogButton,
  waitForRequest,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const RATE_22K_LABEL = '22K rate per gram';
const RATE_24K_LABEL = '24K rate per gram';
const RATE_PAGE = shopResponses['GET /gold-rates'];

const responses = {
  ...shopResponses,
  'GET /gold-rates': ({ params: { endDate = '2027-01-08' } }) => ({
    ...RATE_PAGE,
    items: RATE_PAGE.items.filter(({ date }) => date <= endDate),
  }),
};

describe('the editor', () => {
  const renderEditor = params =>
    renderApp({ role: 'manager', route: 'GoldRateEditor', params, responses });

  const selectDate = async date => {
    await pressButton('Date');
    fireEvent(screen.getByTestId('date-picker'), 'select', date);
  };

  test('a date without a rate is prefilled with the previous rate', async () => {
    const { fakeApi } = await renderEditor({ date: '2027-01-07' });

    await pressButton('Save rate');

    expect((await waitForRequest(fakeApi, 'PUT /gold-rate')).body).toEqual({
      shopId: SHOP.id,
      date: '2027-01-07',
      rate22k: 11960,
      rate24k: 13047,
    });
  });

  test("choosing another date loads that date's rate", async () => {
    await renderEditor();

    await selectDate('2027-01-05');

    await waitFor(() =>
      expect(screen.getByLabelText(RATE_22K_LABEL)).toHaveDisplayValue(
        '11,985',
      ),
    );
  });

  test('a typed rate is kept when the date changes', async () => {
    const { fakeApi } = await renderEditor();
    await fillField(RATE_22K_LABEL, '12,100');

    await selectDate('2027-01-05');
    await pressButton('Save rate');

    expect(
      (await waitForRequest(fakeApi, 'PUT /gold-rate')).body,
    ).toMatchObject({
      date: '2027-01-05',
      rate22k: 12100,
      rate24k: 13200,
    });
  });

  test('typing the 22K rate prefills the 24K rate', async () => {
    await renderEditor();

    await fillField(RATE_22K_LABEL, '12,100');

    expect(screen.getByLabelText(RATE_24K_LABEL)).toHaveDisplayValue('13,200');
  });

  test('a 24K rate below the 22K rate shows an error', async () => {
    await renderEditor();

    await fillField(RATE_24K_LABEL, '11,000');
    await pressButton('Save rate');

    expect(
      await screen.findByText('The 24K rate must be above the 22K rate'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Yes, save', 1],
    ['Edit', 0],
  ])(
    'answering "%s" to a change above 5%% sends %i requests',
    async (label, expectedCount) => {
      const { fakeApi } = await renderEditor();
      await fillField(RATE_22K_LABEL, '1,200');
      await pressButton('Save rate');

      await pressDialogButton(label);

      expect(fakeApi.listRequests('PUT /gold-rate')).toHaveLength(
        expectedCount,
      );
    },
  );

  test('leaving after a cancelled confirmation asks about the typed rate', async () => {
    await renderEditor();
    await fillField(RATE_22K_LABEL, '1,200');
    await pressButton('Save rate');
    await pressDialogButton('Edit');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('the history', () => {
  const renderHistory = options =>
    renderApp({
      route: 'RateHistory',
      params: { shopId: SHOP.id },
      responses,
      ...options,
    });

  test('shows the change from the previous rate', async () => {
    await renderHistory();

    expect(await screen.findByText('−₹25')).toBeOnTheScreen();
  });

  test('shows the price of a sovereign', async () => {
    await renderHistory();

    expect(await screen.findByText('₹96,000')).toBeOnTheScreen();
  });

  test('a manager opens a day to correct it', async () => {
    await renderHistory({ role: 'manager' });

    await pressButton('Tue, 5 Jan');

    expect(await screen.findByLabelText(RATE_22K_LABEL)).toHaveDisplayValue(
      '11,985',
    );
  });

  test.each(['collector', 'customer'])(
    'a %s has no edit controls',
    async role => {
      await renderHistory({ role });

      await screen.findByText('Tue, 5 Jan');
      expect(screen.queryAllByRole('button', { name: /Jan|today/ })).toEqual(
        [],
      );
    },
  );

  test('a shop with no rates shows the empty state', async () => {
    await renderHistory({
      responses: { 'GET /gold-rates': { items: [], nextCursor: null } },
    });

    expect(
      await screen.findByText('The shop has not set a gold rate yet'),
    ).toBeOnTheScreen();
  });
});
