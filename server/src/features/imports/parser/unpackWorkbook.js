import { Readable } from 'node:stream';
import JSZip from 'jszip';
import { assertWithinLimit, MAX_SHEET_ROWS } from './importLimits.js';

const MAX_EXPANDED_BYTES = 32 * 1024 * 1024;
const MAX_CELL_COUNT = 500000;
// exceljs throws on the charts, comments and tables of some programs, so it gets only these parts.
const CELL_PARTS =
  /xl\/(workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml$|workbook\.xml\.rels$/;
const CELL_VALUE = /<\/(v|is)>/;
// A formula cell with no stored value. t="str" marks a result that is empty text.
const UNCALCULATED_FORMULA =
  /<c (?![^<>]*t="str")[^<>]*><f[^<]*(<\/f>)?(<v ?\/>|<v><\/v>)?<\/c>/;

const countFilledRows = xml =>
  xml.split('</row>').filter(row => CELL_VALUE.test(row)).length;

/**
 * Enforces the limits on the expanded archive, before exceljs builds an object for each
 * cell. Returns an uncompressed workbook of CELL_PARTS, and two properties that exceljs does
 * not report reliably.
 */
export const unpackWorkbook = async bytes => {
  const archive = await JSZip.loadAsync(bytes);
  const cellArchive = new JSZip();
  let expandedBytes = 0;
  let cellCount = 0;
  let isDate1904 = false;
  let hasUncalculatedFormulas = false;

  for (const entry of archive.file(CELL_PARTS)) {
    const chunks = [];
    for await (const chunk of new Readable().wrap(entry.nodeStream())) {
      expandedBytes += chunk.length;
      assertWithinLimit('Expanded size', expandedBytes, MAX_EXPANDED_BYTES);
      chunks.push(chunk);
    }
    const content = Buffer.concat(chunks);
    cellArchive.file(entry.name, content);
    const xml = content.toString('latin1');
    if (entry.name.endsWith('xl/workbook.xml')) {
      isDate1904 = /date1904="(1|true)"/.test(xml);
    }
    if (entry.name.includes('xl/worksheets/')) {
      assertWithinLimit('Row count', countFilledRows(xml), MAX_SHEET_ROWS);
      cellCount += xml.match(/<c[ >]/g)?.length ?? 0;
      assertWithinLimit('Cell count', cellCount, MAX_CELL_COUNT);
      hasUncalculatedFormulas ||= UNCALCULATED_FORMULA.test(xml);
    }
  }
  return {
    workbookBytes: await cellArchive.generateAsync({ type: 'nodebuffer' }),
    properties: { isDate1904, hasUncalculatedFormulas },
  };
};
