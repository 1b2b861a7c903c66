import { ApiError } from '../../../ApiError.js';
import { readCsv } from './readCsv.js';

// ZIP (.xlsx), and Compound File (.xls, or an .xlsx with a password).
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

/** Returns the sheets of a workbook or CSV file. Every cell is trimmed text. */
export const readSheets = async bytes => {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (!WORKBOOK_SIGNATURES.includes(signature)) {
    return [readCsv(bytes)];
  }
  // Loading exceljs takes longer than parsing a typical CSV file.
  const { readWorkbook } = await import('./readWorkbook.js');
  const sheets = await readWorkbook(bytes);
  if (sheets.length === 0) {
    throw new ApiError(
      'IMPORT_FILE_UNREADABLE',
      'file has no visible worksheet',
    );
  }
  return sheets;
};
