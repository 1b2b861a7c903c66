import { z } from 'zod';
import { createEnumSchema, idSchema, phoneSchema } from './fields.js';

export const ASSIGNABLE_ROLES = ['manager', 'collector'];

export const inviteStaffSchema = z.object({
  shopId: idSchema,
  phone: phoneSchema,
  role: createEnumSchema(ASSIGNABLE_ROLES),
});
