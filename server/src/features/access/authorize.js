import {
  hasConflictOfInterest,
  hasPermission,
  isReadPermission,
} from '@ponthuli/domain/permissions.js';
import { ApiError, requireRow } from '../../ApiError.js';
import {
  findMembershipAccess,
  findPaymentAccess,
  findShopAccess,
} from './accessQueries.js';

export const assertShopNotArchived = ({ id, archivedAt }) => {
  if (archivedAt) {
    throw new ApiError(
      'SHOP_ARCHIVED',
      `shopId=${id} is archived and read-only`,
    );
  }
};

const authorizeAccess = (user, { shopId, role, archivedAt }, permission) => {
  if (!role) {
    throw new ApiError(
      'NO_SHOP_ACCESS',
      `userId=${user.id} has no active role in shopId=${shopId}`,
      { shopId },
    );
  }
  if (!hasPermission(role, permission)) {
    throw new ApiError(
      'PERMISSION_DENIED',
      `role ${role} lacks permission ${permission}`,
    );
  }
  if (!isReadPermission(permission)) {
    assertShopNotArchived({ id: shopId, archivedAt });
  }
  return { userId: user.id, shopId, role };
};

/** Authorizes a staff action. Returns the actor, { userId, shopId, role }, that use cases take. */
export const requirePermission = async (db, user, shopId, permission) => {
  // A read needs only the role, which this request's authentication has already loaded.
  const role = user.rolesByShopId?.[shopId];
  const access =
    role && isReadPermission(permission)
      ? { shopId, role }
      : await findShopAccess(db, user.id, shopId);
  return authorizeAccess(
    user,
    requireRow(access, `shopId=${shopId}`),
    permission,
  );
};

export const requireMembershipPermission = async (
  db,
  user,
  membershipId,
  permission,
) => {
  const access = await findMembershipAccess(db, user.id, membershipId);
  return authorizeAccess(
    user,
    requireRow(access, `membershipId=${membershipId}`),
    permission,
  );
};

export const requirePaymentPermission = async (
  db,
  user,
  paymentId,
  permission,
) => {
  const access = await findPaymentAccess(db, user.id, paymentId);
  return authorizeAccess(
    user,
    requireRow(access, `paymentId=${paymentId}`),
    permission,
  );
};

/** Authorizes reading a membership, payment or bill. */
export const requireCustomerOrStaff = async (
  db,
  user,
  { customerId, shopId },
) => {
  if (customerId !== user.id) {
    await requirePermission(db, user, shopId, 'customer:read');
  }
};

export const assertNoConflictOfInterest = (actor, customerId) => {
  if (hasConflictOfInterest(actor, customerId)) {
    throw new ApiError(
      'PERMISSION_DENIED',
      `manager userId=${actor.userId} is the membership's customer`,
      {
        context: 'ownMembership',
      },
    );
  }
};
