import { addDays, toBusinessDate } from '@ponthuli/domain/dates.js';
import {
  countPayableInstalments,
  OPEN_STATUSES,
} from '@ponthuli/domain/schedule.js';
import { getToday } from '../../utils/today';

const DUE_SOON_DAYS = 7;
const REJECTED_REQUEST_VISIBLE_DAYS = 14;

/** True if an instalment is overdue or due within DUE_SOON_DAYS. */
export const isDueSoon = ({ nextDueDate }) =>
  nextDueDate !== null && nextDueDate <= addDays(getToday(), DUE_SOON_DAYS);

const isRecentRejectedRequest = ({ status, createdAt }) =>
  status === 'rejected' &&
  addDays(toBusinessDate(createdAt), REJECTED_REQUEST_VISIBLE_DAYS) >=
    getToday();

/** True if Home lists the membership outside "Past passbooks". */
export const isCurrentMembership = membership =>
  OPEN_STATUSES.includes(membership.status) ||
  isRecentRejectedRequest(membership);

export const canPayFromApp = (membership, shop) =>
  shop.paymentMethods.length > 0 && countPayableInstalments(membership) > 0;

/** A fixedAmount membership can complete with fewer instalments than months. */
export const getPaidFraction = ({ status, instalmentsPaid, months }) =>
  status === 'completed' ? 1 : instalmentsPaid / months;

export const hasOpenMembership = ({ memberships }) =>
  memberships.some(({ status }) => OPEN_STATUSES.includes(status));
