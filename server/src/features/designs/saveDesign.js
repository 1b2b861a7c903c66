import { designSchema } from '@ponthuli/domain/schemas/designs.js';
import { createValidationError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { parseInput } from '../../validation.js';
import { lockImages } from '../images/imageQueries.js';
import { createReader } from './browseDesigns.js';
import {
  getDesign,
  insertDesign,
  lockDesign,
  replaceDesignImages,
  updateDesign,
} from './designQueries.js';

const saveImages = async (client, designId, imageUrls) => {
  const images = await lockImages(client, imageUrls);
  if (images.length < imageUrls.length) {
    throw createValidationError({ imageUrls: 'INVALID_VALUE' });
  }
  await replaceDesignImages(
    client,
    designId,
    images.map(image => image.id),
  );
};

export const createDesign = (context, actor, design) =>
  runInTransaction(context.pool, async client => {
    const { id } = await insertDesign(client, actor.shopId, design);
    await saveImages(client, id, design.imageUrls);
    return getDesign(client, createReader(context, actor.userId), id);
  });

export const editDesign = (context, actor, designId, changes) =>
  runInTransaction(context.pool, async client => {
    const reader = createReader(context, actor.userId);
    await lockDesign(client, designId);
    const design = await getDesign(client, reader, designId);
    const editedDesign = parseInput(designSchema, { ...design, ...changes });
    await updateDesign(client, designId, editedDesign);
    await saveImages(client, designId, editedDesign.imageUrls);
    return getDesign(client, reader, designId);
  });
