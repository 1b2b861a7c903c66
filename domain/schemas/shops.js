import { z } from 'zod';
import {
  addressSchema,
  booleanSchema,
  imageUrlSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
  stringSchema,
} from './fields.js';

const compactCodeSchema = stringSchema.overwrite(text =>
  text.replace(/\s/g, '').toUpperCase(),
);

export const shopCodeSchema = compactCodeSchema.regex(
  /^[A-Z0-9]{6}$/,
  'INVALID_SHOP_CODE',
);

export const shopSchema = z.object({
  name: nameSchema,
  // The server also verifies the checksum, with a library too large for the app.
  gstin: makeOptional(
    compactCodeSchema.regex(/^[A-Z0-9]{15}$/, 'INVALID_GSTIN'),
  ),
  phone: makeOptional(phoneSchema),
  address: makeOptional(addressSchema),
  upiId: makeOptional(
    stringSchema
      .trim()
      .regex(/^[\w.-]{2,200}@[a-z][a-z0-9.]{1,50}$/i, 'INVALID_UPI_ID'),
  ),
  logoUrl: makeOptional(imageUrlSchema),
  onlinePayEnabled: booleanSchema.optional(),
});

export const updateShopSchema = shopSchema.partial();
