import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { createNotifications } from '../notifications/createNotifications.js';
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

export const acceptInvitation = (context, userId, staffRoleId) =>
  runInTransaction(context.pool, async client => {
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
    await insertAuditEvent(client, context, staffRole, {
      action: 'staff.accepted',
      entityId: staffRoleId,
      details: { role: staffRole.role },
    });
    return updateStaffRole(client, { ...staffRole, status: 'active' });
  });
