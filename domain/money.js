import Big from 'big.js';

export const MIN_AMOUNT = 1;
export const MAX_AMOUNT = 10000000;
export const CASH_LIMIT = 200000;

const CURRENCY_AFFIXES = /^(₹|rs\.?|inr|ரூ\.?)|\/-$/gi;
// Commas must form Indian or international groups, so "12,50" is rejected.
const DECIMAL_PATTERN = /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d*)?$|^\.\d+$/;

/** Parses text such as "Rs. 1,00,000/-". Returns NaN for any other format. */
export const parseDecimal = text => {
  const digits = text.trim().replace(CURRENCY_AFFIXES, '').trim();
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(/,/g, '')) : NaN;
};

export const roundDecimal = (value, decimalPlaces) =>
  Number(Big(value).round(decimalPlaces, Big.roundHalfUp));

export const sumDecimals = values =>
  values.reduce((total, value) => total.plus(value), Big(0)).toNumber();

export const multiplyAmount = (amount, factor) =>
  roundDecimal(Big(amount).times(factor), 2);

export const calculateGrams = (amount, rate22k) =>
  roundDecimal(Big(amount).div(rate22k), 3);

/** Formats value with Indian digit grouping and exactly decimalPlaces decimals. */
export const formatDecimal = (value, decimalPlaces = 0) =>
  Big(value)
    .toFixed(decimalPlaces)
    .replace(/\d+/, digits => digits.replace(/\B(?=(\d{2})*\d{3}$)/g, ','));

const formatAmount = amount =>
  formatDecimal(amount, Number.isInteger(amount) ? 0 : 2);

export const formatRupees = amount => `₹${formatAmount(amount)}`;
