import {
  calculateRate24k,
  findLargeRateChange,
  listDailyRates,
} from '../goldRate.js';

const createRate = (date, rate22k) => ({ date, rate22k, rate24k: 13091 });

test.each([
  [6800, 7418],
  [12680, 13833],
])('a 22K rate of %d gives a 24K rate of %d', (rate22k, expectedRate) => {
  expect(calculateRate24k(rate22k)).toBe(expectedRate);
});

test.each([
  [{ rate22k: 12600 }, undefined],
  [{ rate22k: 12600.01 }, '22K'],
  [{ rate22k: 11400 }, undefined],
  [{ rate22k: 11399.99 }, '22K'],
  [{ rate24k: 130910 }, '24K'],
])('from 12,000, the large change in %o is %s', (changes, expectedPurity) => {
  const previousRate = createRate('2027-01-07', 12000);

  const change = findLargeRateChange(previousRate, {
    ...previousRate,
    ...changes,
  });

  expect(change?.purity).toBe(expectedPurity);
});

describe('listDailyRates', () => {
  const goldRates = [
    createRate('2027-01-08', 12000.3),
    createRate('2027-01-06', 12000.1),
  ];

  test('a day without a rate repeats the previous one', () => {
    expect(listDailyRates(goldRates, '2027-01-08')).toMatchObject([
      { date: '2027-01-08', rate22k: 12000.3, isSet: true },
      { date: '2027-01-07', rate22k: 12000.1, isSet: false },
      { date: '2027-01-06', rate22k: 12000.1, isSet: true },
    ]);
  });

  test('the change from the previous rate is exact', () => {
    expect(listDailyRates(goldRates, '2027-01-08')[0].change22k).toBe(0.2);
  });

  test('the list covers at most 30 days', () => {
    expect(listDailyRates(goldRates, '2027-03-30').at(-1).date).toBe(
      '2027-03-01',
    );
  });
});
