import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import {
  createApiClient,
  fetchBody,
  getOutcome,
} from '../../../dev/testing/apiClient.js';
import { createTestUser } from '../../../dev/testing/fixtures.js';
import {
  createPlainImage,
  sendImage,
  uploadTestImage,
} from '../support/catalogueFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let user;

const uploadAndDownload = async (image, urlSuffix = '') =>
  fetchBody(user.get((await uploadTestImage(user, image)) + urlSuffix));

const uploadAndReadMetadata = async image =>
  sharp(await uploadAndDownload(image)).metadata();

beforeAll(async () => {
  user = await createTestUser(server);
});

test.each(['jpeg', 'png', 'webp'])(
  'a large %s is stored as a JPEG of 1,600 pixels',
  async format => {
    const image = createPlainImage(2000, 1000).toFormat(format);

    expect(await uploadAndReadMetadata(image)).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 800,
    });
  },
);

test('the EXIF orientation is applied', async () => {
  const image = createPlainImage(60, 40).withMetadata({ orientation: 6 });

  expect(await uploadAndReadMetadata(image.jpeg())).toMatchObject({
    width: 40,
    height: 60,
  });
});

test('EXIF data is removed', async () => {
  const image = createPlainImage().withExif({ IFD3: { GPSLatitudeRef: 'N' } });

  expect((await uploadAndReadMetadata(image.jpeg())).exif).toBeUndefined();
});

test('transparent pixels become white', async () => {
  const jpeg = await uploadAndDownload(createPlainImage().ensureAlpha(0).png());

  const pixels = await sharp(jpeg).raw().toBuffer();

  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('the thumbnail of random noise is at most 40 KB', async () => {
  const noise = sharp(randomBytes(512 * 512 * 3), {
    raw: { width: 512, height: 512, channels: 3 },
  }).threshold();

  const thumbnail = await uploadAndDownload(noise.png(), '/thumbnail');

  expect(thumbnail.length).toBeLessThanOrEqual(40000);
});

test('an image is served to any origin with immutable caching', async () => {
  const url = await uploadTestImage(user);

  const response = await createApiClient(server).get(url);

  expect(response.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test.each([
  ['an empty file', ''],
  ['a text file', 'name,mobile'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is rejected', async (_description, content) => {
  const response = await sendImage(user, Buffer.from(content));

  expect(getOutcome(response)).toBe('400 IMAGE_INVALID');
});

test('a truncated image is rejected', async () => {
  const jpeg = await createPlainImage(1000, 1000).jpeg().toBuffer();

  const response = await sendImage(user, jpeg.subarray(0, jpeg.length / 2));

  expect(getOutcome(response)).toBe('400 IMAGE_INVALID');
});

test('a file over 10 MB is rejected', async () => {
  const response = await sendImage(user, Buffer.alloc(10 * 1024 * 1024 + 1));

  expect(getOutcome(response)).toBe('413 IMAGE_TOO_LARGE');
});

test('an image over 50 megapixels is rejected', async () => {
  const jpeg = await createPlainImage(10000, 5001).jpeg().toBuffer();

  expect(getOutcome(await sendImage(user, jpeg))).toBe('413 IMAGE_TOO_LARGE');
});

test('a request with no file is rejected', async () => {
  const response = await user.post('/images', {});

  expect(response.body.error.details.fieldErrors).toEqual({ file: 'REQUIRED' });
});

test('a file in another field is rejected', async () => {
  const response = await user
    .post('/images')
    .attach('photo', Buffer.from('x'), 'ring.jpg');

  expect(getOutcome(response)).toBe('400 MALFORMED_REQUEST');
});

test.each(['multipart/form-data', 'multipart/form-data; boundary=part'])(
  'an incomplete body of type "%s" is rejected',
  async contentType => {
    const response = await user
      .post('/images')
      .type(contentType)
      .send('--part');

    expect(getOutcome(response)).toBe('400 MALFORMED_REQUEST');
  },
);
