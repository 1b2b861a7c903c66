/** The actions that each filter of the audit log lists. */
export const AUDIT_CATEGORIES = {
  corrections: [
    'payment.rejected',
    'payment.reversed',
    'membership.edited',
    'membership.openingBalanceCorrected',
    'membership.transferred',
    'membership.reopened',
    'customer.updated',
  ],
  shop: [
    'goldRate.set',
    'register.imported',
    'scheme.created',
    'scheme.updated',
    'shop.created',
    'shop.edited',
    'shop.archived',
    'shop.restored',
    'staff.invited',
    'staff.accepted',
    'staff.declined',
    'staff.roleChanged',
    'staff.revoked',
    'staff.ownershipTransferred',
  ],
};
