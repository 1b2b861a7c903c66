import { z } from 'zod';
import {
  MANUAL_MODES,
  MAX_VERIFY_BATCH_SIZE,
  PAYMENT_MODES,
  PAYMENT_STATUSES,
} from '../paymentRules.js';
import { MAX_MONTHS } from '../schedule.js';
import {
  amountSchema,
  createEnumSchema,
  createIntegerSchema,
  createLineSchema,
  dateSchema,
  idSchema,
  makeOptional,
} from './fields.js';

const referenceSchema = createLineSchema(100);

export const recordPaymentSchema = z.object({
  membershipId: idSchema,
  amount: amountSchema,
  mode: createEnumSchema(MANUAL_MODES),
  reference: makeOptional(referenceSchema),
  paymentDate: dateSchema.optional(),
});

export const recordPaymentBatchSchema = recordPaymentSchema.extend({
  instalmentCount: createIntegerSchema({
    min: 1,
    max: MAX_MONTHS,
    errorCode: 'INVALID_MONTHS',
  }),
});

export const verifyPaymentSchema = z.object({
  reference: makeOptional(referenceSchema),
});

export const verifyOnlinePaymentSchema = z.object({
  reference: referenceSchema,
});

export const verifyPaymentBatchSchema = z.object({
  shopId: idSchema,
  paymentIds: z
    .array(idSchema)
    .min(1, 'REQUIRED')
    .max(MAX_VERIFY_BATCH_SIZE, 'TOO_MANY'),
});

export const verifyQueueFiltersSchema = z.object({
  shopId: idSchema,
  recordedBy: idSchema.optional(),
  isPaidByCustomer: z.stringbool().optional(),
});

export const paymentFiltersSchema = verifyQueueFiltersSchema.extend({
  status: createEnumSchema(PAYMENT_STATUSES).optional(),
  date: dateSchema.optional(),
  mode: createEnumSchema(PAYMENT_MODES).optional(),
  schemeId: idSchema.optional(),
});
