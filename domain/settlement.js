import { calculateMembershipBonus } from './bonus.js';

export const SETTLEMENT_TYPES = ['redemption', 'refund'];

/** The bonus applies only to a redemption of a completed membership on or after maturityDate. */
export const calculateSettlementBonus = (membership, settlementType, today) => {
  const isMatured =
    membership.status === 'completed' && membership.maturityDate <= today;
  return isMatured && settlementType === 'redemption'
    ? calculateMembershipBonus(membership)
    : 0;
};
