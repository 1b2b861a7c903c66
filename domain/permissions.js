const OWNER = ['owner'];
const MANAGEMENT = ['owner', 'manager'];
const ALL_STAFF = ['owner', 'manager', 'collector'];

const ROLES_BY_PERMISSION = {
  'customer:read': ALL_STAFF,
  'report:read': ALL_STAFF,
  'payment:record': ALL_STAFF,
  'payment:verify': MANAGEMENT,
  'customer:write': MANAGEMENT,
  'membership:write': MANAGEMENT,
  'scheme:write': MANAGEMENT,
  'goldRate:write': MANAGEMENT,
  'design:write': MANAGEMENT,
  'broadcast:send': MANAGEMENT,
  'import:write': MANAGEMENT,
  'export:read': MANAGEMENT,
  'liability:read': MANAGEMENT,
  'audit:read': MANAGEMENT,
  'membership:reopen': OWNER,
  'staff:read': OWNER,
  'staff:write': OWNER,
  'shop:write': OWNER,
};

export const hasPermission = (role, permission) =>
  ROLES_BY_PERMISSION[permission].includes(role);

export const isReadPermission = permission => permission.endsWith(':read');

/** A manager cannot verify payments on, edit, close or receive their own membership. */
export const hasConflictOfInterest = ({ role, userId }, customerId) =>
  role === 'manager' && userId === customerId;
