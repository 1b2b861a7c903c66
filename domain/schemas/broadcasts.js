import {
  createLineSchema,
  createTextSchema,
  idSchema,
  makeOptional,
  shopScopeSchema,
} from './fields.js';

export const MAX_BROADCAST_TITLE_LENGTH = 80;
// Tamil takes 3 bytes a character, and push services accept 4 KB.
export const MAX_BROADCAST_BODY_LENGTH = 500;

/** Without schemeId, the audience is every customer of the shop. */
export const broadcastSchema = shopScopeSchema.extend({
  schemeId: makeOptional(idSchema),
  title: createLineSchema(MAX_BROADCAST_TITLE_LENGTH),
  body: createTextSchema(MAX_BROADCAST_BODY_LENGTH),
});
