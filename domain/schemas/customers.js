import { z } from 'zod';
import {
  addressSchema,
  idSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
} from './fields.js';

export const addCustomerSchema = z.object({
  shopId: idSchema,
  phone: phoneSchema,
  name: nameSchema,
  address: makeOptional(addressSchema),
});
