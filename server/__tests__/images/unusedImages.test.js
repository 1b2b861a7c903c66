import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  advanceClock,
  createTestShop,
  runJobs,
} from '../../../dev/testing/fixtures.js';
import {
  createTestDesign,
  uploadTestImage,
} from '../support/catalogueFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;
let imageUrl;

const fetchImageStatus = async () => (await shop.owner.get(imageUrl)).status;

const runJobsAfterHours = async hourCount => {
  await advanceClock(server, hourCount * 60 * 60);
  await runJobs(server);
};

const uploadImages = async (user, imageCount) => {
  for (let index = 0; index < imageCount; index += 1) {
    await uploadTestImage(user);
  }
};

beforeEach(async () => {
  shop = await createTestShop(server);
  imageUrl = await uploadTestImage(shop.owner);
});

describe('the cleanup job', () => {
  test('keeps an unused image for 24 hours', async () => {
    await runJobsAfterHours(23);

    expect(await fetchImageStatus()).toBe(200);
  });

  test('deletes an unused image after 24 hours', async () => {
    await runJobsAfterHours(25);

    expect(await fetchImageStatus()).toBe(404);
  });

  test("keeps a design's image", async () => {
    await createTestDesign(shop, { imageUrls: [imageUrl] });

    await runJobsAfterHours(25);

    expect(await fetchImageStatus()).toBe(200);
  });

  test("keeps a shop's logo", async () => {
    await fetchBody(
      shop.owner.patch(`/shops/${shop.id}`, { logoUrl: imageUrl }),
    );

    await runJobsAfterHours(25);

    expect(await fetchImageStatus()).toBe(200);
  });

  test("deletes a deleted design's image", async () => {
    const design = await createTestDesign(shop, { imageUrls: [imageUrl] });
    await fetchBody(shop.owner.delete(`/designs/${design.id}`));

    await runJobsAfterHours(25);

    expect(await fetchImageStatus()).toBe(404);
  });
});

describe('the limit of 30 unused uploads', () => {
  test("deletes the user's oldest unused image", async () => {
    await uploadImages(shop.owner, 30);

    expect(await fetchImageStatus()).toBe(404);
  });

  test('never deletes an image in use', async () => {
    await createTestDesign(shop, { imageUrls: [imageUrl] });

    await uploadImages(shop.owner, 30);

    expect(await fetchImageStatus()).toBe(200);
  });

  test('counts each user separately', async () => {
    await uploadImages(shop.manager, 30);

    expect(await fetchImageStatus()).toBe(200);
  });
});
