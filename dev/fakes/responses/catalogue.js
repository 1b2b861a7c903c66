import { createFakeId, SHOP } from './entities.js';

export const createFakeImage = index => {
  const id = createFakeId(900 + index);
  return { id, url: `/images/${id}` };
};

export const DESIGN = {
  id: createFakeId(90),
  shopId: SHOP.id,
  kind: 'arrival',
  title: 'Temple jhumkas',
  imageUrls: [createFakeImage(1).url, createFakeImage(2).url],
  weightG: 16.42,
  purity: '22K',
  priceNote: 'Making charge 12%',
  validFrom: null,
  validTo: null,
  shopName: SHOP.name,
  shopPhone: SHOP.phone,
  isPublished: true,
  isFavourite: false,
};

export const OFFER = {
  ...DESIGN,
  id: createFakeId(91),
  kind: 'offer',
  title: 'Pongal offer',
  validFrom: '2027-01-05',
  validTo: '2027-01-15',
};

export default {
  'POST /images': createFakeImage(3),
  'GET /designs': { items: [DESIGN], nextCursor: null },
  'POST /designs': DESIGN,
  'GET /designs/:id': DESIGN,
  'PATCH /designs/:id': DESIGN,
  'DELETE /designs/:id': null,
  'GET /favourites': {
    items: [{ ...DESIGN, isFavourite: true }],
    nextCursor: null,
  },
  'PUT /favourites/:id': null,
  'DELETE /favourites/:id': null,
};
