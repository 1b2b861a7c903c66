import fc from 'fast-check';
import {
  calculateGrams,
  formatRupees,
  parseDecimal,
  sumDecimals,
} from '../money.js';

test.each([
  ['25,000', 25000],
  ['1,00,000', 100000],
  ['100,000', 100000],
  [' ₹ 1,250.50 ', 1250.5],
  ['Rs. 5,000/-', 5000],
  ['500.', 500],
  ['.5', 0.5],
])('parseDecimal reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '12,50', '1.000,50', '1e3', '-5', '5 000', 'ten'])(
  'parseDecimal rejects %j',
  text => {
    expect(parseDecimal(text)).toBeNaN();
  },
);

test.each([
  [0, '₹0'],
  [999, '₹999'],
  [1000, '₹1,000'],
  [100000, '₹1,00,000'],
  [10000000, '₹1,00,00,000'],
  [1234.5, '₹1,234.50'],
])('formatRupees formats %d as %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

test('parseDecimal reads back every formatted amount', () => {
  const amounts = fc.integer({ min: 100, max: 1e9 }).map(paise => paise / 100);

  fc.assert(
    fc.property(amounts, amount => {
      expect(parseDecimal(formatRupees(amount))).toBe(amount);
    }),
    { seed: 1 },
  );
});

test.each([
  [5000, 4000, 1.25],
  [1050, 12000, 0.088],
  [5000, 12640, 0.396],
])('₹%d at ₹%d per gram buys %d g', (amount, rate22k, expectedGrams) => {
  expect(calculateGrams(amount, rate22k)).toBe(expectedGrams);
});

test('sumDecimals has no floating-point error', () => {
  expect(sumDecimals([0.1, 0.2])).toBe(0.3);
});
