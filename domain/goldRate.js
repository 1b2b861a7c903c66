import Big from 'big.js';
import { addDays } from './dates.js';
import { roundDecimal, sumDecimals } from './money.js';

export const RATE_HISTORY_DAYS = 30;
const LARGE_CHANGE_RATIO = 0.05;

/** Returns the 24K rate, to the rupee, that has the same price per unit of pure gold. */
export const calculateRate24k = rate22k =>
  roundDecimal(Big(rate22k).times(24).div(22), 0);

const isLargeChange = (previousRate, rate) =>
  Big(rate)
    .minus(previousRate)
    .abs()
    .gt(Big(previousRate).times(LARGE_CHANGE_RATIO));

/** Returns { field, purity, previousRate, rate } for the first rate that moves by more than 5%. */
export const findLargeRateChange = (previousGoldRate, goldRate) =>
  [
    {
      field: 'rate22k',
      purity: '22K',
      previousRate: previousGoldRate.rate22k,
      rate: goldRate.rate22k,
    },
    {
      field: 'rate24k',
      purity: '24K',
      previousRate: previousGoldRate.rate24k,
      rate: goldRate.rate24k,
    },
  ].find(({ previousRate, rate }) => isLargeChange(previousRate, rate));

/**
 * Returns one entry for each of the last RATE_HISTORY_DAYS days since the first rate, newest
 * first like goldRates. A day without a rate repeats the previous one, with isSet false.
 */
export const listDailyRates = (goldRates, today) =>
  Array.from({ length: RATE_HISTORY_DAYS }, (_, daysAgo) =>
    addDays(today, -daysAgo),
  ).flatMap(date => {
    const goldRate = goldRates.find(rate => rate.date <= date);
    if (!goldRate) {
      return [];
    }
    const previousRate = goldRates.find(rate => rate.date < date) ?? goldRate;
    return {
      ...goldRate,
      date,
      isSet: goldRate.date === date,
      change22k: sumDecimals([goldRate.rate22k, -previousRate.rate22k]),
    };
  });
