// Entry point of the worker thread that sendWorkbook starts. It writes the workbook to its
// stdout. Each message is a batch of rows, which it acknowledges, or null after the last batch.
import { parentPort, workerData } from 'node:worker_threads';
import { getColumnLabel, getSheetTitle } from '@ponthuli/domain/sheets.js';
import ExcelJS from 'exceljs';

const DATE_FORMAT = 'dd-mmm-yyyy';
const RUPEE_FORMAT = '#,##0.00';
const TEXT_FORMAT = '@';
const NUMBER_FORMATS = {
  startDate: DATE_FORMAT,
  nextDueDate: DATE_FORMAT,
  maturityDate: DATE_FORMAT,
  paymentDate: DATE_FORMAT,
  paidTotal: RUPEE_FORMAT,
  amount: RUPEE_FORMAT,
  collectedAmount: RUPEE_FORMAT,
  rateAtPayment: RUPEE_FORMAT,
  grams: '0.000',
  instalmentsPaid: '0',
  dueDay: '0',
};
const COLUMN_WIDTH = 22;

/** exceljs writes a string as a text cell, never as a formula. */
const toCellValue = (value, column) =>
  value && NUMBER_FORMATS[column] === DATE_FORMAT ? new Date(value) : value;

const { sheet, locale, columns } = workerData;
const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
  stream: process.stdout,
  useStyles: true,
  useSharedStrings: true,
  // At a higher level, compression falls behind and the XML accumulates in memory.
  zip: { zlib: { level: 1 } },
});
const worksheet = workbook.addWorksheet(getSheetTitle(sheet, locale), {
  views: [{ state: 'frozen', ySplit: 1 }],
});
const styles = columns.map(column => ({
  numFmt: NUMBER_FORMATS[column] ?? TEXT_FORMAT,
}));
worksheet.columns = columns.map((column, index) => ({
  header: getColumnLabel(column, locale),
  width: COLUMN_WIDTH,
  style: styles[index],
}));
worksheet.getRow(1).font = { name: 'Calibri', size: 11, bold: true };

const writeRow = values => {
  const row = worksheet.addRow(
    columns.map(column => toCellValue(values[column], column)),
  );
  // exceljs caches styles by identity, so the cells of a column share one object.
  row.eachCell({ includeEmpty: true }, (cell, columnNumber) => {
    cell.style = styles[columnNumber - 1];
  });
  row.commit();
};

parentPort.on('message', async rows => {
  if (rows) {
    // Acknowledging first lets the main thread fetch the next batch meanwhile.
    parentPort.postMessage('received');
    rows.forEach(writeRow);
  } else {
    parentPort.close();
    await workbook.commit();
  }
});
