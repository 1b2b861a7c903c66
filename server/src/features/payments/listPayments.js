import { sumDecimals } from '@ponthuli/domain/money.js';
import { hasPermission } from '@ponthuli/domain/permissions.js';
import {
  getPaymentPage,
  getPendingPaymentPage,
  sumPendingByCollector,
} from './paymentListQueries.js';

/** Staff who cannot verify see only the pending payments that they recorded. */
const getActorFilters = ({ shopId, userId, role }) => ({
  shopId,
  pendingRecordedBy: hasPermission(role, 'payment:verify') ? null : userId,
});

export const listPayments = (db, actor, filters) =>
  getPaymentPage(db, { ...filters, ...getActorFilters(actor) });

/** Sums the actor's whole verify queue. */
export const summarizeVerifyQueue = async (db, actor) => {
  const collectors = await sumPendingByCollector(db, getActorFilters(actor));
  const sumField = field => sumDecimals(collectors.map(row => row[field]));
  return {
    paymentCount: sumField('paymentCount'),
    total: sumField('total'),
    cashTotal: sumField('cashTotal'),
    collectors,
  };
};

/** Only the first page has the summary. */
export const getVerifyQueue = async (db, actor, filters) => {
  const [page, summary] = await Promise.all([
    getPendingPaymentPage(db, { ...filters, ...getActorFilters(actor) }),
    filters.cursor ? null : summarizeVerifyQueue(db, actor),
  ]);
  return { ...page, summary };
};
