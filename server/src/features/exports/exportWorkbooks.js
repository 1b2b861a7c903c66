import { getTranslator } from '@ponthuli/domain/i18n.js';
import { formatPhone } from '@ponthuli/domain/phone.js';
import { FUNDED_STATUSES } from '@ponthuli/domain/schedule.js';
import { IMPORT_COLUMNS } from '@ponthuli/domain/sheets.js';
import pLimit from 'p-limit';
import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import {
  countPayments,
  queryMembershipBatches,
  queryPaymentBatches,
} from './exportQueries.js';
import { sendWorkbook } from './sendWorkbook.js';

const MAX_EXPORTED_PAYMENTS = 100000;
const PAYMENT_COLUMNS = [
  'paymentDate',
  'billNumber',
  'passbookNumber',
  'holderName',
  'scheme',
  'amount',
  'mode',
  'status',
  'collectedAmount',
  'rateAtPayment',
  'grams',
  'reference',
  'recordedBy',
  'verifiedBy',
];

// Each export holds a worker thread and a database connection, so they run one at a time.
const limitConcurrency = pLimit(1);

const runExport = (pool, callback) =>
  limitConcurrency(runInTransaction, pool, callback);

export const exportTemplate = (response, { locale }) =>
  limitConcurrency(sendWorkbook, response, {
    sheet: 'memberships',
    locale,
    columns: IMPORT_COLUMNS.filter(column => column !== 'status'),
  });

export const exportMemberships = (
  { pool },
  response,
  { shopId, locale, includeClosed },
) => {
  const t = getTranslator(locale);
  const statuses = includeClosed
    ? [...FUNDED_STATUSES, 'closed']
    : FUNDED_STATUSES;
  return runExport(pool, client =>
    sendWorkbook(response, {
      sheet: 'memberships',
      locale,
      columns: [...IMPORT_COLUMNS, 'nextDueDate', 'maturityDate'],
      batches: queryMembershipBatches(client, { shopId, statuses }),
      formatRow: row => ({
        ...row,
        mobile: row.mobile && formatPhone(row.mobile),
        status: t(`terms.membershipStatus.${row.status}`),
      }),
    }),
  );
};

export const exportPayments = async (
  { pool },
  response,
  { locale, ...filter },
) => {
  const paymentCount = await countPayments(pool, filter);
  if (paymentCount > MAX_EXPORTED_PAYMENTS) {
    throw new ApiError(
      'EXPORT_TOO_LARGE',
      `paymentCount ${paymentCount} exceeds the limit of ${MAX_EXPORTED_PAYMENTS}`,
    );
  }
  const t = getTranslator(locale);
  await runExport(pool, client =>
    sendWorkbook(response, {
      sheet: 'payments',
      locale,
      columns: PAYMENT_COLUMNS,
      batches: queryPaymentBatches(client, filter),
      formatRow: row => ({
        ...row,
        mode: t(`terms.paymentMode.${row.mode}`),
        status: t(`terms.paymentStatus.${row.status}`),
      }),
    }),
  );
};
