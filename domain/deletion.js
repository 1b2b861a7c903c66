import { addDays, toBusinessDate } from './dates.js';

export const ERASURE_DELAY_DAYS = 21;

export const getErasureDate = deletionRequestedAt =>
  addDays(toBusinessDate(deletionRequestedAt), ERASURE_DELAY_DAYS);
