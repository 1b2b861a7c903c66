import { MAX_IMPORT_ROWS } from '@ponthuli/domain/sheets.js';
import { groupBy } from '../groupBy.js';
import { createCellSchemas } from './cellSchemas.js';
import { createMatchKey } from './cellText.js';
import { assertWithinLimit } from './importLimits.js';
import { mapColumns } from './mapColumns.js';
import { parseRow } from './parseRow.js';
import { readSheets } from './readSheets.js';
import {
  findHeaderRow,
  listPassbookRows,
  listRegisterSheets,
} from './sheetLayout.js';

const MAX_LISTED_COLUMNS = 100;
const SAMPLE_ROW_COUNT = 20;
const MAX_SAMPLE_LENGTH = 60;

/** Lists the columns that have a header or a value, for the user to map. */
const listFileColumns = ({ rows }, headerRow) => {
  const sampleRows = rows
    .filter(row => row.rowNumber > headerRow.rowNumber)
    .slice(0, SAMPLE_ROW_COUNT);
  return headerRow.cells
    .slice(0, MAX_LISTED_COLUMNS)
    .map((header, index) => {
      const sample =
        sampleRows.map(({ cells }) => cells[index]).find(Boolean) ?? '';
      return {
        index,
        header: header.slice(0, MAX_SAMPLE_LENGTH),
        sample: sample.slice(0, MAX_SAMPLE_LENGTH),
      };
    })
    .filter(({ header, sample }) => header || sample);
};

const createRowError = ({ rowNumber }, code, value) => ({
  rowNumber,
  column: null,
  code,
  value,
});

/** Returns the error that prevents reading any row, or null. */
const findFileError = ([sheet, secondSheet], headerRow) => {
  if (secondSheet) {
    return createRowError(
      secondSheet.rows[0],
      'MULTIPLE_SHEETS',
      `${sheet.name}, ${secondSheet.name}`,
    );
  }
  const malformedRow = sheet.rows.find(row => row.hasQuoteError);
  if (malformedRow) {
    return createRowError(malformedRow, 'QUOTE_UNCLOSED');
  }
  return headerRow ? null : createRowError({ rowNumber: 1 }, 'HEADER_MISSING');
};

/**
 * Parses a register file without database access. Returns { layout, passbooks, rowErrors },
 * where layout is { sheetName, fileColumns, columnMapping }, or null if there is no header.
 */
export const parseRegister = async ({
  bytes,
  requestedMapping,
  schemes,
  today,
}) => {
  const sheets = listRegisterSheets(await readSheets(bytes));
  const [sheet] = sheets;
  const headerRow = findHeaderRow(sheet);
  const fileError = findFileError(sheets, headerRow);
  if (fileError) {
    return { layout: null, passbooks: [], rowErrors: [fileError] };
  }

  const { columnMapping, rowErrors: columnErrors } = mapColumns(
    headerRow,
    requestedMapping,
  );
  const layout = {
    sheetName: sheet.name,
    fileColumns: listFileColumns(sheet, headerRow),
    columnMapping,
  };
  if (columnErrors.length > 0) {
    return { layout, passbooks: [], rowErrors: columnErrors };
  }

  const rows = listPassbookRows(sheet, headerRow, columnMapping);
  assertWithinLimit('Row count', rows.length, MAX_IMPORT_ROWS);
  if (rows.length === 0) {
    return {
      layout,
      passbooks: [],
      rowErrors: [createRowError(headerRow, 'NO_ROWS')],
    };
  }

  const options = {
    columnMapping,
    cellSchemas: createCellSchemas({ today, isDate1904: sheet.isDate1904 }),
    schemesByKey: groupBy(schemes, scheme => createMatchKey(scheme.name)),
  };
  // An unquoted delimiter, as in 5,000, moves the later values into the wrong columns.
  const hasExtraCells = row =>
    sheet.isDelimited && row.cells.length > headerRow.cells.length;
  const results = rows.map(row =>
    hasExtraCells(row)
      ? { passbook: null, rowErrors: [createRowError(row, 'EXTRA_CELLS')] }
      : parseRow(row, options),
  );
  return {
    layout,
    passbooks: results.map(result => result.passbook).filter(Boolean),
    rowErrors: results.flatMap(result => result.rowErrors),
  };
};
