import { projectScheme } from '../schemeProjection.js';

test('₹1,000 × 12 plus one instalment gives ₹13,000 at maturity', () => {
  expect(
    projectScheme({ instalment: 1000, months: 12, bonusPercent: 100 }),
  ).toEqual({
    paidTotal: 12000,
    bonusAmount: 1000,
    maturityValue: 13000,
  });
});

test('a scheme with a minimum is projected at that minimum', () => {
  expect(
    projectScheme({
      instalment: null,
      minInstalment: 500.1,
      months: 11,
      bonusPercent: 50,
    }),
  ).toEqual({
    paidTotal: 5501.1,
    bonusAmount: 250,
    maturityValue: 5751.1,
  });
});

test('a missing bonusPercent gives no bonus', () => {
  expect(projectScheme({ instalment: 1000, months: 11 }).bonusAmount).toBe(0);
});
