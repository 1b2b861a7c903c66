import sharp from 'sharp';
import { ApiError } from '../../ApiError.js';

const MAX_PIXEL_COUNT = 50_000_000;
const FULL_SIZE = { maxSide: 1600, quality: 82 };
const MAX_THUMBNAIL_BYTES = 40_000;
// Tried in order. The last one keeps even random noise below MAX_THUMBNAIL_BYTES.
const THUMBNAIL_SIZES = [
  { maxSide: 512, quality: 75 },
  { maxSide: 448, quality: 65 },
  { maxSide: 384, quality: 50 },
  { maxSide: 256, quality: 40 },
];
// Excludes SVG, whose rendering time has no bound.
const INPUT_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

const throwInvalidImage = ({ message }) => {
  throw new ApiError('IMAGE_INVALID', `Cannot decode file: ${message}`);
};

const assertSupportedImage = async buffer => {
  const { format, width, height } = await sharp(buffer, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwInvalidImage);
  if (!INPUT_FORMATS.includes(format)) {
    throw new ApiError('IMAGE_INVALID', `format ${format} is not supported`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `${width}x${height} exceeds ${MAX_PIXEL_COUNT} pixels`,
    );
  }
};

// sharp writes no metadata unless asked, so the output has no EXIF or GPS data.
const encodeJpeg = (buffer, { maxSide, quality }) =>
  sharp(buffer, { autoOrient: true, failOn: 'error' })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer();

const encodeThumbnail = async buffer => {
  let thumbnail;
  for (const size of THUMBNAIL_SIZES) {
    thumbnail = await encodeJpeg(buffer, size);
    if (thumbnail.length <= MAX_THUMBNAIL_BYTES) {
      break;
    }
  }
  return thumbnail;
};

/** Re-encodes an uploaded file as two JPEG buffers: { fullSize, thumbnail }. */
export const encodeImage = async buffer => {
  if (buffer.length === 0) {
    throw new ApiError('IMAGE_INVALID', 'file is empty');
  }
  await assertSupportedImage(buffer);
  const fullSize = await encodeJpeg(buffer, FULL_SIZE).catch(throwInvalidImage);
  return { fullSize, thumbnail: await encodeThumbnail(fullSize) };
};
