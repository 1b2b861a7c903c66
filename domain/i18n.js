import { createInstance } from 'i18next';
import {
  formatDate,
  formatDateTime,
  formatDayMonth,
  formatGrams,
  formatTime,
} from './format.js';
import en from './locales/en/index.js';
import ta from './locales/ta/index.js';
import { formatDecimal, formatRupees } from './money.js';

export const LOCALES = ['en', 'ta'];

// A translation selects one by name: "Pay {{amount, rupees}} by {{dueDate, dayMonth}}".
const FORMATTERS = {
  rupees: formatRupees,
  grams: formatGrams,
  integer: value => formatDecimal(value),
  date: formatDate,
  dayMonth: formatDayMonth,
  time: formatTime,
  timestamp: formatDateTime,
};

/** Creates an i18next instance with the shared translations plus extraTranslations. */
export const createI18n = (extraTranslations = {}) => {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Output is plain text. Code that builds HTML escapes it.
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: { ...en, ...extraTranslations.en } },
      ta: { translation: { ...ta, ...extraTranslations.ta } },
    },
  });
  for (const [name, formatValue] of Object.entries(FORMATTERS)) {
    i18n.services.formatter.add(name, formatValue);
  }
  return i18n;
};

const sharedI18n = createI18n();

/** Returns a t function for the text that both the app and the server render. */
export const getTranslator = locale => (key, options) =>
  // getFixedT does the same, but copying its options takes longer than the translation.
  sharedI18n.t(key, { lng: locale, ...options });
