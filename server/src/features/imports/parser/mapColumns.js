import {
  IMPORT_COLUMNS,
  REQUIRED_IMPORT_COLUMNS,
} from '@ponthuli/domain/sheets.js';
import { createValidationError } from '../../../ApiError.js';
import { findColumnByHeader } from './headerNames.js';

/**
 * Returns { columnMapping, rowErrors }. A column that requestedMapping omits is detected
 * from headerRow, among the indexes that requestedMapping does not use.
 */
export const mapColumns = (
  { rowNumber, cells: headers },
  requestedMapping = {},
) => {
  const requestedIndexes = Object.values(requestedMapping);
  if (requestedIndexes.some(index => index >= headers.length)) {
    throw createValidationError({ columnMapping: 'INVALID_VALUE' });
  }
  const detectedColumns = headers.map(findColumnByHeader);

  const listCandidateIndexes = column =>
    column in requestedMapping
      ? [requestedMapping[column]]
      : [...headers.keys()].filter(
          index =>
            detectedColumns[index] === column &&
            !requestedIndexes.includes(index),
        );

  const columnMapping = {};
  const rowErrors = [];
  for (const column of IMPORT_COLUMNS) {
    const indexes = listCandidateIndexes(column);
    columnMapping[column] = indexes.length === 1 ? indexes[0] : null;
    if (indexes.length > 1) {
      rowErrors.push({ rowNumber, column, code: 'COLUMN_AMBIGUOUS' });
    } else if (
      columnMapping[column] === null &&
      REQUIRED_IMPORT_COLUMNS.includes(column)
    ) {
      rowErrors.push({ rowNumber, column, code: 'COLUMN_MISSING' });
    }
  }
  return { columnMapping, rowErrors };
};
