import { screen } from '@testing-library/react-native';
import auditResponses from '../../../dev/fakes/responses/audit';
import { MEMBERSHIP } from '../../../dev/fakes/responses/entities';
import {
  pressButton,
  pressRadio,
  waitForRequest,
} from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const openAuditLog = () =>
  renderApp({ role: 'owner', route: 'AuditLog', responses: auditResponses });

test('an event says who did it, and when', async () => {
  await openAuditLog();

  expect(
    await screen.findByText('Selvam · 8 Jan 2027, 11:00 am'),
  ).toBeOnTheScreen();
});

test('an event opens its passbook', async () => {
  await openAuditLog();

  await pressButton('Recorded ₹1,000 (Cash) on passbook 41');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Membership',
    params: { membershipId: MEMBERSHIP.id },
  });
});

test('the Corrections filter requests that category', async () => {
  const { fakeApi } = await openAuditLog();

  await pressRadio('Corrections');

  const { params } = await waitForRequest(fakeApi, 'GET /audit-events');
  expect(params.category).toBe('corrections');
});
