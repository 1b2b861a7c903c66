import { z } from 'zod';
import { stringSchema } from './fields.js';

export const deletionRequestSchema = z.object({
  confirmation: stringSchema
    .trim()
    .refine(text => text === 'DELETE', 'CONFIRMATION_MISMATCH'),
});
