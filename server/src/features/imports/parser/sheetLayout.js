// Separates the header and the passbook rows from the titles, totals and notes around them.
import { parseDateText } from '@ponthuli/domain/dateText.js';
import { normalizePhone } from '@ponthuli/domain/phone.js';
import { REQUIRED_IMPORT_COLUMNS } from '@ponthuli/domain/sheets.js';
import { isBlankCell } from './cellText.js';
import { findColumnByHeader } from './headerNames.js';

const MAX_TITLE_ROWS = 50;
const MIN_HEADER_CELLS = 3;
const TOTAL_LABEL = /\b(sub)?totals?\b|மொத்த/i;
const EMBEDDED_PHONE = /\d{5}[\s-]?\d{5}/;

const countFilledCells = ({ cells }) => cells.filter(Boolean).length;

const countKnownHeaders = ({ cells }) =>
  cells.filter(findColumnByHeader).length;

const hasPhone = ({ cells }) => cells.some(normalizePhone);

const resemblesPassbook = row =>
  countFilledCells(row) >= REQUIRED_IMPORT_COLUMNS.length && hasPhone(row);

/** Returns the row above the first passbook that names the most columns, or undefined. */
export const findHeaderRow = ({ rows }) => {
  const topRows = rows.slice(0, MAX_TITLE_ROWS);
  const firstPassbookIndex = topRows.findIndex(resemblesPassbook);
  const [headerRow] = (
    firstPassbookIndex === -1 ? topRows : topRows.slice(0, firstPassbookIndex)
  )
    .filter(row => countFilledCells(row) >= MIN_HEADER_CELLS)
    .sort(
      (first, second) =>
        countKnownHeaders(second) - countKnownHeaders(first) ||
        countFilledCells(second) - countFilledCells(first),
    );
  return headerRow;
};

/** Returns the sheets that contain passbooks or, if none does, the one with the most rows. */
export const listRegisterSheets = sheets => {
  const registerSheets = sheets.filter(({ rows }) =>
    rows.some(resemblesPassbook),
  );
  const [longestSheet] = sheets.toSorted(
    (first, second) => second.rows.length - first.rows.length,
  );
  return registerSheets.length > 0 ? registerSheets : [longestSheet];
};

/** A customer named "Total" has a mobile number or a start date, and a total has neither. */
const isTotalRow = ({ cells }, columnMapping) =>
  cells.some(text => TOTAL_LABEL.test(text)) &&
  !normalizePhone(cells[columnMapping.mobile] ?? '') &&
  !parseDateText(cells[columnMapping.startDate] ?? '');

/** A name on its own is an incomplete passbook, and so is a line with another delimiter. */
const isNoteRow = (row, { name, mobile }) =>
  countFilledCells(row) === 1 &&
  row.cells[0] !== '' &&
  name !== 0 &&
  mobile !== 0 &&
  !EMBEDDED_PHONE.test(row.cells[0]);

const isEmptyRow = ({ cells }, columnMapping) =>
  Object.values(columnMapping).every(index => isBlankCell(cells[index])) &&
  !cells.some(text => EMBEDDED_PHONE.test(text));

const isRepeatedHeader = ({ cells }, headerRow) =>
  headerRow.cells.every((header, index) => header === (cells[index] ?? ''));

export const listPassbookRows = ({ rows }, headerRow, columnMapping) =>
  rows.filter(
    row =>
      row.rowNumber > headerRow.rowNumber &&
      !isEmptyRow(row, columnMapping) &&
      !isRepeatedHeader(row, headerRow) &&
      !isTotalRow(row, columnMapping) &&
      !isNoteRow(row, columnMapping),
  );
