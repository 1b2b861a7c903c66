import { toBusinessDate } from '@ponthuli/domain/dates.js';

/** Returns today's date in India, whatever the phone's time zone. */
export const getToday = () => toBusinessDate(Date.now());
