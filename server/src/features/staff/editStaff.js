import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { lockOwnedShop } from '../shops/lockOwnedShop.js';
import { lockStaffRole, updateStaffRole } from './staffQueries.js';

const lockEditableRole = async (client, actor, staffRoleId) => {
  await lockOwnedShop(client, actor);
  const staffRole = await lockStaffRole(client, staffRoleId);
  if (staffRole.role === 'owner') {
    throw new ApiError(
      'OWNER_ROLE_PROTECTED',
      `staffRoleId=${staffRoleId} is the owner's role`,
    );
  }
  return staffRole;
};

export const changeStaffRole = (context, actor, staffRoleId, role) =>
  runInTransaction(context.pool, async client => {
    const staffRole = await lockEditableRole(client, actor, staffRoleId);
    if (staffRole.status === 'revoked') {
      throw new ApiError('NOT_FOUND', `staffRoleId=${staffRoleId} is revoked`);
    }
    if (staffRole.role === role) {
      return staffRole;
    }
    await insertAuditEvent(client, context, actor, {
      action: 'staff.roleChanged',
      entityId: staffRoleId,
      details: { role, previousRole: staffRole.role },
    });
    return updateStaffRole(client, { ...staffRole, role });
  });

/** Revokes an active role or an invitation. Repeating it changes nothing. */
export const revokeStaffRole = (context, actor, staffRoleId) =>
  runInTransaction(context.pool, async client => {
    const staffRole = await lockEditableRole(client, actor, staffRoleId);
    if (staffRole.status === 'revoked') {
      return staffRole;
    }
    await insertAuditEvent(client, context, actor, {
      action: 'staff.revoked',
      entityId: staffRoleId,
      details: { role: staffRole.role },
    });
    return updateStaffRole(client, { ...staffRole, status: 'revoked' });
  });
