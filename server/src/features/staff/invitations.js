import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { assertShopNotArchived } from '../access/authorize.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { getShop } from '../shops/shopQueries.js';
import { findOrCreateUserId } from '../users/userQueries.js';
import {
  lockStaffRole,
  updateStaffRole,
  upsertStaffRole,
} from './staffQueries.js';

export const inviteStaff = (context, actor, { phone, role }) =>
  runInTransaction(context.pool, async client => {
    const { shopId } = actor;
    const userId = await findOrCreateUserId(
      client,
      phone,
      context.clock.getNow(),
    );
    const staffRole = await upsertStaffRole(client, {
      shopId,
      userId,
      role,
      status: 'invited',
    });
    if (!staffRole) {
      throw new ApiError(
        'STAFF_ALREADY_EXISTS',
        `userId=${userId} already has a role in shopId=${shopId}`,
      );
    }
    await insertAuditEvent(client, context, actor, {
      action: 'staff.invited',
      entityId: staffRole.id,
      details: { role },
    });
    await createNotifications(client, context, [
      { userId, shopId, type: 'staffInvited', parameters: { role } },
    ]);
    return staffRole;
  });

const lockOwnInvitation = async (client, userId, staffRoleId) => {
  const staffRole = await lockStaffRole(client, staffRoleId);
  if (staffRole.userId !== userId) {
    throw new ApiError(
      'PERMISSION_DENIED',
      `staffRoleId=${staffRoleId} belongs to another user`,
    );
  }
  if (staffRole.status !== 'invited') {
    throw new ApiError(
      'INVITATION_NOT_PENDING',
      `staffRoleId=${staffRoleId} has status ${staffRole.status}`,
    );
  }
  return staffRole;
};

export const acceptInvitation = (context, userId, staffRoleId) =>
  runInTransaction(context.pool, async client => {
    const invitation = await lockOwnInvitation(client, userId, staffRoleId);
    assertShopNotArchived(
      await getShop(client, invitation.shopId, context.clock.getToday()),
    );
    await insertAuditEvent(client, context, invitation, {
      action: 'staff.accepted',
      entityId: staffRoleId,
      details: { role: invitation.role },
    });
    return updateStaffRole(client, { ...invitation, status: 'active' });
  });

export const declineInvitation = (context, userId, staffRoleId) =>
  runInTransaction(context.pool, async client => {
    const invitation = await lockOwnInvitation(client, userId, staffRoleId);
    await insertAuditEvent(client, context, invitation, {
      action: 'staff.declined',
      entityId: staffRoleId,
      details: { role: invitation.role },
    });
    return updateStaffRole(client, { ...invitation, status: 'revoked' });
  });
