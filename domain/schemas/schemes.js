import { z } from 'zod';
import { MAX_MONTHS } from '../schedule.js';
import {
  amountSchema,
  createDecimalSchema,
  createEnumSchema,
  createIntegerSchema,
  createTextSchema,
  makeOptional,
  nameSchema,
} from './fields.js';

/** The amount fields that each scheme type allows. A scheme sets exactly one. */
export const AMOUNT_FIELDS_BY_TYPE = {
  fixedAmount: ['instalment'],
  flexibleAmount: ['minInstalment'],
  goldWeight: ['instalment', 'minInstalment'],
};

export const SCHEME_TYPES = Object.keys(AMOUNT_FIELDS_BY_TYPE);

const validateAmountFields = (scheme, context) => {
  const allowedFields = AMOUNT_FIELDS_BY_TYPE[scheme.type];
  const presentFields = ['instalment', 'minInstalment'].filter(
    field => scheme[field],
  );
  const addIssues = (fields, message) =>
    fields.forEach(field =>
      context.addIssue({ code: 'custom', path: [field], message }),
    );

  if (presentFields.length > 1) {
    addIssues(presentFields, 'ONE_AMOUNT_ONLY');
  } else if (!allowedFields.includes(presentFields[0])) {
    addIssues(allowedFields, 'REQUIRED');
  }
};

export const schemeStatusSchema = createEnumSchema(['active', 'archived']);

const schemeFieldsSchema = z.object({
  name: nameSchema,
  type: createEnumSchema(SCHEME_TYPES),
  instalment: makeOptional(amountSchema),
  minInstalment: makeOptional(amountSchema),
  months: createIntegerSchema({
    min: 1,
    max: MAX_MONTHS,
    errorCode: 'INVALID_MONTHS',
  }),
  bonusRule: makeOptional(createTextSchema(300)),
  bonusPercent: makeOptional(
    createDecimalSchema({
      min: 0,
      max: 300,
      decimalPlaces: 2,
      errorCode: 'INVALID_BONUS_PERCENT',
    }),
  ),
  status: schemeStatusSchema.optional(),
});

export const schemeSchema =
  schemeFieldsSchema.superRefine(validateAmountFields);

/** The fields that determine what a customer pays and gets. */
export const schemeTermsSchema = schemeFieldsSchema
  .omit({ name: true, bonusRule: true, status: true })
  .superRefine(validateAmountFields);

export const schemeChangesSchema = schemeFieldsSchema.partial();
