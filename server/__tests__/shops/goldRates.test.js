import { randomUUID } from 'node:crypto';
import { fetchBody, getOutcome } from '../../../dev/testing/apiClient.js';
import {
  createTestShop,
  setClock,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { listAuditRows } from './listAuditRows.js';

const server = setUpTestServer();
let shop;

beforeEach(async () => {
  shop = await createTestShop(server);
});

const getRates = filter =>
  shop.collector.get('/gold-rates', { shopId: shop.id, ...filter });

describe('PUT /gold-rate', () => {
  test('the date defaults to today in India', async () => {
    await setClock(server, '2027-03-09T19:00:00Z');

    expect((await setTestGoldRate(shop, 6800)).date).toBe('2027-03-10');
  });

  test('a second rate for a date replaces the first', async () => {
    await setTestGoldRate(shop, 6800);

    await setTestGoldRate(shop, 6850.5);

    expect((await fetchBody(getRates())).items).toEqual([
      { date: '2027-01-08', rate22k: 6850.5, rate24k: 7850.5 },
    ]);
  });

  test('the audit row of a correction has the replaced rate', async () => {
    await setTestGoldRate(shop, 6800, '2027-01-05');

    await setTestGoldRate(shop, 6850, '2027-01-05');

    expect((await listAuditRows(server, shop, 'goldRate.set'))[1]).toEqual({
      actorId: shop.owner.id,
      details: {
        date: '2027-01-05',
        rate22k: 6850,
        rate24k: 7850,
        previousRate22k: 6800,
        previousRate24k: 7800,
      },
    });
  });

  test.each([
    [{ date: '2027-01-09' }, { date: 'DATE_IN_FUTURE' }],
    [{ date: '2026-02-30' }, { date: 'INVALID_DATE' }],
    [{ rate24k: 6800 }, { rate24k: 'RATE_24K_TOO_LOW' }],
    [{ rate22k: 0 }, { rate22k: 'INVALID_AMOUNT' }],
    [{ rate22k: 6800.005 }, { rate22k: 'INVALID_AMOUNT' }],
  ])('rejects %j', async (fields, expectedErrors) => {
    const { body } = await shop.owner.put('/gold-rate', {
      shopId: shop.id,
      rate22k: 6800,
      rate24k: 7418,
      ...fields,
    });

    expect(body.error.details.fieldErrors).toEqual(expectedErrors);
  });
});

describe('reading rates', () => {
  const listDates = async filter =>
    (await fetchBody(getRates(filter))).items.map(({ date }) => date);

  beforeEach(async () => {
    await setTestGoldRate(shop, 6830, '2027-01-06');
    await setTestGoldRate(shop, 6800, '2027-01-02');
    await setTestGoldRate(shop, 6810, '2027-01-04');
  });

  test("without a rate today, the shop has the latest date's rate", async () => {
    const { goldRate } = await fetchBody(
      shop.collector.get(`/shops/${shop.id}`),
    );

    expect(goldRate).toEqual({
      date: '2027-01-06',
      rate22k: 6830,
      rate24k: 7830,
    });
  });

  test('the history is newest first', async () => {
    expect(await listDates()).toEqual([
      '2027-01-06',
      '2027-01-04',
      '2027-01-02',
    ]);
  });

  test('endDate is inclusive', async () => {
    expect(await listDates({ endDate: '2027-01-04' })).toEqual([
      '2027-01-04',
      '2027-01-02',
    ]);
  });

  test('the cursor continues after the previous page', async () => {
    const { nextCursor } = await fetchBody(getRates({ limit: 2 }));

    expect(await listDates({ cursor: nextCursor })).toEqual(['2027-01-02']);
  });

  test('an unknown shop is not found', async () => {
    expect(getOutcome(await getRates({ shopId: randomUUID() }))).toBe(
      '404 NOT_FOUND',
    );
  });
});
