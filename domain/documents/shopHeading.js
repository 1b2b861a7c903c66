import { getInitials } from '../format.js';
import { formatShopPhone } from '../shopPhone.js';

export const joinParts = parts => parts.filter(Boolean).join(' · ');

/** Returns the shop's name and contact lines for the top of a document. */
export const buildShopHeading = ({ name, address, phone, gstin }, t) => ({
  name,
  initials: getInitials(name),
  lines: [
    joinParts([address, phone && formatShopPhone(phone)]),
    gstin && t('documents.gstin', { gstin }),
  ].filter(Boolean),
});
