import { z } from 'zod';
import { LOCALES } from '../i18n.js';
import { createEnumSchema } from './fields.js';

export const billFileSchema = z.object({
  locale: createEnumSchema(LOCALES).optional(),
});
