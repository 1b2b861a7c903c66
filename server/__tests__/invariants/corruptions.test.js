import { fetchBody } from '../../../dev/testing/apiClient.js';
import { createJoinRequest } from '../../../dev/testing/enrolmentFixtures.js';
import {
  createPendingPayment,
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
  GOLD_SCHEME,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import { listViolations } from '../../../dev/testing/listViolations.js';
import { requestReversal } from '../payments/paymentRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

const ID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * Passbook 1 is a gold membership with a verified payment (bill 1), a reversed one (bill 2)
 * and a pending one. Passbook 2 is closed (bill 3). Passbook 3 is a join request.
 */
const createPopulatedShop = async () => {
  const shop = await createTestShop(server);
  await setTestGoldRate(shop, 4000);
  const gold = await createTestMembership(server, shop, { terms: GOLD_SCHEME });
  await createVerifiedPayment(shop, gold);
  await fetchBody(
    requestReversal(shop.owner, await createVerifiedPayment(shop, gold)),
  );
  await createPendingPayment(shop, gold);

  const closed = await createTestMembership(server, shop);
  await createVerifiedPayment(shop, closed);
  await fetchBody(
    shop.owner.post(`/memberships/${closed.id}/close`, {
      settlementType: 'refund',
    }),
  );
  await createJoinRequest(server, shop);
  return shop;
};

/** Returns the violations that statement adds, with each id replaced by "ID". */
const listNewViolations = async (statement, values) => {
  const previousViolations = await listViolations(server);
  await server.context.pool.query(statement, values);
  return (await listViolations(server))
    .filter(violation => !previousViolations.includes(violation))
    .map(violation => violation.replace(ID_PATTERN, 'ID'));
};

const buildUpdate = (table, assignment, condition = 'true') =>
  `UPDATE ${table} SET ${assignment} WHERE shop_id = $1 AND ${condition}`;

const buildPassbookUpdate = (passbookNumber, assignment) =>
  buildUpdate(
    'memberships',
    assignment,
    `passbook_number = '${passbookNumber}'`,
  );

const buildAuditInsert = (actorId, details) =>
  `INSERT INTO audit_events (shop_id, entity_id, action, created_at, actor_id, details)
   SELECT id, id, 'shop.edited', created_at, ${actorId}, '${details}' FROM shops WHERE id = $1`;

test('uncorrupted data has no violation', async () => {
  await createPopulatedShop();

  expect(await listViolations(server)).toEqual([]);
});

test.each([
  [
    'balance: membershipId=ID has paidTotal 1000.01, expected 1000',
    buildPassbookUpdate(1, 'paid_total = 1000.01'),
  ],
  [
    'balance: membershipId=ID has gramsAccrued 0.249, expected 0.25',
    buildPassbookUpdate(1, 'grams_accrued = 0.249'),
  ],
  [
    'balance: membershipId=ID has instalmentsPaid 2, expected 1',
    buildPassbookUpdate(1, 'instalments_paid = 2'),
  ],
  [
    'balance: membershipId=ID has instalmentsPending 0, expected 1',
    buildPassbookUpdate(1, 'instalments_pending = 0'),
  ],
  [
    'balance: membershipId=ID has nextDueDate 2027-02-08, expected 2027-03-08',
    buildPassbookUpdate(1, "next_due_date = '2027-02-08'"),
  ],
  [
    'balance: membershipId=ID has nextDueDate 2027-02-08, expected null',
    buildPassbookUpdate(3, "next_due_date = '2027-02-08'"),
  ],
  [
    'balance: membershipId=ID has status completed, expected active',
    buildPassbookUpdate(1, "status = 'completed'"),
  ],
  [
    'balance: membershipId=ID is closed with paidTotal 1000.00 and gramsAccrued 0.250, but has no settlement',
    buildPassbookUpdate(1, "status = 'closed', next_due_date = NULL"),
  ],
  [
    'bill: paymentId=ID is verified and has a cancelled bill, expected a valid bill',
    buildUpdate('bills', 'cancelled_at = issued_at', 'sequence = 1'),
  ],
  [
    'bill: paymentId=ID is reversed and has a valid bill, expected a cancelled bill',
    buildUpdate('bills', 'cancelled_at = NULL'),
  ],
  [
    'bill: paymentId=ID is verified and has no bill, expected a valid bill',
    'DELETE FROM bills WHERE shop_id = $1 AND sequence = 3',
  ],
  [
    'bill: paymentId=ID is pending and has a valid bill, expected no bill',
    buildUpdate(
      'payments',
      "status = 'pending', verified_at = NULL",
      "status = 'verified'",
    ),
  ],
  [
    'billSequence: shopId=ID, year=2027 has no bill with sequence 1 to 1',
    'DELETE FROM bills WHERE shop_id = $1 AND sequence = 1',
  ],
  [
    'billSequence: shopId=ID, year=2027 has no bill with sequence 3 to 4',
    buildUpdate('bills', 'sequence = 5', 'sequence = 3'),
  ],
  [
    'billSequence: shopId=ID, year=2027 has bill counter 4, expected 3',
    buildUpdate('bill_counters', 'last_sequence = 4'),
  ],
  [
    'audit: entityId=ID has no payment.recorded row by actorId=ID with {"amount": 900.00}',
    buildUpdate('payments', 'amount = 900', "status = 'pending'"),
  ],
  [
    'audit: entityId=ID has no payment.verified row by actorId=ID with {"grams": 0.250}',
    buildUpdate('payments', 'verified_by = recorded_by', "status = 'verified'"),
  ],
  [
    'audit: entityId=ID has no payment.rejected row',
    buildUpdate('payments', "status = 'rejected'", "status = 'pending'"),
  ],
  [
    'audit: entityId=ID has no goldRate.set row by actorId=ID with {"date": "2027-01-08", "rate22k": 3999.00, "rate24k": 5000.00}',
    buildUpdate('gold_rates', 'rate_22k = 3999'),
  ],
  [
    'audit: schemeId=ID has terms that its latest audit row does not have',
    buildUpdate('schemes', 'bonus_percent = 50'),
  ],
  [
    'audit: entityId=ID has no membership.rejected row',
    buildPassbookUpdate(3, "status = 'rejected'"),
  ],
  [
    'audit: entityId=ID has no membership.approved row',
    buildPassbookUpdate(
      3,
      "status = 'active', start_date = '2027-01-08', due_day = 8",
    ),
  ],
  [
    'audit: entityId=ID has no membership.closed row by actorId=ID with {"paidTotal": 1000.00, "bonusAmount": 500.00}',
    `UPDATE settlements SET bonus_amount = 500
     WHERE membership_id IN (SELECT id FROM memberships WHERE shop_id = $1)`,
  ],
  [
    'audit: shopId=ID has {membershipCount,openingPaidTotal,openingGrams} {3,500.00,0.000}, but its audit rows give {3,0,0}',
    buildPassbookUpdate(1, 'opening_paid_total = 500, paid_total = 1500'),
  ],
  [
    'audit: staffRoleId=ID is active manager, but its audit rows give active collector',
    buildUpdate('staff_roles', "role = 'manager'", "role = 'collector'"),
  ],
  [
    'audit: shop.edited row for entityId=ID has no actorId',
    buildAuditInsert('NULL', '{}'),
  ],
  [
    'audit: shop.edited row for entityId=ID has free text in details',
    buildAuditInsert('owner_id', '{"changedFields": ["Meena"]}'),
  ],
])('reports %s', async (expectedViolation, statement) => {
  const shop = await createPopulatedShop();

  expect(await listNewViolations(statement, [shop.id])).toContain(
    expectedViolation,
  );
});

test('reports an audit log that is not append-only', async () => {
  expect(
    await listNewViolations(
      'ALTER TABLE audit_events DISABLE TRIGGER audit_events_append_only',
    ),
  ).toEqual(['audit: trigger audit_events_append_only is missing or disabled']);
});
