import { calculateBonus } from './bonus.js';
import { multiplyAmount, sumDecimals } from './money.js';

/** Returns the totals at maturity if every payment is the scheme's instalment or minimum. */
export const projectScheme = ({
  instalment,
  minInstalment,
  months,
  bonusPercent,
}) => {
  const amount = instalment ?? minInstalment;
  const paidTotal = multiplyAmount(amount, months);
  const bonusAmount = calculateBonus(amount, bonusPercent ?? 0);
  return {
    paidTotal,
    bonusAmount,
    maturityValue: sumDecimals([paidTotal, bonusAmount]),
  };
};
