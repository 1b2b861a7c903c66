import { randomUUID } from 'node:crypto';
import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestShop,
  createTestUser,
  setClock,
} from '../../../dev/testing/fixtures.js';
import {
  createTestDesign,
  fetchTitles,
  OFFER,
  sendDesign,
  uploadTestImage,
} from '../support/catalogueFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;
let customer;

const requestDesigns = (user, filters) =>
  user.get('/designs', { shopId: shop.id, ...filters });

const generateImageUrl = () => `/images/${randomUUID()}`;

beforeEach(async () => {
  shop = await createTestShop(server);
  customer = await createTestUser(server);
});

describe('saving a design', () => {
  test('keeps its images in the given order', async () => {
    const firstUrl = await uploadTestImage(shop.owner);
    const secondUrl = await uploadTestImage(shop.owner);

    const design = await createTestDesign(shop, {
      imageUrls: [secondUrl, firstUrl],
    });

    expect(design.imageUrls).toEqual([secondUrl, firstUrl]);
  });

  test.each([
    [
      'seven images',
      { imageUrls: Array.from({ length: 7 }, generateImageUrl) },
      { imageUrls: 'TOO_MANY' },
    ],
    [
      'an unknown image',
      { imageUrls: [generateImageUrl()] },
      { imageUrls: 'INVALID_VALUE' },
    ],
    ['a weight of zero', { weightG: 0 }, { weightG: 'INVALID_GRAMS' }],
    [
      'an offer with no dates',
      { kind: 'offer' },
      { validFrom: 'REQUIRED', validTo: 'REQUIRED' },
    ],
    [
      'an offer that ends before it starts',
      { ...OFFER, validTo: '2027-01-07' },
      { validTo: 'INVALID_DATE_RANGE' },
    ],
  ])('rejects %s', async (_description, fields, expectedErrors) => {
    const response = await sendDesign(shop, fields);

    expect(response.body.error.details.fieldErrors).toEqual(expectedErrors);
  });

  test('stores no dates for a new arrival', async () => {
    const design = await createTestDesign(shop, { ...OFFER, kind: 'arrival' });

    expect(design).toMatchObject({ validFrom: null, validTo: null });
  });
});

describe('editing a design', () => {
  let design;

  const sendChanges = changes =>
    shop.manager.patch(`/designs/${design.id}`, changes);

  beforeEach(async () => {
    design = await createTestDesign(shop, {
      ...OFFER,
      purity: '22K',
      imageUrls: [await uploadTestImage(shop.owner)],
    });
  });

  test('keeps the fields that the request omits', async () => {
    expect(await fetchBody(sendChanges({ title: 'Aadi offer' }))).toEqual({
      ...design,
      title: 'Aadi offer',
    });
  });

  test('clears a field that is sent blank', async () => {
    expect((await fetchBody(sendChanges({ purity: '' }))).purity).toBeNull();
  });

  test('replaces the images', async () => {
    const imageUrls = [await uploadTestImage(shop.manager)];

    expect(await fetchBody(sendChanges({ imageUrls }))).toMatchObject({
      imageUrls,
    });
  });

  test('validates a changed date against the stored one', async () => {
    const response = await sendChanges({ validFrom: '2027-01-16' });

    expect(getOutcome(response)).toBe('400 VALIDATION_FAILED');
  });
});

describe('listing designs', () => {
  test('continues from the cursor, newest first', async () => {
    for (const title of ['Ring', 'Chain', 'Bangle']) {
      await createTestDesign(shop, { title });
    }
    const firstPage = await fetchBody(requestDesigns(customer, { limit: 2 }));

    expect(
      await fetchTitles(
        requestDesigns(customer, { cursor: firstPage.nextCursor }),
      ),
    ).toEqual(['Ring']);
  });

  test('filters by kind', async () => {
    await createTestDesign(shop);
    await createTestDesign(shop, OFFER);

    expect(
      await fetchTitles(requestDesigns(customer, { kind: 'offer' })),
    ).toEqual(['Pongal offer']);
  });

  test("excludes another shop's designs", async () => {
    await createTestDesign(await createTestShop(server));

    expect(await fetchTitles(requestDesigns(customer))).toEqual([]);
  });
});

describe('an offer from 8 to 15 January', () => {
  let offer;

  beforeEach(async () => {
    offer = await createTestDesign(shop, OFFER);
  });

  test.each([
    ['2027-01-07T23:58:00+05:30', []],
    ['2027-01-08T00:00:00+05:30', ['Pongal offer']],
    ['2027-01-15T23:58:00+05:30', ['Pongal offer']],
    ['2027-01-16T00:00:00+05:30', []],
  ])('at %s gives customers the list %j', async (now, expectedTitles) => {
    await setClock(server, now);

    expect(await fetchTitles(requestDesigns(customer))).toEqual(expectedTitles);
  });

  test('is not found by id before it starts', async () => {
    await setClock(server, '2027-01-07T11:00:00+05:30');

    const response = await customer.get(`/designs/${offer.id}`);

    expect(getOutcome(response)).toBe('404 NOT_FOUND');
  });

  test("stays in the editor's list after it ends", async () => {
    await setClock(server, '2027-01-16T11:00:00+05:30');

    expect(
      await fetchTitles(
        requestDesigns(shop.owner, { includeUnpublished: true }),
      ),
    ).toEqual(['Pongal offer']);
  });
});
