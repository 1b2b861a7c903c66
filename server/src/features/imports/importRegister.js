import { sumDecimals } from '@ponthuli/domain/money.js';
import { hasConflictOfInterest } from '@ponthuli/domain/permissions.js';
import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { lockUnarchivedShop } from '../shops/lockUnarchivedShop.js';
import { lockUsersAwaitingErasure } from '../users/userQueries.js';
import {
  advancePassbookCounter,
  insertCustomers,
  insertMemberships,
  listOpeningBalances,
  listSchemeTerms,
} from './importQueries.js';
import { listDuplicateErrors, matchPassbooks } from './matchPassbooks.js';
import { parseInWorker } from './parseInWorker.js';

const MAX_REPORTED_ERRORS = 100;

/** A manager cannot set the opening balance of their own membership. */
const listOwnMembershipErrors = (actor, newPassbooks) =>
  newPassbooks
    .filter(
      ({ phone }) =>
        phone === actor.phone && hasConflictOfInterest(actor, actor.userId),
    )
    .map(({ rowNumber }) => ({
      rowNumber,
      column: 'mobile',
      code: 'OWN_MEMBERSHIP',
    }));

/** Returns the passbooks that the shop does not have yet, or throws IMPORT_INVALID. */
const listNewPassbooks = async (db, actor, register) => {
  const memberships = await listOpeningBalances(db, actor.shopId);
  const { newPassbooks, rowErrors: matchErrors } = matchPassbooks(
    register.passbooks,
    memberships,
  );
  const rowErrors = [
    ...register.rowErrors,
    ...listDuplicateErrors(register.passbooks),
    ...matchErrors,
    ...listOwnMembershipErrors(actor, newPassbooks),
  ].sort((first, second) => first.rowNumber - second.rowNumber);

  if (rowErrors.length > 0) {
    throw new ApiError(
      'IMPORT_INVALID',
      `file has ${rowErrors.length} row errors`,
      {
        rowErrors: rowErrors.slice(0, MAX_REPORTED_ERRORS),
        errorCount: rowErrors.length,
        ...register.layout,
      },
    );
  }
  return newPassbooks;
};

const calculateTotals = ({ passbooks }, newPassbooks) => ({
  createdCount: newPassbooks.length,
  skippedCount: passbooks.length - newPassbooks.length,
  paidTotal: sumDecimals(newPassbooks.map(({ paidTotal }) => paidTotal)),
  gramsAccrued: sumDecimals(newPassbooks.map(({ grams }) => grams)),
});

const savePassbooks = (context, actor, register, schemes) =>
  runInTransaction(context.pool, async client => {
    const { shopId } = actor;
    const { passbooks } = register;
    const createdAt = context.clock.getNow();
    await lockUsersAwaitingErasure(client, {
      phones: passbooks.map(({ phone }) => phone),
    });
    await lockUnarchivedShop(client, shopId);
    // The lock order is that of enrolment: customers, then the counter. While the counter is
    // locked, no other transaction adds a membership to the shop.
    await insertCustomers(client, { shopId, passbooks, createdAt });
    await advancePassbookCounter(
      client,
      shopId,
      passbooks.map(({ passbookNumber }) => passbookNumber),
    );
    const newPassbooks = await listNewPassbooks(client, actor, register);
    const totals = calculateTotals(register, newPassbooks);
    if (newPassbooks.length > 0) {
      await insertMemberships(client, {
        shopId,
        passbooks: newPassbooks,
        schemes,
        createdAt,
      });
      await insertAuditEvent(client, context, actor, {
        action: 'register.imported',
        entityId: shopId,
        details: totals,
      });
    }
    return totals;
  });

/** Imports every row of the file in bytes, or none. actor also has the user's phone. */
export const importRegister = async (
  context,
  actor,
  { bytes, dryRun, columnMapping },
) => {
  const { pool, clock } = context;
  const schemes = await listSchemeTerms(pool, actor.shopId);
  const register = await parseInWorker({
    bytes,
    requestedMapping: columnMapping,
    schemes,
    today: clock.getToday(),
  });
  const totals =
    dryRun || register.rowErrors.length > 0
      ? calculateTotals(register, await listNewPassbooks(pool, actor, register))
      : await savePassbooks(context, actor, register, schemes);
  return { ...totals, ...register.layout };
};
