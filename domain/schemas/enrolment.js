import { z } from 'zod';
import { MAX_DUE_DAY } from '../schedule.js';
import {
  createIntegerSchema,
  idSchema,
  makeOptional,
  nameSchema,
  reasonSchema,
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
