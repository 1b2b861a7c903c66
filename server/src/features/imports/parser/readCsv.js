import Papa from 'papaparse';
import { ApiError } from '../../../ApiError.js';
import { normalizeCellText } from './cellText.js';
import { assertWithinLimit, MAX_SHEET_ROWS } from './importLimits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 20000;

const decodeUtf8 = bytes => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError(
      'IMPORT_NOT_UTF8',
      'file is not valid UTF-8; save it as "CSV UTF-8" or .xlsx',
    );
  }
};

// Papa's own guess expects rows of equal width, which title rows are not.
const selectDelimiter = text => {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const cellCounts = DELIMITERS.map(
    delimiter => Papa.parse(sample, { delimiter }).data.flat().length,
  );
  return DELIMITERS[cellCounts.indexOf(Math.max(...cellCounts))];
};

/** Returns a sheet with the filled rows, each { rowNumber, cells, hasQuoteError }. */
export const readCsv = bytes => {
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter: selectDelimiter(text),
    step: ({ data, errors }) => {
      rowNumber += 1;
      const cells = data.map(normalizeCellText);
      if (cells.some(Boolean)) {
        rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
        assertWithinLimit('Row count', rows.length, MAX_SHEET_ROWS);
      }
    },
  });
  return { name: null, isDelimited: true, rows };
};
