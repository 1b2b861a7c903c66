import moment from 'moment';

// Asia/Kolkata has no daylight saving time, so a fixed offset is exact.
const INDIA_UTC_OFFSET_MINUTES = 330;
const DATE_FORMAT = 'YYYY-MM-DD';

export const parseDate = date => moment.utc(new Date(date));

export const toIndiaTime = timestamp =>
  moment.utc(new Date(timestamp)).utcOffset(INDIA_UTC_OFFSET_MINUTES);

/** Returns the YYYY-MM-DD date of timestamp in Asia/Kolkata. */
export const toBusinessDate = timestamp =>
  toIndiaTime(timestamp).format(DATE_FORMAT);

export const addDays = (date, dayCount) =>
  parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);

/** Clamps to the last day of a shorter month. */
export const addMonths = (date, monthCount) =>
  parseDate(date).add(monthCount, 'months').format(DATE_FORMAT);

export const getDayOfMonth = date => parseDate(date).date();

export const setDayOfMonth = (date, dayOfMonth) =>
  parseDate(date).date(dayOfMonth).format(DATE_FORMAT);
