import { parseDate, toBusinessDate, toIndiaTime } from './dates.js';
import en from './locales/en/units.json' with { type: 'json' };
import ta from './locales/ta/units.json' with { type: 'json' };
import { formatDecimal } from './money.js';

// moment's Tamil locale prints Tamil digits, so the names come from these files.
const UNITS = { en, ta };

export const formatGrams = (grams, locale) =>
  `${formatDecimal(grams, 3)} ${UNITS[locale].gram}`;

export const formatMonth = (date, locale) =>
  UNITS[locale].months[parseDate(date).month()];

export const formatWeekday = (date, locale) =>
  UNITS[locale].weekdays[parseDate(date).day()];

export const formatMonthYear = (date, locale) =>
  `${formatMonth(date, locale)} ${parseDate(date).year()}`;

export const formatDayMonth = (date, locale) =>
  `${parseDate(date).date()} ${formatMonth(date, locale)}`;

export const formatDate = (date, locale) =>
  `${formatDayMonth(date, locale)} ${parseDate(date).year()}`;

export const formatTime = (timestamp, locale) => {
  const time = toIndiaTime(timestamp);
  const { pattern } = UNITS[locale].dayPeriods.find(
    period => time.hour() < period.endHour,
  );
  return time.format(pattern);
};

export const formatDateTime = (timestamp, locale) =>
  `${formatDate(toBusinessDate(timestamp), locale)}, ${formatTime(timestamp, locale)}`;

/** Returns up to two Latin initials, or the first syllable of a Tamil name. */
export const getInitials = name => {
  const tamilSyllable = name.match(/^[\u0b85-\u0bb9][\u0bbe-\u0bcd]?/);
  if (tamilSyllable) {
    return tamilSyllable[0];
  }
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
};
