import { z } from 'zod';
import { normalizeShopPhone } from '../shopPhone.js';
import {
  addressSchema,
  booleanSchema,
  imageUrlSchema,
  makeOptional,
  nameSchema,
  stringSchema,
} from './fields.js';

const compactCodeSchema = stringSchema.overwrite(text =>
  text.replace(/\s/g, '').toUpperCase(),
);

const shopPhoneSchema = stringSchema
  .refine(text => normalizeShopPhone(text) !== null, 'INVALID_SHOP_PHONE')
  .transform(normalizeShopPhone);

export const shopCodeSchema = z.object({
  code: compactCodeSchema.regex(/^[A-Z0-9]{6}$/, 'INVALID_SHOP_CODE'),
});

export const shopSchema = z.object({
  name: nameSchema,
  // The server also verifies the checksum, with a library too large for the app.
  gstin: makeOptional(
    compactCodeSchema.regex(/^[A-Z0-9]{15}$/, 'INVALID_GSTIN'),
  ),
  phone: makeOptional(shopPhoneSchema),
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
