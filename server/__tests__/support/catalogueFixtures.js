import sharp from 'sharp';
import { fetchBody } from '../../../dev/testing/apiClient.js';

export const OFFER = {
  kind: 'offer',
  title: 'Pongal offer',
  validFrom: '2027-01-08',
  validTo: '2027-01-15',
};

/** Returns a sharp instance of a one-color image. */
export const createPlainImage = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'gold' } });

export const sendImage = (user, buffer) =>
  user.post('/images').attach('file', buffer, 'image');

export const uploadTestImage = async (
  user,
  image = createPlainImage().jpeg(),
) => (await fetchBody(sendImage(user, await image.toBuffer()))).url;

export const sendDesign = (shop, fields) =>
  shop.owner.post('/designs', {
    shopId: shop.id,
    kind: 'arrival',
    title: 'Temple jhumkas',
    imageUrls: [],
    ...fields,
  });

export const createTestDesign = (shop, fields) =>
  fetchBody(sendDesign(shop, fields));

export const fetchTitles = async request =>
  (await fetchBody(request)).items.map(design => design.title);
