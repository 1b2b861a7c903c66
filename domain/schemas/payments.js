import { z } from 'zod';
import { MANUAL_MODES, MAX_VERIFY_BATCH_SIZE } from '../paymentRules.js';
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

const referenceSchema = makeOptional(createLineSchema(100));

export const recordPaymentSchema = z.object({
  membershipId: idSchema,
  amount: amountSchema,
  mode: createEnumSchema(MANUAL_MODES),
  reference: referenceSchema,
  paymentDate: dateSchema.optional(),
});

export const recordPaymentBatchSchema = recordPaymentSchema.extend({
  instalmentCount: createIntegerSchema({
    min: 1,
    max: MAX_MONTHS,
    errorCode: 'INVALID_MONTHS',
  }),
});

export const verifyPaymentSchema = z.object({ reference: referenceSchema });

export const verifyPaymentBatchSchema = z.object({
  shopId: idSchema,
  paymentIds: z
    .array(idSchema)
    .min(1, 'REQUIRED')
    .max(MAX_VERIFY_BATCH_SIZE, 'TOO_MANY'),
});
