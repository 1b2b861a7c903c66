import { z } from 'zod';
import { amountSchema, dateSchema, idSchema } from './fields.js';

export const goldRateSchema = z
  .object({
    shopId: idSchema,
    rate22k: amountSchema,
    rate24k: amountSchema,
    date: dateSchema.optional(),
  })
  .refine(({ rate22k, rate24k }) => rate24k > rate22k, {
    path: ['rate24k'],
    error: 'RATE_24K_TOO_LOW',
  });

export const goldRateFilterSchema = z.object({
  shopId: idSchema,
  endDate: dateSchema.optional(),
});
