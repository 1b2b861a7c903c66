import { z } from 'zod';
import { LOCALES } from '../i18n.js';
import { IMPORT_COLUMNS } from '../sheets.js';
import {
  createEnumSchema,
  dateSchema,
  shopScopeSchema,
  stringSchema,
} from './fields.js';

const parseJson = (text, context) => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'INVALID_VALUE' });
    return z.NEVER;
  }
};

const hasUniqueIndexes = columnMapping => {
  const indexes = Object.values(columnMapping).filter(index => index !== null);
  return new Set(indexes).size === indexes.length;
};

/** Maps an import column to its zero-based index in the file, or to null if it is absent. */
const columnMappingSchema = z
  .partialRecord(z.enum(IMPORT_COLUMNS), z.int().nonnegative().nullable())
  .refine(hasUniqueIndexes, 'INVALID_VALUE');

/** Parses multipart fields, which are all text. */
export const importSchema = shopScopeSchema.extend({
  dryRun: z.stringbool(),
  columnMapping: stringSchema
    .transform(parseJson)
    .pipe(columnMappingSchema)
    .optional(),
});

export const workbookSchema = shopScopeSchema.extend({
  locale: createEnumSchema(LOCALES).default('en'),
});

export const membershipExportSchema = workbookSchema.extend({
  includeClosed: z.boolean().or(z.stringbool()).default(false),
});

export const paymentExportSchema = workbookSchema
  .extend({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'INVALID_DATE_RANGE',
  });
