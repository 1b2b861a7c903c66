import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export const sortKeySchema = z.int().nonnegative();

const encodeCursor = cursor =>
  Buffer.from(JSON.stringify(cursor)).toString('base64url');

const decodeCursor = (text, context) => {
  try {
    return JSON.parse(Buffer.from(text, 'base64url').toString());
  } catch {
    context.addIssue({ code: 'custom', message: 'INVALID_VALUE' });
    return z.NEVER;
  }
};

/** Creates the schema of `limit` and `cursor`. cursorSchema validates the decoded cursor. */
export const createPageSchema = (cursorSchema = sortKeySchema) =>
  z.object({
    limit: z.coerce
      .number()
      .int()
      .min(1)
      .max(MAX_PAGE_SIZE)
      .default(DEFAULT_PAGE_SIZE),
    cursor: z.string().transform(decodeCursor).pipe(cursorSchema).optional(),
  });

/**
 * Builds a list response. The query must fetch limit + 1 rows, and select each
 * row's sort value (a JSON array if there are several) as `cursor`.
 */
export const buildPage = (rows, limit) => ({
  // JSON omits an undefined property. Removing it with a rest pattern is many times slower.
  items: rows.slice(0, limit).map(row => ({ ...row, cursor: undefined })),
  nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1].cursor) : null,
});
