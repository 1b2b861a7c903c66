import { encodeImage } from './encodeImage.js';
import { deleteExcessUploads, insertImage } from './imageQueries.js';

const MAX_UNUSED_UPLOADS = 30;

/**
 * Any signed-in user may upload, because a logo is uploaded before its shop exists.
 * MAX_UNUSED_UPLOADS bounds the storage that one user's unsaved uploads take.
 */
export const uploadImage = async ({ pool, clock }, userId, buffer) => {
  const { fullSize, thumbnail } = await encodeImage(buffer);
  const now = clock.getNow();
  const image = await insertImage(pool, {
    fullSize,
    thumbnail,
    uploadedBy: userId,
    createdAt: now,
  });
  await deleteExcessUploads(pool, {
    userId,
    keptCount: MAX_UNUSED_UPLOADS,
    now,
  });
  return image;
};
