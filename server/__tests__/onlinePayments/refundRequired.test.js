import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createPendingPayment,
  createVerifiedPayment,
  FIXED_SCHEME,
  runJobs,
  setClock,
} from '../../../dev/testing/fixtures.js';
import {
  createPayableMembership,
  fetchOwnPayment,
  sendGatewayEvent,
  startCheckout,
} from '../../../dev/testing/onlinePaymentFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listNotifiedUserIds, rejectPayment } from './support.js';

const REFUND_DUE = { status: 'pending', refundRequired: true, bill: null };

const server = setUpTestServer();
let membership;
let payment;

beforeEach(async () => {
  membership = await createPayableMembership(server, {
    terms: { ...FIXED_SCHEME, months: 1 },
  });
  payment = await startCheckout(membership);
});

const closeMembership = shop =>
  fetchBody(
    shop.owner.post(`/memberships/${membership.id}/close`, {
      settlementType: 'refund',
    }),
  );

test.each([
  ['the membership is completed', createVerifiedPayment],
  ['the membership is closed', closeMembership],
  ['pending cash reserves the last instalment', createPendingPayment],
])('a success requires a refund if %s', async (_, changeMembership) => {
  await changeMembership(membership.shop, membership);

  await sendGatewayEvent(server, payment, 'succeeded');

  expect(await fetchOwnPayment(membership, payment)).toMatchObject(REFUND_DUE);
});

test('staff can verify the payment once the cause is gone', async () => {
  const cashPayment = await createPendingPayment(membership.shop, membership);
  await sendGatewayEvent(server, payment, 'succeeded');
  await rejectPayment(membership, cashPayment);

  const response = await membership.shop.owner.post(
    `/payments/${payment.id}/verify`,
    { reference: 'BANK-77' },
  );

  expect(response.body).toMatchObject({
    status: 'verified',
    refundRequired: false,
  });
});

describe('after a success for another amount', () => {
  beforeEach(() => sendGatewayEvent(server, payment, 'succeeded', 900));

  test('the payment requires a refund', async () => {
    expect(await fetchOwnPayment(membership, payment)).toMatchObject(
      REFUND_DUE,
    );
  });

  test('only the owner is told', async () => {
    expect(
      await listNotifiedUserIds(server, payment, 'refundRequired'),
    ).toEqual([membership.shop.owner.id]);
  });

  test('a later failure event changes nothing', async () => {
    await sendGatewayEvent(server, payment, 'failed');

    expect(await fetchOwnPayment(membership, payment)).toMatchObject(
      REFUND_DUE,
    );
  });

  test('the payment never expires', async () => {
    await setClock(server, '2027-02-08T11:00:00+05:30');
    await runJobs(server);

    expect(await fetchOwnPayment(membership, payment)).toMatchObject(
      REFUND_DUE,
    );
  });

  test('a second success does not credit the payment after its refund', async () => {
    await rejectPayment(membership, payment);

    await sendGatewayEvent(server, payment, 'succeeded');

    expect((await fetchOwnPayment(membership, payment)).status).toBe(
      'rejected',
    );
  });
});
