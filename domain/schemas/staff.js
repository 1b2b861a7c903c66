import { z } from 'zod';
import { createEnumSchema, idSchema, phoneSchema } from './fields.js';

export const ASSIGNABLE_ROLES = ['manager', 'collector'];

export const staffRoleSchema = z.object({
  role: createEnumSchema(ASSIGNABLE_ROLES),
});

export const inviteStaffSchema = staffRoleSchema.extend({
  shopId: idSchema,
  phone: phoneSchema,
});
