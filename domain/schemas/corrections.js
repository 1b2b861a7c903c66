import { z } from 'zod';
import { MAX_AMOUNT } from '../money.js';
import { MAX_MONTHS } from '../schedule.js';
import { dueDaySchema } from './enrolment.js';
import {
  createDecimalSchema,
  createIntegerSchema,
  idSchema,
  makeOptional,
  nameSchema,
  reasonSchema,
  totalSchema,
} from './fields.js';

export const editMembershipSchema = z
  .object({
    holderName: nameSchema,
    nomineeName: makeOptional(nameSchema),
    dueDay: dueDaySchema,
  })
  .partial();

export const openingBalanceSchema = z.object({
  openingInstalments: createIntegerSchema({
    min: 0,
    max: MAX_MONTHS,
    errorCode: 'INVALID_INSTALMENT_COUNT',
  }),
  openingPaidTotal: totalSchema,
  openingGrams: createDecimalSchema({
    min: 0,
    max: MAX_AMOUNT,
    decimalPlaces: 3,
    errorCode: 'INVALID_GRAMS',
  }),
  reason: reasonSchema,
});

export const transferMembershipSchema = z.object({
  customerId: idSchema,
  reason: reasonSchema,
});
