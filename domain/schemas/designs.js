import { z } from 'zod';
import {
  createDecimalSchema,
  createEnumSchema,
  createLineSchema,
  createTextSchema,
  dateSchema,
  imageUrlSchema,
  makeOptional,
  nameSchema,
} from './fields.js';

export const MAX_DESIGN_IMAGES = 6;
export const DESIGN_KINDS = ['arrival', 'offer'];

export const designKindSchema = createEnumSchema(DESIGN_KINDS);

const validateOfferDates = ({ kind, validFrom, validTo }, context) => {
  const addIssue = (field, message) =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (kind !== 'offer') {
    return;
  }
  if (!validFrom) {
    addIssue('validFrom', 'REQUIRED');
  }
  if (!validTo) {
    addIssue('validTo', 'REQUIRED');
  } else if (validFrom && validTo < validFrom) {
    addIssue('validTo', 'INVALID_DATE_RANGE');
  }
};

const clearArrivalDates = design =>
  design.kind === 'arrival'
    ? { ...design, validFrom: null, validTo: null }
    : design;

const designFieldsSchema = z.object({
  kind: designKindSchema,
  title: nameSchema,
  imageUrls: z
    .array(imageUrlSchema)
    .max(MAX_DESIGN_IMAGES, 'TOO_MANY')
    .refine(urls => new Set(urls).size === urls.length, 'INVALID_VALUE'),
  weightG: makeOptional(
    createDecimalSchema({
      min: 0.001,
      max: 99999,
      decimalPlaces: 3,
      errorCode: 'INVALID_GRAMS',
    }),
  ),
  purity: makeOptional(createLineSchema(30)),
  priceNote: makeOptional(createTextSchema(300)),
  validFrom: makeOptional(dateSchema),
  validTo: makeOptional(dateSchema),
});

export const designSchema = designFieldsSchema
  .superRefine(validateOfferDates)
  .transform(clearArrivalDates);

export const updateDesignSchema = designFieldsSchema.partial();
