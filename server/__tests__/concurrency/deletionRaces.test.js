import {
  createApiClient,
  fetchBody,
  getOutcome,
} from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  readOtp,
} from '../../../dev/testing/fixtures.js';
import {
  buildCsv,
  createShopWithSchemes,
  uploadRegister,
} from '../../../dev/testing/registers.js';
import { eraseUser } from '../../src/features/deletion/eraseUser.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { runInterleaved } from './runInterleaved.js';

const server = setUpTestServer();
let shop;
let closedMembership;
let customer;

const requestDeletion = user =>
  user.post('/me/deletion', { confirmation: 'DELETE' });

const requestEnrolment = () =>
  shop.manager.post('/memberships', {
    schemeId: shop.fixedScheme.id,
    customerId: customer.id,
  });

const requestJoin = () =>
  customer.post('/memberships', { schemeId: shop.fixedScheme.id });

const requestImport = () =>
  uploadRegister(
    shop,
    buildCsv([`41,Meena,${customer.phone},Monthly 11,2026-09-04,4,4000,,`]),
  );

const requestReopening = () =>
  shop.owner.post(`/memberships/${closedMembership.id}/reopen`, {
    reason: 'Wrong passbook',
  });

beforeEach(async () => {
  shop = await createShopWithSchemes(server);
  closedMembership = await createTestMembership(server, shop, {
    schemeId: shop.fixedScheme.id,
  });
  customer = closedMembership.customer;
  await fetchBody(
    shop.owner.post(`/memberships/${closedMembership.id}/close`, {
      settlementType: 'refund',
    }),
  );
});

describe.each([
  ['an enrolment', requestEnrolment, 'passbook_counters'],
  ['a join request', requestJoin, 'passbook_counters'],
  ['an import', requestImport, 'passbook_counters'],
  ['a reopening', requestReopening, 'settlements'],
])('%s', (_name, openMembership, tableName) => {
  test("in progress blocks the owner's deletion request", async () => {
    const [, response] = await runInterleaved(server, tableName, [
      openMembership,
      () => requestDeletion(shop.owner),
    ]);

    expect(getOutcome(response)).toBe('409 SHOP_HAS_OPEN_MEMBERSHIPS');
  });

  test("fails during the owner's deletion request", async () => {
    const [, response] = await runInterleaved(server, 'auth_tokens', [
      () => requestDeletion(shop.owner),
      openMembership,
    ]);

    expect(getOutcome(response)).toBe('409 SHOP_ARCHIVED');
  });
});

describe("during a customer's erasure", () => {
  /** Pauses the erasure after it has erased the names and before it erases the phone. */
  const sendDuringErasure = async sendRequest => {
    const { context } = server;
    await fetchBody(requestDeletion(customer));
    const [, response] = await runInterleaved(server, 'favourites', [
      () => eraseUser(context, customer.id, context.clock.getNow()),
      sendRequest,
    ]);
    return response;
  };

  test('an enrolment of that customer fails', async () => {
    const response = await sendDuringErasure(requestEnrolment);

    expect(getOutcome(response)).toBe('404 NOT_FOUND');
  });

  test('a transfer to that customer fails', async () => {
    const { id } = await createTestMembership(server, shop);

    const response = await sendDuringErasure(() =>
      shop.owner.post(`/memberships/${id}/transfer`, {
        customerId: customer.id,
        reason: 'New number',
      }),
    );

    expect(getOutcome(response)).toBe('404 NOT_FOUND');
  });

  test('an imported passbook with that phone keeps the phone', async () => {
    await sendDuringErasure(requestImport);

    const { items } = await fetchBody(
      shop.owner.get('/memberships', { shopId: shop.id, status: 'active' }),
    );
    expect(items).toMatchObject([{ customerPhone: customer.phone }]);
  });

  test('a sign-in with that phone creates a new account', async () => {
    const { phone } = customer;
    const client = createApiClient(server);
    server.context.clock.setNow('2027-01-08T12:00:00+05:30');
    await fetchBody(client.post('/auth/otp/send', { phone }));
    const code = await readOtp(server, phone);

    const response = await sendDuringErasure(() =>
      client.post('/auth/otp/verify', { phone, code }),
    );

    expect(response.body).toMatchObject({ isNew: true });
  });
});
