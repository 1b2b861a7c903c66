import { ApiError } from '../../ApiError.js';
import { getMembership } from '../memberships/membershipQueries.js';

/** Authorizes an action that only the membership's customer may take. Returns the actor. */
export const requireOwnMembership = async (db, user, membershipId) => {
  const { customerId, shopId } = await getMembership(db, membershipId);
  if (customerId !== user.id) {
    throw new ApiError(
      'PERMISSION_DENIED',
      `userId=${user.id} is not the customer of membershipId=${membershipId}`,
    );
  }
  return { userId: user.id, shopId };
};
