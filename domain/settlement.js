import { calculateMembershipBonus } from './bonus.js';
import { isMatured } from './schedule.js';

export const SETTLEMENT_TYPES = ['redemption', 'refund'];

/** The bonus applies only to a redemption of a completed membership on or after maturityDate. */
export const calculateSettlementBonus = (membership, settlementType, today) =>
  isMatured(membership, today) && settlementType === 'redemption'
    ? calculateMembershipBonus(membership)
    : 0;
