// A target is { shopId, route, params? }. shopId is the shop whose staff role the route needs,
// null for the customer role, and undefined if any role will do.
const getMembershipTarget = ({ parameters: { membershipId } }) => ({
  shopId: null,
  route: 'Membership',
  params: { membershipId },
});

const getBillTarget = ({ parameters: { membershipId, paymentId } }) => ({
  shopId: null,
  route: 'Bill',
  params: { membershipId, paymentId },
});

const getPaymentResultTarget = notification => ({
  ...getBillTarget(notification),
  route: 'PaymentResult',
});

const getShopTarget = ({ shopId }) => ({
  shopId: null,
  route: 'Shop',
  params: { shopId },
});

const getListTarget = () => ({ route: 'Notifications' });

// The system may truncate the message, and only the list shows all of it.
const getBroadcastTarget = notification =>
  notification.isSystemTap ? getListTarget() : getShopTarget(notification);

const getInvitationTarget = () => ({ route: 'Settings' });

const getJoinRequestTarget = notification => ({
  ...getMembershipTarget(notification),
  shopId: notification.shopId,
});

const getStaffPaymentTarget = ({ shopId, parameters: { paymentId } }) => ({
  shopId,
  route: 'PaymentDetail',
  params: { paymentId },
});

const getGoldRateTarget = ({ shopId }) => ({ shopId, route: 'GoldRateEditor' });

const getDeletionTarget = ({ shopId, parameters: { customerId } }) =>
  customerId
    ? { shopId, route: 'Customer', params: { customerId } }
    : { shopId, route: 'Staff' };

const createTabTargetGetter =
  screen =>
  ({ shopId }) => ({ shopId, route: 'Tabs', params: { screen } });

const defineType = (icon, tone, getTarget) => ({ icon, tone, getTarget });

// prettier-ignore
export const NOTIFICATION_TYPES = {
  broadcast: defineType('bullhorn-outline', 'gold', getBroadcastTarget),
  reminder: defineType('calendar-clock', 'warning', getMembershipTarget),
  paymentRecorded: defineType('cash-clock', 'neutral', getMembershipTarget),
  paymentVerified: defineType('check-decagram', 'success', getBillTarget),
  paymentRejected: defineType('cash-remove', 'error', getMembershipTarget),
  paymentReversed: defineType('undo-variant', 'error', getMembershipTarget),
  paymentFailed: defineType('alert-circle-outline', 'error', getPaymentResultTarget),
  membershipApproved: defineType('book-check-outline', 'success', getMembershipTarget),
  membershipRejected: defineType('book-cancel-outline', 'error', getMembershipTarget),
  membershipMatured: defineType('gift-outline', 'gold', getMembershipTarget),
  membershipClosed: defineType('book-lock-outline', 'neutral', getMembershipTarget),
  membershipReopened: defineType('book-open-outline', 'neutral', getMembershipTarget),
  membershipTransferredIn: defineType('swap-horizontal', 'neutral', getMembershipTarget),
  membershipTransferredOut: defineType('swap-horizontal', 'warning', getShopTarget),
  openingBalanceCorrected: defineType('book-edit-outline', 'warning', getMembershipTarget),
  staffInvited: defineType('account-tie-outline', 'gold', getInvitationTarget),
  joinRequested: defineType('account-plus-outline', 'neutral', getJoinRequestTarget),
  upiPaymentSubmitted: defineType('bank-check', 'warning', getStaffPaymentTarget),
  refundRequired: defineType('cash-refund', 'error', getStaffPaymentTarget),
  goldRateMissing: defineType('gold', 'gold', getGoldRateTarget),
  paymentsUnverified: defineType('cash-clock', 'warning', createTabTargetGetter('VerifyTab')),
  ownershipTransferred: defineType('crown-outline', 'gold', createTabTargetGetter('DashboardTab')),
  deletionRequested: defineType('account-remove-outline', 'error', getDeletionTarget),
  deletionCancelled: defineType('account-check-outline', 'success', getDeletionTarget),
};

// A newer server may send a type that this version of the app lacks.
const UNKNOWN_TYPE = defineType('bell-outline', 'neutral', getListTarget);

export const getNotificationType = ({ type }) =>
  NOTIFICATION_TYPES[type] ?? UNKNOWN_TYPE;
