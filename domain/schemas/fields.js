// Field schemas shared by forms and routes. Each error message is a code that the
// app translates under "validation".
import { z } from 'zod';
import { MAX_AMOUNT, MIN_AMOUNT, roundDecimal } from '../money.js';
import { normalizePhone } from '../phone.js';
import { MAX_MONTHS } from '../schedule.js';

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/u;

const createTypeError = code => ({
  error: ({ input }) =>
    input === undefined || input === null ? 'REQUIRED' : code,
});

const convertBlankToNull = value =>
  typeof value === 'string' && value.trim() === '' ? null : value;

/** Also accepts a missing value, and null or blank text, which both parse to null. */
export const makeOptional = schema =>
  z.preprocess(convertBlankToNull, schema.nullable()).optional();

export const stringSchema = z.string(createTypeError('INVALID_VALUE'));

export const createTextSchema = maxLength =>
  stringSchema
    .trim()
    .normalize('NFC')
    .min(1, 'REQUIRED')
    .max(maxLength, 'TOO_LONG')
    .refine(text => !UNSTORABLE_CHARACTERS.test(text), 'INVALID_CHARACTERS');

/** Like createTextSchema, with each run of white space collapsed to one space. */
export const createLineSchema = maxLength =>
  createTextSchema(maxLength).overwrite(text => text.replace(/\s+/g, ' '));

export const createDecimalSchema = ({ min, max, decimalPlaces, errorCode }) =>
  z
    .number(createTypeError(errorCode))
    .refine(
      value =>
        value >= min &&
        value <= max &&
        roundDecimal(value, decimalPlaces) === value,
      errorCode,
    );

export const createIntegerSchema = options =>
  createDecimalSchema({ ...options, decimalPlaces: 0 });

export const createEnumSchema = values =>
  z.enum(values, createTypeError('INVALID_VALUE'));

export const idSchema = z.guid(createTypeError('INVALID_VALUE')).toLowerCase();

export const booleanSchema = z.boolean(createTypeError('INVALID_VALUE'));

export const nameSchema = createLineSchema(100);

export const addressSchema = createTextSchema(300);

export const reasonSchema = createTextSchema(300);

export const phoneSchema = stringSchema
  .min(1, 'REQUIRED')
  .refine(text => normalizePhone(text) !== null, 'INVALID_PHONE')
  .transform(normalizePhone);

export const amountSchema = createDecimalSchema({
  min: MIN_AMOUNT,
  max: MAX_AMOUNT,
  decimalPlaces: 2,
  errorCode: 'INVALID_AMOUNT',
});

export const totalSchema = createDecimalSchema({
  min: 0,
  max: MAX_AMOUNT * MAX_MONTHS,
  decimalPlaces: 2,
  errorCode: 'INVALID_TOTAL',
});

export const dateSchema = z.iso
  .date(createTypeError('INVALID_DATE'))
  .refine(date => date >= '2000-01-01' && date <= '2099-12-31', 'INVALID_DATE');

export const imageUrlSchema = stringSchema.regex(
  /^\/images\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
  'INVALID_VALUE',
);

export const searchSchema = makeOptional(createLineSchema(100));

export const shopScopeSchema = z.object({ shopId: idSchema });

export const reasonInputSchema = z.object({ reason: reasonSchema });
