// Zero-width spaces, direction marks and byte order marks arrive with pasted text.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// '007 and ="007" are the two spreadsheet notations that keep digits as text.
const TEXT_NOTATION = /^'([+\d].*)$|^="(.*)"$/;
const BLANK_PLACEHOLDER = /^([-–—.]*|n\/a|na|nil|null|none|இல்லை)$/i;

export const normalizeCellText = text =>
  text.replace(INVISIBLE_CHARACTERS, '').trim().replace(TEXT_NOTATION, '$1$2');

export const isBlankCell = (text = '') => BLANK_PLACEHOLDER.test(text);

/** Returns a key that is equal for texts that differ only in case and spacing. */
export const createMatchKey = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}]/gu, '');
