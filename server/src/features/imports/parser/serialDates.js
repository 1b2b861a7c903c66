// A spreadsheet stores a date as a count of days since the epoch of its date system.
import { parseDate } from '@ponthuli/domain/dates.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const getEpochMs = isDate1904 =>
  Date.parse(isDate1904 ? '1904-01-01' : '1899-12-30');

export const convertDateToSerial = (date, isDate1904) =>
  (date.getTime() - getEpochMs(isDate1904)) / DAY_MS;

/** Returns the YYYY-MM-DD date of serial, without its time of day. */
export const convertSerialToDate = (serial, isDate1904) =>
  parseDate(getEpochMs(isDate1904) + Math.floor(serial) * DAY_MS).format(
    'YYYY-MM-DD',
  );
