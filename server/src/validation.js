import { createValidationError } from './ApiError.js';

const MAX_REPORTED_ISSUES = 20;

/** Returns the parsed input, or throws VALIDATION_FAILED with a code per field. */
export const parseInput = (schema, input = {}) => {
  const result = schema.safeParse(input, { error: () => 'INVALID_VALUE' });
  if (result.success) {
    return result.data;
  }
  const fieldErrors = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fieldErrors[issue.path.join('.') || 'input'] ??= issue.message;
  }
  throw createValidationError(fieldErrors);
};
