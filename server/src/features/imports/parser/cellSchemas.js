import { parseDateText } from '@ponthuli/domain/dateText.js';
import { parseDecimal } from '@ponthuli/domain/money.js';
import { dueDaySchema } from '@ponthuli/domain/schemas/enrolment.js';
import {
  addressSchema,
  createDecimalSchema,
  createIntegerSchema,
  createLineSchema,
  dateSchema,
  nameSchema,
  phoneSchema,
  totalSchema,
} from '@ponthuli/domain/schemas/fields.js';
import { MAX_MONTHS } from '@ponthuli/domain/schedule.js';
import { z } from 'zod';
import { convertSerialToDate } from './serialDates.js';

const MAX_GRAMS = 1000000;
const MAX_PASSBOOK_NUMBER_LENGTH = 30;
const GRAM_SUFFIX = /(g|gms?|grams?|கி|கிராம்)\.?$/i;
const SERIAL_DATE = /^\d{5}(\.\d+)?$/;
const SCIENTIFIC_NOTATION = /^\d(\.\d+)?e\+\d+$/i;
const FORMATTED_INTEGER = /^[\d,]+(\.00?)?$/;
// Saving in a legacy encoding replaces each Tamil letter with one of these characters.
const LOST_CHARACTERS = /\?\?|\ufffd/;
const CLOSED_STATUS = /close|redeem|refund|cancel|settle|முடிக்கப்பட்ட|ரத்து/i;

/** Converts a number cell displayed as "1,001" or "101.0" back to its digits. */
const removeNumberFormat = text =>
  FORMATTED_INTEGER.test(text) && !Number.isNaN(parseDecimal(text))
    ? text.replace(/,|\.0+$/g, '')
    : text;

// "5.000" could mean five or five thousand.
const parseRupees = text =>
  /^\D*\d{1,3}\.\d{3}\D*$/.test(text) ? NaN : parseDecimal(text);

// "10,040" could mean ten grams or ten thousand.
const parseGrams = text => {
  const digits = text.replace(GRAM_SUFFIX, '').trim();
  return /^\d+$|^[\d,]*\.\d*$/.test(digits) ? parseDecimal(digits) : NaN;
};

const parseOrdinal = text => parseDecimal(text.replace(/(st|nd|rd|th)$/i, ''));

/** Caches its results: a register repeats its dates, which are the slowest cells to parse. */
const createDateParser = isDate1904 => {
  const datesByText = new Map();
  return text => {
    if (!datesByText.has(text)) {
      const date = SERIAL_DATE.test(text)
        ? convertSerialToDate(Number(text), isDate1904)
        : parseDateText(text);
      datesByText.set(text, date ?? '');
    }
    return datesByText.get(text);
  };
};

const rejectLostDigits = schema =>
  z
    .string()
    .refine(text => !SCIENTIFIC_NOTATION.test(text), 'DIGITS_LOST')
    .pipe(schema);

const rejectLostCharacters = schema =>
  schema.refine(text => !LOST_CHARACTERS.test(text), 'TEXT_CORRUPTED');

/** Returns a schema per import column that parses the text of a filled cell. */
export const createCellSchemas = ({ today, isDate1904 }) => ({
  passbookNumber: z.preprocess(
    removeNumberFormat,
    rejectLostDigits(createLineSchema(MAX_PASSBOOK_NUMBER_LENGTH)),
  ),
  name: rejectLostCharacters(nameSchema),
  mobile: z.preprocess(removeNumberFormat, rejectLostDigits(phoneSchema)),
  scheme: z.string(),
  startDate: z.preprocess(
    createDateParser(isDate1904),
    dateSchema.refine(date => date <= today, 'DATE_IN_FUTURE'),
  ),
  instalmentsPaid: z.preprocess(
    parseDecimal,
    createIntegerSchema({
      min: 0,
      max: MAX_MONTHS,
      errorCode: 'INVALID_INSTALMENT_COUNT',
    }),
  ),
  paidTotal: z.preprocess(parseRupees, totalSchema),
  grams: z.preprocess(
    parseGrams,
    createDecimalSchema({
      min: 0,
      max: MAX_GRAMS,
      decimalPlaces: 3,
      errorCode: 'INVALID_GRAMS',
    }),
  ),
  holderName: rejectLostCharacters(nameSchema),
  nomineeName: rejectLostCharacters(nameSchema),
  dueDay: z.preprocess(parseOrdinal, dueDaySchema),
  address: rejectLostCharacters(addressSchema),
  status: z
    .string()
    .refine(text => !CLOSED_STATUS.test(text), 'PASSBOOK_CLOSED'),
});
