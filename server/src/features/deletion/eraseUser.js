import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { lockMemberships } from '../memberships/membershipQueries.js';
import { lockUser } from '../users/userQueries.js';
import {
  deletePersonalRows,
  eraseMembershipText,
  eraseNames,
  erasePhoneFromShops,
  eraseUserRow,
  listRelatedMembershipIds,
  rejectPendingMemberships,
  revokeStaffRoles,
} from './erasureQueries.js';
import { archiveOwnedShops } from './ownedShops.js';

const auditChanges = async (client, context, { action, rows }) => {
  for (const { id, shopId, ...details } of rows) {
    await insertAuditEvent(
      client,
      context,
      { userId: null, shopId },
      { action, entityId: id, details },
    );
  }
};

/** Does nothing unless the user's request is still pending and older than requestedBefore. */
export const eraseUser = (context, userId, requestedBefore) =>
  runInTransaction(context.pool, async client => {
    const user = await lockUser(client, userId);
    const { deletionRequestedAt: requestedAt, erasedAt } = user;
    if (erasedAt || !requestedAt || requestedAt > requestedBefore) {
      return;
    }
    // A membership or an ownership transfer may have committed concurrently with the request.
    await archiveOwnedShops(client, context, userId);

    const membershipIds = await listRelatedMembershipIds(client, userId);
    await lockMemberships(client, membershipIds);
    await auditChanges(client, context, {
      action: 'membership.rejected',
      rows: await rejectPendingMemberships(client, userId),
    });
    await auditChanges(client, context, {
      action: 'staff.revoked',
      rows: await revokeStaffRoles(client, userId),
    });
    await eraseMembershipText(client, membershipIds);
    await eraseNames(client, userId);
    await erasePhoneFromShops(client, user);
    await deletePersonalRows(client, user);
    await eraseUserRow(client, userId, context.clock.getNow());
  });
