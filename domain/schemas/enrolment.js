import { z } from 'zod';
import { MAX_DUE_DAY, OPEN_STATUSES } from '../schedule.js';
import {
  createEnumSchema,
  createIntegerSchema,
  idSchema,
  makeOptional,
  nameSchema,
  reasonSchema,
  searchSchema,
} from './fields.js';

export const dueDaySchema = createIntegerSchema({
  min: 1,
  max: MAX_DUE_DAY,
  errorCode: 'INVALID_DUE_DAY',
});

export const createMembershipSchema = z.object({
  schemeId: idSchema,
  holderName: makeOptional(nameSchema),
  nomineeName: makeOptional(nameSchema),
  customerId: idSchema.optional(),
  dueDay: makeOptional(dueDaySchema),
});

export const approveMembershipSchema = z.object({
  dueDay: makeOptional(dueDaySchema),
});

export const rejectMembershipSchema = z.object({
  reason: makeOptional(reasonSchema),
});

export const membershipFilterSchema = z.object({
  shopId: idSchema,
  search: searchSchema,
  customerId: makeOptional(idSchema),
  status: makeOptional(
    createEnumSchema([...OPEN_STATUSES, 'closed', 'rejected']),
  ),
  dueStatus: makeOptional(createEnumSchema(['dueToday', 'overdue', 'matured'])),
});
