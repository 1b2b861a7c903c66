import { roundDecimal } from '@ponthuli/domain/money.js';
import ExcelJS from 'exceljs';
import { ApiError } from '../../../ApiError.js';
import { normalizeCellText } from './cellText.js';
import { unpackWorkbook } from './unpackWorkbook.js';
import { convertDateToSerial, convertSerialToDate } from './serialDates.js';

// exceljs expands a validation of a whole column into one object per cell. The last four nodes
// refer to parts that unpackWorkbook omits.
const IGNORED_NODES = [
  'dataValidations',
  'conditionalFormatting',
  'drawing',
  'hyperlinks',
  'picture',
  'tableParts',
];
const EXCEL_SIGNIFICANT_DIGITS = 15;
const GRAM_DECIMAL_PLACES = 3;

const formatNumber = (number, numberFormat) => {
  const text = String(Number(number.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
  // The format "0000" displays 7 as 0007.
  return /^0+$/.test(numberFormat)
    ? text.padStart(numberFormat.length, '0')
    : text;
};

const formatValue = (value, cell, properties) => {
  if (value instanceof Date) {
    // exceljs misses date1904="true", and takes the "s" of a format like \R\s#,##0 for seconds.
    const serial = convertDateToSerial(
      value,
      cell.workbook.properties.date1904,
    );
    return /#|0\.0/.test(cell.numFmt)
      ? String(roundDecimal(serial, GRAM_DECIMAL_PLACES))
      : convertSerialToDate(serial, properties.isDate1904);
  }
  if (typeof value === 'number') {
    return formatNumber(value, cell.numFmt);
  }
  if (value?.richText) {
    return value.richText.map(run => run.text).join('');
  }
  return String(value?.error ?? value ?? '');
};

const getCellValue = (cell, { hasUncalculatedFormulas }) => {
  if (cell.type !== ExcelJS.ValueType.Formula) {
    return cell.value;
  }
  if (cell.result === undefined && hasUncalculatedFormulas) {
    return { error: '#VALUE!' };
  }
  // A quotient such as amount / rate has more decimals than the sheet displays.
  return Number.isFinite(cell.result)
    ? roundDecimal(cell.result, GRAM_DECIMAL_PLACES)
    : cell.result;
};

/** A merged range has its value in its first column, on each of its rows. */
const readRow = (row, properties) => {
  const cells = Array(row.cellCount).fill('');
  const mergedIndexes = [];
  row.eachCell(({ master }, columnNumber) => {
    if (master.col !== columnNumber) {
      return;
    }
    const value = getCellValue(master, properties);
    cells[columnNumber - 1] = normalizeCellText(
      formatValue(value, master, properties),
    );
    if (master.row !== row.number) {
      mergedIndexes.push(columnNumber - 1);
    }
  });
  return { rowNumber: row.number, cells, mergedIndexes };
};

const readWorksheet = (worksheet, properties) => {
  const rows = [];
  worksheet.eachRow(row => rows.push(readRow(row, properties)));
  return {
    name: worksheet.name,
    isDate1904: properties.isDate1904,
    rows: rows.filter(({ cells }) => cells.some(Boolean)),
  };
};

/** Returns the visible sheets with their filled rows, each { rowNumber, cells, mergedIndexes }. */
export const readWorkbook = async bytes => {
  try {
    const { workbookBytes, properties } = await unpackWorkbook(bytes);
    // The streaming reader of exceljs corrupts a multi-byte character that spans two chunks.
    const workbook = await new ExcelJS.Workbook().xlsx.load(workbookBytes, {
      ignoreNodes: IGNORED_NODES,
    });
    return workbook.worksheets
      .filter(({ state }) => state !== 'hidden' && state !== 'veryHidden')
      .map(worksheet => readWorksheet(worksheet, properties));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(
          'IMPORT_FILE_UNREADABLE',
          `file is not a readable .xlsx workbook: ${error.message}`,
        );
  }
};
