// The columns and limits of imported and exported spreadsheets.
import en from './locales/en/sheets.json' with { type: 'json' };
import ta from './locales/ta/sheets.json' with { type: 'json' };

const LABELS = { en, ta };

export const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 30000;

export const IMPORT_COLUMNS = [
  'passbookNumber',
  'name',
  'mobile',
  'scheme',
  'startDate',
  'instalmentsPaid',
  'paidTotal',
  'grams',
  'holderName',
  'nomineeName',
  'dueDay',
  'address',
  'status',
];

export const REQUIRED_IMPORT_COLUMNS = [
  'name',
  'mobile',
  'scheme',
  'startDate',
  'instalmentsPaid',
];

export const getColumnLabel = (column, locale) =>
  LABELS[locale].columns[column];

export const getSheetTitle = (sheet, locale) => LABELS[locale].titles[sheet];
