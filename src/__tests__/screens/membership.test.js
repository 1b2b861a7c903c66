import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  MEMBERSHIP,
  MEMBERSHIP_DETAIL,
  PAYMENT,
  PENDING_PAYMENT,
} from '../../../dev/fakes/responses/entities';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const renderMembership = (fields, role) =>
  renderApp({
    role,
    route: 'Membership',
    params: { membershipId: MEMBERSHIP.id },
    responses: { 'GET /memberships/:id': { ...MEMBERSHIP_DETAIL, ...fields } },
  });

test.each([
  'Instalment 1, 10 Oct 2026: paid',
  'Instalment 2, 10 Nov 2026: pending verification',
  'Instalment 3, 10 Dec 2026: overdue',
  'Instalment 4, 10 Jan 2027: not paid',
])('a marker reads "%s"', async expectedLabel => {
  await renderMembership({
    startDate: '2026-10-10',
    nextDueDate: '2026-12-10',
    instalmentsPending: 1,
    payments: [PENDING_PAYMENT, PAYMENT],
  });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("a gold passbook shows today's value of its grams", async () => {
  await renderMembership({ type: 'goldWeight', gramsAccrued: 2.403 });

  expect(
    await screen.findByText("Worth ₹28,836 at today's rate"),
  ).toBeOnTheScreen();
});

test('the expected bonus is shown', async () => {
  await renderMembership({ bonusPercent: 75 });

  expect(await screen.findByText('₹750')).toBeOnTheScreen();
});

test('a rejected payment shows its reason', async () => {
  await renderMembership({
    payments: [
      { ...PENDING_PAYMENT, status: 'rejected', rejectReason: 'Entered twice' },
    ],
  });

  expect(await screen.findByText('Entered twice')).toBeOnTheScreen();
});

test.each([
  ['customer', 'Bill'],
  ['collector', 'PaymentDetail'],
])('a verified payment takes the %s to %s', async (role, expectedRoute) => {
  await renderMembership({}, role);

  await pressButton('10 Dec 2026 · Cash');

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test('a matured passbook tells the customer to visit the shop', async () => {
  await renderMembership({
    status: 'completed',
    nextDueDate: null,
    maturityDate: '2027-01-08',
  });

  expect(
    await screen.findByText(/^Your savings have matured/),
  ).toBeOnTheScreen();
});

test.each([
  ['2027-01-08', 'Matured'],
  ['2027-01-09', 'Matures'],
])(
  'maturityDate %s has the label "%s"',
  async (maturityDate, expectedLabel) => {
    await renderMembership({
      status: 'completed',
      nextDueDate: null,
      maturityDate,
    });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  },
);

test('a due instalment at a shop with no online payment says where to pay', async () => {
  await renderMembership({
    shop: { ...MEMBERSHIP_DETAIL.shop, paymentMethods: [] },
  });

  expect(
    await screen.findByText(/^Pay this instalment at the shop/),
  ).toBeOnTheScreen();
});

test.each([
  { status: 'completed' },
  { status: 'closed' },
  { status: 'rejected', startDate: null },
])('a $status passbook leads to the schemes', async fields => {
  await renderMembership({ ...fields, nextDueDate: null });

  await pressButton('See schemes');

  expect(await screen.findByRole('tab', { name: 'Schemes' })).toBeSelected();
});

test('the customer can call the shop from the passbook', async () => {
  Linking.openURL.mockResolvedValue(true);
  await renderMembership({});

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919000000001');
});
