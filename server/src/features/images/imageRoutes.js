import { createUploadParser } from '../../middleware/parseUpload.js';
import { getImageContent } from './imageQueries.js';
import { uploadImage } from './uploadImage.js';

const IMAGE_HEADERS = {
  'Content-Type': 'image/jpeg',
  'Cache-Control': 'public, max-age=31536000, immutable',
  // helmet's default, same-origin, stops a page on another origin from showing the image.
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

const parseImageUpload = createUploadParser({
  maxBytes: 10 * 1024 * 1024,
  tooLargeCode: 'IMAGE_TOO_LARGE',
});

export const registerImageRoutes = ({ router, publicRouter }, context) => {
  const createImageSender = options => async (request, response) => {
    const content = await getImageContent(
      context.pool,
      request.params.id,
      options,
    );
    response.set(IMAGE_HEADERS).send(content);
  };

  router.post('/images', parseImageUpload, async (request, response) => {
    response
      .status(201)
      .json(await uploadImage(context, request.user.id, request.file.buffer));
  });

  publicRouter.get('/images/:id', createImageSender({ isThumbnail: false }));

  publicRouter.get(
    '/images/:id/thumbnail',
    createImageSender({ isThumbnail: true }),
  );
};
