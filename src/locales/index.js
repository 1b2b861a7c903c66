import { createI18n } from '@ponthuli/domain/i18n.js';
import en from './en';
import ta from './ta';

export const i18n = createI18n({ en, ta });
