import { MAX_IMPORT_ROWS } from '@ponthuli/domain/sheets.js';
import { ApiError } from '../../../ApiError.js';

/** The most filled rows to read. It leaves room for titles, repeated headers and totals. */
export const MAX_SHEET_ROWS = MAX_IMPORT_ROWS + 2000;

export const assertWithinLimit = (quantityName, quantity, limit) => {
  if (quantity > limit) {
    throw new ApiError(
      'IMPORT_TOO_LARGE',
      `${quantityName} exceeds the limit of ${limit}`,
    );
  }
};
