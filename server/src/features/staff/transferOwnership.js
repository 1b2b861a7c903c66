import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { lockOwnedShop } from '../shops/lockOwnedShop.js';
import { updateShopOwner } from '../shops/shopQueries.js';
import { lockUser } from '../users/userQueries.js';
import {
  demoteOwner,
  getStaffRole,
  lockStaffRole,
  updateStaffRole,
} from './staffQueries.js';

/** Makes an active manager the owner, and the actor a manager. Returns the new owner's role. */
export const transferOwnership = (context, actor, staffRoleId) =>
  runInTransaction(context.pool, async client => {
    const { userId, shopId } = await getStaffRole(client, staffRoleId);
    // The user lock excludes a concurrent deletion request, which would leave no owner.
    const { deletionRequestedAt } = await lockUser(client, userId);
    await lockOwnedShop(client, actor);
    const { role, status } = await lockStaffRole(client, staffRoleId);
    if (role !== 'manager' || status !== 'active' || deletionRequestedAt) {
      throw new ApiError(
        'ACTIVE_MANAGER_REQUIRED',
        `staffRoleId=${staffRoleId} is not an active manager, or its user requested deletion`,
      );
    }

    await demoteOwner(client, shopId);
    await updateShopOwner(client, shopId, userId);
    await insertAuditEvent(client, context, actor, {
      action: 'staff.ownershipTransferred',
      entityId: staffRoleId,
    });
    await createNotifications(client, context, [
      { userId, shopId, type: 'ownershipTransferred' },
    ]);
    return updateStaffRole(client, { id: staffRoleId, role: 'owner', status });
  });
