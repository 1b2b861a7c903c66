import { screen } from '@testing-library/react-native';
import { failWithCode } from '../../../dev/fakes/fakeApi';
import {
  createFakeId,
  MEMBERSHIP,
  SHOP,
} from '../../../dev/fakes/responses/entities';
import { pressButton } from '../support/interactions';
import { createMockAdapters } from '../support/mockAdapters';
import { renderApp } from '../support/renderApp';

const REJECTED_REQUEST = {
  status: 'rejected',
  startDate: null,
  nextDueDate: null,
};

const renderHome = (membershipFieldsList, shopFields, adapters) => {
  const memberships = membershipFieldsList.map((fields, index) => ({
    ...MEMBERSHIP,
    id: createFakeId(100 + index),
    ...fields,
  }));
  return renderApp({
    adapters,
    responses: {
      'GET /home': { shops: [{ ...SHOP, ...shopFields, memberships }] },
    },
  });
};

test('the total leaves out closed passbooks', async () => {
  await renderHome([
    { paidTotal: 3000 },
    { paidTotal: 11000, status: 'completed' },
    { paidTotal: 500, status: 'closed' },
  ]);

  expect(await screen.findByText('₹14,000')).toBeOnTheScreen();
});

test('closed passbooks appear on request', async () => {
  await renderHome([{ status: 'closed', nextDueDate: null }]);

  await pressButton('Past passbooks (1)');

  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('a recently rejected request is listed', async () => {
  await renderHome([
    { ...REJECTED_REQUEST, createdAt: '2026-12-25T05:30:00.000Z' },
  ]);

  expect(await screen.findByText('Not approved')).toBeOnTheScreen();
});

test('a rejected request moves to the past passbooks after 14 days', async () => {
  await renderHome([
    { ...REJECTED_REQUEST, createdAt: '2026-12-24T05:30:00.000Z' },
  ]);

  expect(await screen.findByText('Past passbooks (1)')).toBeOnTheScreen();
});

test.each([
  ['active', 1],
  ['completed', 0],
])(
  'with notifications off, a passbook that is %s adds %i permission cards',
  async (status, expectedCount) => {
    const adapters = createMockAdapters();
    adapters.notificationService.hasPermission.mockResolvedValue(false);

    await renderHome([{ status }], {}, adapters);
    await screen.findByText('Monthly 11');

    expect(screen.queryAllByText('Turn on notifications')).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  ['₹1,000 due 10 Jan', {}],
  [
    'from ₹500 due today',
    {
      type: 'flexibleAmount',
      instalment: null,
      minInstalment: 500,
      nextDueDate: '2027-01-08',
    },
  ],
  [
    '2 instalments overdue',
    { startDate: '2026-10-10', nextDueDate: '2026-11-10' },
  ],
  ['Paid · next due 10 Feb', { nextDueDate: '2027-02-10' }],
  [
    'Ready to buy',
    { status: 'completed', nextDueDate: null, maturityDate: '2027-01-08' },
  ],
  [
    'Waiting for approval',
    { status: 'pending', startDate: null, nextDueDate: null },
  ],
])('a passbook shows "%s"', async (expectedLabel, fields) => {
  await renderHome([fields]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('a previous rate is labelled with its date', async () => {
  await renderHome([], {
    goldRate: { date: '2027-01-06', rate22k: 6800, rate24k: 7418 },
  });

  expect(await screen.findByText('22K as of 6 Jan 2027')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { fakeApi } = await renderApp({
    responses: { 'GET /home': failWithCode('INTERNAL_ERROR') },
  });
  await screen.findByText("We couldn't load this");
  fakeApi.responses['GET /home'] = { shops: [] };

  await pressButton('Try again');

  expect(
    await screen.findByText('No shops yet – add one with its code'),
  ).toBeOnTheScreen();
});
