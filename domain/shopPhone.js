import { formatPhone, normalizePhone } from './phone.js';

const SEPARATORS = /[\s()\-\u2010-\u2015]/g;
// The area code and the subscriber number always total 10 digits.
const LANDLINE_PATTERN = /^(?:\+91|91)?0?([1-8]\d{9})$/;

/** Returns the E.164 form of an Indian mobile or landline number, or null if it is invalid. */
export const normalizeShopPhone = text => {
  const match = text.replace(SEPARATORS, '').match(LANDLINE_PATTERN);
  return match ? `+91${match[1]}` : normalizePhone(text);
};

/** Also true for a landline whose area code starts with 6, 7 or 8: the ranges overlap. */
export const isMobilePhone = phone => normalizePhone(phone) !== null;

/** A landline gets the trunk prefix 0, without which it cannot be dialled. */
export const formatShopPhone = phone =>
  isMobilePhone(phone) ? formatPhone(phone) : `0${phone.slice(3)}`;
