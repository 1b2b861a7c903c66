import { z } from 'zod';
import { amountSchema, idSchema, stringSchema } from './fields.js';

export const onlinePaymentSchema = z.object({
  membershipId: idSchema,
  amount: amountSchema,
});

export const upiPaymentSchema = onlinePaymentSchema.extend({
  reference: stringSchema
    .overwrite(text => text.replace(/\s/g, ''))
    .regex(/^\d{12}$/, 'INVALID_UPI_REFERENCE'),
});
