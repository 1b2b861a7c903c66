import { randomUUID } from 'node:crypto';
import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;
let membership;
let bill;

const fetchBillHtml = async query =>
  (await membership.customer.get(bill.fileUrl, query).expect(200)).text;

beforeEach(async () => {
  shop = await createTestShop(server, { name: '<b>A&B</b>' });
  membership = await createTestMembership(server, shop, { holderName: 'கௌரி' });
  ({ bill } = await createVerifiedPayment(shop, membership));
});

test('a bill comes with its payment', async () => {
  expect(
    await fetchBody(membership.customer.get(`/bills/${bill.id}`)),
  ).toMatchObject({
    number: `${shop.code}-2027-0001`,
    fileUrl: `/bills/${bill.id}/file`,
    cancelledAt: null,
    payment: { amount: 1000, holderName: 'கௌரி' },
  });
});

test('an unknown bill is not found', async () => {
  expect(getOutcome(await shop.owner.get(`/bills/${randomUUID()}`))).toBe(
    '404 NOT_FOUND',
  );
});

test('fileUrl is UTF-8 HTML whose inline styles the CSP allows', async () => {
  const { headers } = await membership.customer.get(bill.fileUrl);

  expect(headers).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': expect.stringMatching(
      /style-src [^;]*'unsafe-inline'/,
    ),
  });
});

test('markup in the shop name is literal text', async () => {
  expect(await fetchBillHtml()).toContain(
    '<h1>&lt;b&gt;A&amp;B&lt;/b&gt;</h1>',
  );
});

test("the file is in the reader's language", async () => {
  await fetchBody(membership.customer.patch('/me', { locale: 'ta' }));

  expect(await fetchBillHtml()).toContain('<dd>கௌரி · எண் 1</dd>');
});

test('the locale parameter selects the language', async () => {
  expect(await fetchBillHtml({ locale: 'ta' })).toContain('<html lang="ta">');
});

test('a later payment and a new shop name do not change an issued bill', async () => {
  const issuedHtml = await fetchBillHtml();

  await createVerifiedPayment(shop, membership);
  await fetchBody(
    shop.owner.patch(`/shops/${shop.id}`, { name: 'New Jewels' }),
  );

  expect(await fetchBillHtml()).toBe(issuedHtml);
});

test('the file of a reversed payment says that the bill is cancelled', async () => {
  await fetchBody(
    shop.owner.post(`/payments/${bill.paymentId}/reverse`, {
      reason: 'Entered twice',
    }),
  );

  expect(await fetchBillHtml()).toContain('Cancelled on 8 Jan 2027.');
});
