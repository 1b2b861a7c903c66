import { Readable } from 'node:stream';
import JSZip from 'jszip';
import { assertWithinLimit, MAX_SHEET_ROWS } from './importLimits.js';

const MAX_EXPANDED_BYTES = 32 * 1024 * 1024;
const CELL_VALUE = /<\/(v|is)>/;
// A formula cell with no stored value. t="str" marks a result that is empty text.
const UNCALCULATED_FORMULA =
  /<c (?![^<>]*t="str")[^<>]*><f[^<]*(<\/f>)?(<v ?\/>|<v><\/v>)?<\/c>/;

const countFilledRows = xml =>
  xml.split('</row>').filter(row => CELL_VALUE.test(row)).length;

/**
 * Enforces the limits on the expanded archive, before exceljs builds an object for each
 * cell. Returns two properties that exceljs does not report reliably.
 */
export const inspectWorkbook = async bytes => {
  const archive = await JSZip.loadAsync(bytes);
  let expandedBytes = 0;
  let isDate1904 = false;
  let hasUncalculatedFormulas = false;

  for (const entry of archive.file(/./)) {
    const chunks = [];
    for await (const chunk of new Readable().wrap(entry.nodeStream())) {
      expandedBytes += chunk.length;
      assertWithinLimit('Expanded size', expandedBytes, MAX_EXPANDED_BYTES);
      chunks.push(chunk);
    }
    const xml = Buffer.concat(chunks).toString('latin1');
    if (entry.name.endsWith('xl/workbook.xml')) {
      isDate1904 = /date1904="(1|true)"/.test(xml);
    }
    if (entry.name.includes('xl/worksheets/')) {
      assertWithinLimit('Row count', countFilledRows(xml), MAX_SHEET_ROWS);
      hasUncalculatedFormulas ||= UNCALCULATED_FORMULA.test(xml);
    }
  }
  return { isDate1904, hasUncalculatedFormulas };
};
