const SEPARATORS = /[\s()\-\u2010-\u2015]/g;
// Contacts apps wrap a copied number in invisible direction marks.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const MOBILE_PATTERN = /^(?:\+91|91|0)?([6-9]\d{9})$/;

/** Returns the E.164 form of an Indian mobile number, or null if it is invalid. */
export const normalizePhone = text => {
  const match = text
    .replace(SEPARATORS, '')
    .replace(DIRECTION_MARKS, '')
    .match(MOBILE_PATTERN);
  return match ? `+91${match[1]}` : null;
};

/** Formats "+919000000001" as "90000 00001". */
export const formatPhone = phone => `${phone.slice(3, 8)} ${phone.slice(8)}`;
