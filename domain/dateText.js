import moment from 'moment';
import { toBusinessDate } from './dates.js';
import ta from './locales/ta/units.json' with { type: 'json' };

const MAX_TEXT_LENGTH = 60;
const ENGLISH_MONTHS = moment.months();
const ZONED_TIMESTAMP = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;
const TIME_SUFFIX = /[T\s]+\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?$/i;
const WEEKDAY_PREFIX = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*/i;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/i;
const DATE_PART = /\d+|[a-z]+|[^\w\s.,/\-–]+/gi;
// The month comes first only when it is a name.
const DATE_FORMATS = [
  'DD MM YYYY',
  'YYYY MM DD',
  'DD MM YY',
  'DD MMM YYYY',
  'DD MMM YY',
  'MMM DD YYYY',
  'YYYY MM D',
  'YYYY MMM DD',
  'YYYYMMDD',
];

/** Converts an English or Tamil month name to "Jan" … "Dec". Returns any other part unchanged. */
const normalizeMonthName = part => {
  const monthIndex = ENGLISH_MONTHS.findIndex(
    (name, index) =>
      (part.length >= 3 && name.toLowerCase().startsWith(part.toLowerCase())) ||
      part.startsWith(ta.months[index]),
  );
  return monthIndex === -1 ? part : moment.monthsShort(monthIndex);
};

/** Parses a day-first or ISO date, such as "5/8/26" or "5th August 2026". Returns YYYY-MM-DD or null. */
export const parseDateText = text => {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  if (ZONED_TIMESTAMP.test(text)) {
    const timestamp = moment.utc(text, moment.ISO_8601, true);
    return timestamp.isValid() ? toBusinessDate(timestamp.valueOf()) : null;
  }
  const parts =
    text
      .replace(TIME_SUFFIX, '')
      .replace(WEEKDAY_PREFIX, '')
      .replace(ORDINAL_SUFFIX, '$1')
      .match(DATE_PART) ?? [];
  const normalizedText = parts
    .map(normalizeMonthName)
    .join(' ')
    .replace(/\b\d /g, '0$&');
  const date = moment.utc(normalizedText, DATE_FORMATS, true);
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
};
