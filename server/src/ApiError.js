import { ERROR_STATUSES } from '@ponthuli/domain/errorCodes.js';

export class ApiError extends Error {
  /**
   * @param code A key of ERROR_STATUSES.
   * @param message Technical text for developers. Users see the translated code.
   * @param details Values that the translation interpolates.
   */
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }
}

/** fieldErrors maps a field name to a validation code. */
export const createValidationError = fieldErrors => {
  const summary = Object.entries(fieldErrors)
    .map(([field, code]) => `${field}: ${code}`)
    .join(', ');
  return new ApiError('VALIDATION_FAILED', `Invalid input (${summary})`, {
    fieldErrors,
  });
};

/** Returns row, or throws NOT_FOUND if it is null. */
export const requireRow = (row, description) => {
  if (!row) {
    throw new ApiError('NOT_FOUND', `${description} does not exist`);
  }
  return row;
};
