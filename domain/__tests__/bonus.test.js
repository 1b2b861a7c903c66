import { calculateMembershipBonus } from '../bonus.js';

const buildMembership = (amounts, fields) => ({
  bonusPercent: 100,
  openingPaidTotal: 0,
  openingInstalments: 0,
  payments: amounts.map(amount => ({ amount, status: 'verified' })),
  ...fields,
});

test('a large final payment does not raise the bonus', () => {
  expect(
    calculateMembershipBonus(buildMembership([...Array(10).fill(500), 190000])),
  ).toBe(500);
});

test('an opening balance counts as its average instalment', () => {
  const membership = buildMembership([2000], {
    openingPaidTotal: 2000,
    openingInstalments: 3,
  });

  expect(calculateMembershipBonus(membership)).toBe(667);
});

test('a reversed payment does not count', () => {
  const membership = buildMembership([2000]);
  membership.payments.push({ amount: 500, status: 'reversed' });

  expect(calculateMembershipBonus(membership)).toBe(2000);
});

test('the bonus is 0 before the first payment', () => {
  expect(calculateMembershipBonus(buildMembership([]))).toBe(0);
});
