import { PAYMENT, SCHEME, SHOP } from './entities.js';

export const REPORT = {
  date: '2027-01-08',
  collectedTotal: 124000,
  pendingTotal: 9000,
  reversedTotal: 2000,
  collectedCount: 38,
  pendingCount: 4,
  reversedCount: 1,
  totalsByMode: [
    { mode: 'cash', total: 93000, paymentCount: 29 },
    { mode: 'upiManual', total: 31000, paymentCount: 9 },
  ],
  totalsByScheme: [
    {
      schemeId: SCHEME.id,
      schemeName: SCHEME.name,
      total: 124000,
      paymentCount: 38,
    },
  ],
  totalsByCollector: [
    {
      recordedBy: PAYMENT.recordedBy,
      recordedByName: 'Selvam',
      total: 93000,
      paymentCount: 29,
    },
    { recordedBy: null, recordedByName: null, total: 31000, paymentCount: 9 },
  ],
  dailyTotals: [90000, 0, 70000, 135000, 82000, 64000, 124000].map(
    (total, index) => ({ date: `2027-01-0${index + 2}`, total }),
  ),
};

const OWED_TOTALS = {
  membershipCount: 12,
  rupeesOwed: 141500,
  gramsOwed: 10.079,
  goldPaidTotal: 115000,
};

const ZERO_TOTALS = {
  membershipCount: 0,
  rupeesOwed: 0,
  gramsOwed: 0,
  goldPaidTotal: 0,
};

export const LIABILITY = {
  ...OWED_TOTALS,
  goldRate: SHOP.goldRate,
  goldValue: 120948,
  totalsByScheme: [
    { schemeId: SCHEME.id, schemeName: SCHEME.name, ...OWED_TOTALS },
  ],
  matured: ZERO_TOTALS,
  maturities: [
    { month: '2027-01-01', ...ZERO_TOTALS },
    { month: '2027-02-01', ...ZERO_TOTALS },
    { month: '2027-03-01', ...ZERO_TOTALS },
    { month: '2027-04-01', ...OWED_TOTALS },
  ],
};

export default {
  'GET /reports': REPORT,
  'GET /reports/liability': LIABILITY,
};
