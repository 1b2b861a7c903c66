import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError, createValidationError } from '../ApiError.js';

const FIELD_LIMITS = {
  fields: 10,
  fieldSize: 100 * 1024,
  fieldNestingDepth: 1,
  fieldArrayIndexLimit: 100,
};

/**
 * Creates middleware for a multipart body with one file in the field `file`. It sets
 * request.file, { buffer, originalname }, and puts the text fields in request.body.
 */
export const createUploadParser = ({ maxBytes, tooLargeCode }) => {
  const parseMultipart = promisify(
    multer({
      defParamCharset: 'utf8',
      limits: { ...FIELD_LIMITS, files: 1, fileSize: maxBytes },
    }).single('file'),
  );

  return async (request, response, next) => {
    try {
      await parseMultipart(request, response);
    } catch (error) {
      // Memory storage cannot fail, so the request caused every other error too.
      throw error.code === 'LIMIT_FILE_SIZE'
        ? new ApiError(tooLargeCode, `file exceeds ${maxBytes} bytes`)
        : new ApiError(
            'MALFORMED_REQUEST',
            `Invalid multipart body: ${error.message}`,
          );
    }
    if (!request.file) {
      throw createValidationError({ file: 'REQUIRED' });
    }
    next();
  };
};
