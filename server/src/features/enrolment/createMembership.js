import { getDefaultDueDay } from '@ponthuli/domain/schedule.js';
import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { getCustomer } from '../customers/customerQueries.js';
import { addShopToHome } from '../home/homeShops.js';
import { recalculateMembership } from '../memberships/recalculateMemberships.js';
import {
  buildMembershipNotification,
  createNotifications,
  notifyStaff,
} from '../notifications/createNotifications.js';
import { lockUnarchivedShop } from '../shops/lockUnarchivedShop.js';
import { lockUsersAwaitingErasure } from '../users/userQueries.js';
import {
  allocatePassbookNumber,
  insertMembership,
} from './enrolmentQueries.js';

/** Returns the fields of a membership that becomes active on startDate. */
export const buildActivation = (startDate, dueDay) => ({
  status: 'active',
  startDate,
  dueDay: dueDay ?? getDefaultDueDay(startDate),
});

const createMembership = async (client, { clock }, scheme, fields) => {
  if (scheme.status === 'archived') {
    throw new ApiError('SCHEME_ARCHIVED', `schemeId=${scheme.id} is archived`);
  }
  await lockUsersAwaitingErasure(client, { userIds: [fields.customerId] });
  await lockUnarchivedShop(client, scheme.shopId);
  const customer = await getCustomer(client, scheme.shopId, fields.customerId);
  const membership = await insertMembership(client, {
    ...fields,
    schemeId: scheme.id,
    holderName: fields.holderName ?? customer.name,
    passbookNumber: await allocatePassbookNumber(client, scheme.shopId),
    createdAt: clock.getNow(),
  });
  if (!membership) {
    throw new ApiError(
      'MEMBERSHIP_ALREADY_PENDING',
      `holderName already has a pending request for schemeId=${scheme.id}`,
    );
  }
  return membership;
};

/** Creates a customer's own request to join, which staff then approve or reject. */
export const requestMembership = (
  context,
  user,
  scheme,
  { holderName, nomineeName },
) =>
  runInTransaction(context.pool, async client => {
    await addShopToHome(client, context, user, scheme.shopId);
    const membership = await createMembership(client, context, scheme, {
      customerId: user.id,
      status: 'pending',
      holderName: holderName ?? user.name,
      nomineeName,
    });
    const actor = { userId: user.id, shopId: scheme.shopId };
    await insertAuditEvent(client, context, actor, {
      action: 'membership.requested',
      entityId: membership.id,
    });
    await notifyStaff(
      client,
      context,
      ['owner', 'manager'],
      buildMembershipNotification(membership, 'joinRequested'),
    );
    return membership;
  });

export const enrolCustomer = (context, actor, scheme, input) =>
  runInTransaction(context.pool, async client => {
    const membership = await createMembership(client, context, scheme, {
      ...input,
      ...buildActivation(context.clock.getToday(), input.dueDay),
    });
    await insertAuditEvent(client, context, actor, {
      action: 'membership.enrolled',
      entityId: membership.id,
    });
    await createNotifications(client, context, [
      buildMembershipNotification(membership, 'membershipApproved'),
    ]);
    return recalculateMembership(client, membership);
  });
