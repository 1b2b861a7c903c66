import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PAYMENT, SCHEME } from '../../../dev/fakes/responses/entities';
import reportResponses, {
  LIABILITY,
  REPORT,
} from '../../../dev/fakes/responses/reports';
import { setDeviceClock } from '../support/device';
import {
  pressButton,
  pressRadio,
  waitForRequest,
} from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const renderReports = ({ responses, ...options } = {}) =>
  renderApp({
    role: 'owner',
    route: 'Reports',
    responses: { ...reportResponses, ...responses },
    ...options,
  });

const getRequestedDate = async fakeApi =>
  (await waitForRequest(fakeApi, 'GET /reports')).params.date;

describe('the date of the report', () => {
  test('has Latin digits when the language is Tamil', async () => {
    const { fakeApi } = await renderReports({ locale: 'ta' });

    expect(await getRequestedDate(fakeApi)).toBe('2027-01-08');
  });

  test('starts as the date in India', async () => {
    setDeviceClock('2027-03-09T19:00:00Z');

    const { fakeApi } = await renderReports();

    expect(await getRequestedDate(fakeApi)).toBe('2027-03-10');
  });

  test('steps back one day', async () => {
    const { fakeApi } = await renderReports();

    await pressButton('Previous day');

    expect(await getRequestedDate(fakeApi)).toBe('2027-01-07');
  });

  test('cannot step past today', async () => {
    await renderReports();

    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  test('can be chosen in the picker', async () => {
    const { fakeApi } = await renderReports();
    await pressButton('Fri, 8 Jan 2027');

    fireEvent(screen.getByTestId('date-picker'), 'select', '2026-12-25');

    await waitFor(async () =>
      expect(await getRequestedDate(fakeApi)).toBe('2026-12-25'),
    );
  });
});

test.each([
  ['Mode', 'Collected', {}],
  ['Mode', 'Cash · 29', { mode: 'cash' }],
  ['Mode', 'Pending · 4', { status: 'pending' }],
  ['Mode', 'Reversed · 1', { status: 'reversed' }],
  ['Scheme', 'Monthly 11 · 38', { schemeId: SCHEME.id }],
  [
    'Collector',
    'Selvam · 29',
    { recordedBy: PAYMENT.recordedBy, isPaidByCustomer: false },
  ],
  ['Collector', 'Paid in the app · 9', { isPaidByCustomer: true }],
])('under %s, "%s" opens its payments', async (grouping, label, filters) => {
  await renderReports();
  await pressRadio(grouping);

  await pressButton(label);

  expect(getCurrentRoute().params.filters).toEqual({
    date: '2027-01-08',
    status: 'verified',
    ...filters,
  });
});

test("the chart's label reads each day's total", async () => {
  await renderReports();

  expect(
    await screen.findByLabelText(/^2 Jan: ₹90,000, .*8 Jan: ₹1,24,000$/),
  ).toBeOnTheScreen();
});

test('a day with no collections says so', async () => {
  await renderReports({
    responses: { 'GET /reports': { ...REPORT, collectedCount: 0 } },
  });

  expect(await screen.findByText('Nothing collected')).toBeOnTheScreen();
});

test("Export to Excel opens with the report's date", async () => {
  await renderReports();
  await pressButton('Previous day');

  await pressButton('Export to Excel');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Export',
    params: { date: '2027-01-07' },
  });
});

test('a collector has no Export button', async () => {
  await renderReports({ role: 'collector' });

  await screen.findByText('Cash · 29');

  expect(screen.queryByText('Export to Excel')).toBeNull();
});

describe('the liability report', () => {
  test('shows the value of the gold beside what customers paid', async () => {
    await renderReports({ route: 'Liability' });

    expect(
      await screen.findByText(
        'Worth ₹1,20,948 at the rate of 8 Jan. Customers paid ₹1,15,000 for it.',
      ),
    ).toBeOnTheScreen();
  });

  test('names the next three months', async () => {
    await renderReports({ route: 'Liability' });

    expect(await screen.findAllByText(/^(Feb|Mar|Apr) 2027$/)).toHaveLength(3);
  });

  test('leads to Customers when the shop has no open membership', async () => {
    await renderReports({
      route: 'Liability',
      responses: {
        'GET /reports/liability': { ...LIABILITY, membershipCount: 0 },
      },
    });

    await pressButton('See customers');

    expect(getCurrentRoute().name).toBe('CustomersTab');
  });
});
