const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const WORD_SEPARATORS = /[ .,/()#-]/;
const PHONE_SEPARATORS = /[ ()\-\u2010-\u2015]/g;
// A mobile number can start with 91, so 91 is a prefix only before a separator or 9 digits.
const PHONE_PREFIX = /^\(?(\+91|0|91(?=[ )-]|\d{9}))/;
const MIN_PHONE_DIGITS = 3;

/** Must match split_search_words in 007_search.sql. */
const splitSearchWords = text =>
  text
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC')
    .replace(/[A-Z]/g, letter => letter.toLowerCase())
    .replace(/0*(\d+)/g, ' $1 ')
    .split(WORD_SEPARATORS)
    .filter(Boolean);

// The longest word is likely to have the smallest index range.
const listWordPrefixes = words => {
  const [longestWord] = words.toSorted(
    (first, second) => second.length - first.length,
  );
  return longestWord
    ? [`name: ${longestWord}`, `passbook: ${longestWord}`]
    : [];
};

const isPhoneFragment = text =>
  /^\d+$/.test(text) && text.length >= MIN_PHONE_DIGITS;

const listPhonePrefixes = search => {
  const text = search.replace(IGNORED_CHARACTERS, '');
  const lastDigits = text.replace(PHONE_SEPARATORS, '');
  const firstDigits = text
    .replace(PHONE_PREFIX, '')
    .replace(PHONE_SEPARATORS, '');
  const prefixes = [];
  if (isPhoneFragment(lastDigits)) {
    prefixes.push(`phoneEnd: ${[...lastDigits].reverse().join('')}`);
  }
  if (isPhoneFragment(firstDigits)) {
    prefixes.push(`phoneStart: ${firstDigits}`);
  }
  return prefixes;
};

const escapeLikePattern = text => text.replace(/[\\%_]/g, '\\$&');

/**
 * A row of search_terms matches search if its term starts with one of termPrefixes and,
 * unless it is a phone term, matches every LIKE pattern in wordPatterns.
 * Returns null if there is no search.
 */
export const parseSearch = search => {
  if (!search) {
    return null;
  }
  const words = splitSearchWords(search);
  return {
    termPrefixes: [...listWordPrefixes(words), ...listPhonePrefixes(search)],
    wordPatterns: words.map(word => `% ${escapeLikePattern(word)}%`),
  };
};
