import { screen } from '@testing-library/react-native';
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
