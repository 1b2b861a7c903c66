import { multiplyAmount } from '@ponthuli/domain/money.js';
import { deriveSchedule, getDefaultDueDay } from '@ponthuli/domain/schedule.js';
import {
  IMPORT_COLUMNS,
  REQUIRED_IMPORT_COLUMNS,
} from '@ponthuli/domain/sheets.js';
import { createMatchKey, isBlankCell } from './cellText.js';

const MAX_REPORTED_VALUE_LENGTH = 60;
const SPREADSHEET_ERROR = /^#(#+|N\/A|NAME\?|[A-Z/0]+!)$/;
// In these columns, a cell merged over two rows could be the value of each or their sum.
const ADDITIVE_COLUMNS = ['paidTotal', 'grams'];

/** Returns { value } (null for a blank cell) or { code }. */
const parseCell = (row, column, { columnMapping, cellSchemas }) => {
  const index = columnMapping[column];
  const text = row.cells[index];
  if (isBlankCell(text)) {
    return REQUIRED_IMPORT_COLUMNS.includes(column)
      ? { code: 'REQUIRED' }
      : { value: null };
  }
  if (SPREADSHEET_ERROR.test(text)) {
    return { code: 'FORMULA_ERROR' };
  }
  if (ADDITIVE_COLUMNS.includes(column) && row.mergedIndexes?.includes(index)) {
    return { code: 'CELL_MERGED' };
  }
  const { success, data, error } = cellSchemas[column].safeParse(text);
  return success ? { value: data } : { code: error.issues[0].message };
};

const getGramsErrorCode = ({ grams, paidTotal }, scheme) => {
  if (scheme.type !== 'goldWeight') {
    return grams > 0 ? 'GRAMS_NOT_APPLICABLE' : null;
  }
  if (grams === null) {
    return 'REQUIRED';
  }
  return paidTotal !== null && grams > paidTotal ? 'GRAMS_EXCEED_TOTAL' : null;
};

/** A value is undefined if its cell already has an error, which then adds no second one. */
const listSchemeErrors = (values, matchingSchemes) => {
  if (values.scheme === undefined) {
    return [];
  }
  if (matchingSchemes.length !== 1) {
    return [
      {
        column: 'scheme',
        code:
          matchingSchemes.length === 0
            ? 'SCHEME_NOT_FOUND'
            : 'SCHEME_AMBIGUOUS',
      },
    ];
  }
  const [scheme] = matchingSchemes;
  const errors = [];
  if (values.instalmentsPaid > scheme.months) {
    errors.push({
      column: 'instalmentsPaid',
      code: 'INVALID_INSTALMENT_COUNT',
    });
  }
  if (values.paidTotal === null && scheme.instalment === null) {
    errors.push({ column: 'paidTotal', code: 'REQUIRED' });
  }
  const gramsErrorCode = getGramsErrorCode(values, scheme);
  if (gramsErrorCode) {
    errors.push({ column: 'grams', code: gramsErrorCode });
  }
  return errors;
};

const buildPassbook = (rowNumber, values, scheme) => {
  const {
    passbookNumber,
    name,
    nomineeName,
    address,
    startDate,
    instalmentsPaid,
  } = values;
  const { type, months, instalment } = scheme;
  const dueDay = values.dueDay ?? getDefaultDueDay(startDate);
  const paidTotal =
    values.paidTotal ?? multiplyAmount(instalment, instalmentsPaid);
  return {
    rowNumber,
    passbookNumber,
    phone: values.mobile,
    name,
    address,
    holderName: values.holderName ?? name,
    nomineeName,
    schemeId: scheme.id,
    startDate,
    dueDay,
    instalmentsPaid,
    paidTotal,
    grams: values.grams ?? 0,
    ...deriveSchedule(
      {
        type,
        months,
        instalment,
        startDate,
        dueDay,
        instalmentsPaid,
        instalmentsPending: 0,
        paidTotal,
      },
      null,
    ),
  };
};

/** Returns { passbook, rowErrors }. passbook is null if there is an error. */
export const parseRow = (row, options) => {
  const values = {};
  const errors = [];
  for (const column of IMPORT_COLUMNS) {
    const { value, code } = parseCell(row, column, options);
    values[column] = value;
    if (code) {
      errors.push({ column, code });
    }
  }
  const matchingSchemes =
    options.schemesByKey.get(createMatchKey(values.scheme ?? '')) ?? [];
  errors.push(...listSchemeErrors(values, matchingSchemes));

  const { rowNumber, cells } = row;
  return {
    passbook:
      errors.length === 0
        ? buildPassbook(rowNumber, values, matchingSchemes[0])
        : null,
    rowErrors: errors.map(({ column, code }) => ({
      rowNumber,
      column,
      code,
      value: cells[options.columnMapping[column]]?.slice(
        0,
        MAX_REPORTED_VALUE_LENGTH,
      ),
    })),
  };
};
