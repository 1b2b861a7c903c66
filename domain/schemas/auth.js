import { z } from 'zod';
import { LOCALES } from '../i18n.js';
import {
  createEnumSchema,
  createTextSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
  stringSchema,
} from './fields.js';

export const OTP_LENGTH = 6;

export const sendOtpSchema = z.object({ phone: phoneSchema });

export const verifyOtpSchema = z.object({
  phone: phoneSchema,
  code: stringSchema
    .trim()
    .length(OTP_LENGTH, 'INVALID_OTP')
    .regex(/^\d+$/, 'INVALID_OTP'),
});

export const profileSchema = z.object({
  name: nameSchema,
  city: makeOptional(nameSchema),
});

export const updateUserSchema = profileSchema
  .extend({
    locale: createEnumSchema(LOCALES),
    pushToken: makeOptional(createTextSchema(512)),
  })
  .partial();
