import { fetchBody } from '../../../dev/testing/apiClient.js';
import { ALL_CALLERS, MANAGEMENT, SIGNED_IN } from '../support/callers.js';
import {
  createPlainImage,
  createTestDesign,
  OFFER,
  uploadTestImage,
} from '../support/catalogueFixtures.js';

const buildImageRequest = async ({ shop }) => {
  const url = await uploadTestImage(shop.owner);
  return { params: { id: url.replace('/images/', '') } };
};

const buildDesignFields = async shop => ({
  ...OFFER,
  imageUrls: [await uploadTestImage(shop.owner)],
  weightG: 8.25,
  purity: '22K',
  priceNote: 'Making charge 8%',
});

const buildDesignRequest = async ({ shop }) => ({
  params: { id: (await createTestDesign(shop)).id },
});

const buildListRequest = async (shop, includeUnpublished) => {
  await createTestDesign(shop);
  return {
    query: { shopId: shop.id, kind: 'arrival', includeUnpublished, limit: 10 },
  };
};

export default [
  {
    route: 'POST /images',
    allowed: SIGNED_IN,
    buildRequest: async () => ({
      file: {
        buffer: await createPlainImage().jpeg().toBuffer(),
        fileName: 'ring.jpg',
      },
    }),
  },
  {
    route: 'GET /images/:id',
    allowed: ALL_CALLERS,
    buildRequest: buildImageRequest,
  },
  {
    route: 'GET /images/:id/thumbnail',
    allowed: ALL_CALLERS,
    buildRequest: buildImageRequest,
  },
  {
    route: 'GET /designs',
    allowed: SIGNED_IN,
    buildRequest: ({ shop }) => buildListRequest(shop, false),
  },
  {
    route: 'GET /designs',
    variant: 'with includeUnpublished',
    allowed: MANAGEMENT,
    buildRequest: ({ shop }) => buildListRequest(shop, true),
  },
  {
    route: 'POST /designs',
    allowed: MANAGEMENT,
    buildRequest: async ({ shop }) => ({
      body: { shopId: shop.id, ...(await buildDesignFields(shop)) },
    }),
  },
  {
    route: 'GET /designs/:id',
    allowed: SIGNED_IN,
    buildRequest: buildDesignRequest,
  },
  {
    route: 'PATCH /designs/:id',
    allowed: MANAGEMENT,
    buildRequest: async ({ shop }) => ({
      ...(await buildDesignRequest({ shop })),
      body: await buildDesignFields(shop),
    }),
  },
  {
    route: 'DELETE /designs/:id',
    allowed: MANAGEMENT,
    buildRequest: buildDesignRequest,
  },
  {
    route: 'GET /favourites',
    allowed: SIGNED_IN,
    buildRequest: async ({ shop, caller }) => {
      const design = await createTestDesign(shop);
      await fetchBody(caller.put(`/favourites/${design.id}`));
      return { query: { limit: 10 } };
    },
  },
  {
    route: 'PUT /favourites/:id',
    allowed: SIGNED_IN,
    buildRequest: buildDesignRequest,
  },
  {
    route: 'DELETE /favourites/:id',
    allowed: SIGNED_IN,
    buildRequest: buildDesignRequest,
  },
];
