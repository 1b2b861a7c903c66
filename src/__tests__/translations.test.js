import { readdirSync, readFileSync } from 'node:fs';
import { ERROR_STATUSES } from '@ponthuli/domain/errorCodes.js';
import { i18n } from '../locales';

// Code imports this section as JSON instead of looking up its keys.
const IMPORTED_SECTION = /^units\./;
const KEY_TEMPLATE = /`([a-z]\w*\.[\w.]*\$\{[^`]+)`/g;
const VARIANT_SUFFIX = /(_[a-z][a-zA-Z]*)+$/;

const flattenEntries = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenEntries(value, `${prefix}${key}.`),
  );

const getTranslations = locale =>
  Object.fromEntries(
    flattenEntries(i18n.getResourceBundle(locale, 'translation')),
  );

const readSource = directory =>
  readdirSync(directory, { recursive: true })
    .filter(
      path => path.endsWith('.js') && !/__tests__|node_modules/.test(path),
    )
    .map(path => readFileSync(`${directory}/${path}`, 'utf8'))
    .join('\n');

const listMatches = (text, pattern) => [
  ...new Set(Array.from(text.matchAll(pattern), match => match[1])),
];

/** Returns a pattern with one capture group for each expression in template. */
const createTemplatePattern = template => {
  const fixedParts = template
    .split(/\$\{.+?\}/)
    .map(part => part.replaceAll('.', '\\.'));
  return new RegExp(`^${fixedParts.join('(.+)')}$`);
};

const english = getTranslations('en');
const tamil = getTranslations('ta');

test('English and Tamil have the same keys', () => {
  expect(Object.keys(tamil).sort()).toEqual(Object.keys(english).sort());
});

test('English and Tamil use the same placeholders', () => {
  const listPlaceholders = (text = '') =>
    listMatches(text, /{{(.+?)}}/g)
      .sort()
      .join();

  const mismatchedKeys = Object.keys(english).filter(
    key => listPlaceholders(english[key]) !== listPlaceholders(tamil[key]),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('no Tamil text is a copy of English words', () => {
  const hasWords = text => /[a-z]{3}/.test(text.replace(/{{.+?}}/g, ''));

  expect(
    Object.keys(english).filter(
      key => tamil[key] === english[key] && hasWords(english[key]),
    ),
  ).toEqual([]);
});

test('every key in the source has a translation', () => {
  const sections = Object.keys(
    i18n.getResourceBundle('en', 'translation'),
  ).join('|');
  const keys = listMatches(
    readSource('src') + readSource('domain'),
    new RegExp(`'((?:${sections})\\.[\\w.]+)'`, 'g'),
  );

  // An audit action, such as staff.revoked, has the form of a key.
  const isTranslated = key =>
    [key, `${key}_other`, `audit.actions.${key}`].some(
      candidate => candidate in english,
    );

  expect(keys.filter(key => !isTranslated(key))).toEqual([]);
});

// A template literal uses a key if its fixed parts match and each other part is a source word.
test('every translation is used in the source', () => {
  const source = ['src', 'domain', 'server/src'].map(readSource).join('\n');
  const words = new Set(source.match(/\w+/g));
  const templatePatterns = listMatches(source, KEY_TEMPLATE).map(
    createTemplatePattern,
  );
  const matchesTemplate = (key, pattern) =>
    key
      .match(pattern)
      ?.slice(1)
      .flatMap(part => part.split('.'))
      .every(word => words.has(word));
  const isUsed = key =>
    source.includes(`'${key}'`) ||
    templatePatterns.some(pattern => matchesTemplate(key, pattern));

  const keys = Object.keys(english)
    .filter(key => !IMPORTED_SECTION.test(key))
    .map(key => key.replace(VARIANT_SUFFIX, ''));

  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});

test('every API error code has a translation', () => {
  expect(
    Object.keys(ERROR_STATUSES).filter(code => !english[`errors.${code}`]),
  ).toEqual([]);
});

test('every validation code has a translation', () => {
  const codes = listMatches(
    readSource('domain/schemas'),
    /'([A-Z]+(?:_[A-Z0-9]+)+)'/g,
  );

  expect(codes.filter(code => !english[`validation.${code}`])).toEqual([]);
});
