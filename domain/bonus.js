import Big from 'big.js';
import { roundDecimal } from './money.js';

export const calculateBonus = (instalment, bonusPercent) =>
  roundDecimal(Big(instalment).times(bonusPercent).div(100), 0);

/**
 * Returns bonusPercent of the smallest verified instalment in membership.payments.
 * An opening balance counts as its average instalment.
 */
export const calculateMembershipBonus = membership => {
  const { payments, openingPaidTotal, openingInstalments, bonusPercent } =
    membership;
  const instalments = payments
    .filter(payment => payment.status === 'verified')
    .map(payment => payment.amount);
  if (openingInstalments > 0) {
    instalments.push(Big(openingPaidTotal).div(openingInstalments));
  }
  const bonuses = instalments.map(instalment =>
    calculateBonus(instalment, bonusPercent),
  );
  return bonuses.length > 0 ? Math.min(...bonuses) : 0;
};
