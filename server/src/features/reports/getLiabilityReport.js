import { addMonths, setDayOfMonth } from '@ponthuli/domain/dates.js';
import {
  multiplyAmount,
  roundDecimal,
  sumDecimals,
} from '@ponthuli/domain/money.js';
import { getShop } from '../shops/shopQueries.js';
import { sumFundedBalances } from './liabilityQueries.js';

// The rest of the current month, then the next three calendar months.
const MATURITY_MONTH_OFFSETS = [0, 1, 2, 3];

const sumBalances = balances => {
  const sumField = field => sumDecimals(balances.map(row => row[field]));
  return {
    membershipCount: sumField('membershipCount'),
    rupeesOwed: sumField('rupeesOwed'),
    gramsOwed: sumField('gramsOwed'),
    goldPaidTotal: sumField('goldPaidTotal'),
  };
};

const listSchemeTotals = balances => {
  const schemeNames = new Map(
    balances.map(row => [row.schemeId, row.schemeName]),
  );
  return [...schemeNames].map(([schemeId, schemeName]) => ({
    schemeId,
    schemeName,
    ...sumBalances(balances.filter(row => row.schemeId === schemeId)),
  }));
};

const listMaturities = (balances, today) =>
  MATURITY_MONTH_OFFSETS.map(offset => {
    const month = addMonths(setDayOfMonth(today, 1), offset);
    return {
      month,
      ...sumBalances(balances.filter(row => row.maturityMonth === month)),
    };
  });

export const getLiabilityReport = async ({ pool, clock }, shopId) => {
  const today = clock.getToday();
  const balances = await sumFundedBalances(pool, shopId, today);
  const { goldRate } = await getShop(pool, shopId, today);
  const totals = sumBalances(balances);
  return {
    ...totals,
    goldRate,
    goldValue:
      goldRate &&
      roundDecimal(multiplyAmount(goldRate.rate22k, totals.gramsOwed), 0),
    totalsByScheme: listSchemeTotals(balances),
    matured: sumBalances(balances.filter(row => row.maturityMonth === null)),
    maturities: listMaturities(balances, today),
  };
};
