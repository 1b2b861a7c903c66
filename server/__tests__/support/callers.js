export const OWNER = ['owner'];
export const MANAGEMENT = [...OWNER, 'manager'];
export const STAFF = [...MANAGEMENT, 'collector'];
export const CUSTOMER = ['customer'];
export const STAFF_AND_CUSTOMER = [...STAFF, ...CUSTOMER];
export const SIGNED_IN = [
  ...STAFF_AND_CUSTOMER,
  'revokedStaff',
  'otherOwner',
  'otherCustomer',
];
export const ALL_CALLERS = [...SIGNED_IN, 'anonymous'];
