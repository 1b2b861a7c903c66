import { z } from 'zod';
import {
  addressSchema,
  idSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
  searchSchema,
} from './fields.js';

export const addCustomerSchema = z.object({
  shopId: idSchema,
  phone: phoneSchema,
  name: nameSchema,
  address: makeOptional(addressSchema),
});

export const editCustomerSchema = addCustomerSchema
  .omit({ phone: true })
  .partial({ name: true });

export const customerFilterSchema = z.object({
  shopId: idSchema,
  search: searchSchema,
});
