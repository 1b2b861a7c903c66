import { toBusinessDate } from '@ponthuli/domain/dates.js';

export const createClock = (getEpochMs = Date.now) => ({
  getNow: () => new Date(getEpochMs()),
  getToday: () => toBusinessDate(getEpochMs()),
});
