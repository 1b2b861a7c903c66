import { countPayableInstalments } from '@ponthuli/domain/schedule.js';

export const canPayFromApp = (membership, shop) =>
  shop.paymentMethods.length > 0 && countPayableInstalments(membership) > 0;

export const PayNowButton = () => null;
