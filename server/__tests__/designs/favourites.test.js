import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createTestShop,
  createTestUser,
  setClock,
} from '../../../dev/testing/fixtures.js';
import {
  createTestDesign,
  fetchTitles,
  OFFER,
} from '../support/catalogueFixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;
let customer;
let offer;

const addFavourite = design =>
  fetchBody(customer.put(`/favourites/${design.id}`));

const fetchFavouriteTitles = () => fetchTitles(customer.get('/favourites'));

beforeEach(async () => {
  shop = await createTestShop(server);
  customer = await createTestUser(server);
  offer = await createTestDesign(shop, OFFER);
  await addFavourite(offer);
});

test('favourites of all shops are listed, the latest first', async () => {
  const otherShop = await createTestShop(server);

  await addFavourite(await createTestDesign(otherShop, { title: 'Ring' }));

  expect(await fetchFavouriteTitles()).toEqual(['Ring', 'Pongal offer']);
});

test('adding a favourite twice lists it once', async () => {
  await addFavourite(offer);

  expect(await fetchFavouriteTitles()).toEqual(['Pongal offer']);
});

test('isFavourite is true only for the user who added it', async () => {
  const fetchIsFavourite = async user =>
    (await fetchBody(user.get(`/designs/${offer.id}`))).isFavourite;

  expect(await fetchIsFavourite(customer)).toBe(true);
  expect(await fetchIsFavourite(shop.owner)).toBe(false);
});

test('a removed favourite is not listed', async () => {
  await fetchBody(customer.delete(`/favourites/${offer.id}`));

  expect(await fetchFavouriteTitles()).toEqual([]);
});

test('a deleted design is not listed', async () => {
  await fetchBody(shop.owner.delete(`/designs/${offer.id}`));

  expect(await fetchFavouriteTitles()).toEqual([]);
});

test('an expired offer is not listed', async () => {
  await setClock(server, '2027-01-16T00:00:00+05:30');

  expect(await fetchFavouriteTitles()).toEqual([]);
});

test("an archived shop's design is not listed", async () => {
  await fetchBody(shop.owner.post('/me/deletion', { confirmation: 'DELETE' }));

  expect(await fetchFavouriteTitles()).toEqual([]);
});
