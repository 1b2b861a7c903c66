import { z } from 'zod';
import { SETTLEMENT_TYPES } from '../settlement.js';
import {
  createEnumSchema,
  createLineSchema,
  makeOptional,
  reasonSchema,
  totalSchema,
} from './fields.js';

export const closeMembershipSchema = z.object({
  settlementType: createEnumSchema(SETTLEMENT_TYPES),
  expectedPaidTotal: totalSchema.optional(),
  invoiceNumber: makeOptional(createLineSchema(50)),
  bonusAmount: totalSchema.optional(),
  note: makeOptional(reasonSchema),
});
