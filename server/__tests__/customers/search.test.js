import { getOutcome } from '../../../dev/testing/apiClient.js';
import { addTestCustomer } from '../../../dev/testing/enrolmentFixtures.js';
import {
  createTestMembership,
  createTestShop,
} from '../../../dev/testing/fixtures.js';
import { fetchAllItems } from '../support/fetchAllItems.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let shop;

// holderNames is keyed by passbook number.
const CUSTOMERS = [
  {
    name: 'Lakshmi Priya R',
    phone: '9876501234',
    holderNames: { 104: 'Lakshmi Priya R', 'GS-0077': 'Kavya' },
  },
  {
    name: 'S.Lakshmanan',
    phone: '9123400104',
    holderNames: { 1042: 'S.Lakshmanan' },
  },
  { name: 'Lakshmi Lakshmi', phone: '8000000001' },
  { name: 'கௌரி சங்கர்', phone: '8000000002' },
  { name: 'JOSÉ D’Souza', phone: '8000000003' },
  { name: 'A_B %Traders', phone: '8000000005' },
];

const searchField = async (path, field, search) =>
  (await fetchAllItems(shop.collector, path, { shopId: shop.id, search })).map(
    item => item[field],
  );

const searchNames = search => searchField('/customers', 'name', search);

beforeAll(async () => {
  shop = await createTestShop(server);
  await addTestCustomer(await createTestShop(server), {
    name: 'Lakshmi Elsewhere',
    phone: '9876501234',
  });
  for (const { holderNames = {}, ...fields } of CUSTOMERS) {
    const customer = await addTestCustomer(shop, fields);
    for (const [passbookNumber, holderName] of Object.entries(holderNames)) {
      const { id } = await createTestMembership(server, shop, {
        customer,
        holderName,
      });
      await server.context.pool.query(
        'UPDATE memberships SET passbook_number = $2 WHERE id = $1',
        [id, passbookNumber],
      );
    }
  }
});

test.each([
  ['the start of any word, in any case', 'PRI', 'Lakshmi Priya R'],
  ['several words in any order', 'r lak', 'Lakshmi Priya R'],
  ['a word after an initial', 'lakshmanan', 'S.Lakshmanan'],
  ["a holder's name", 'kavya', 'Lakshmi Priya R'],
  ['a Tamil word', 'சங்', 'கௌரி சங்கர்'],
  ['a decomposed Tamil vowel sign', '\u0b95\u0bc6\u0bd7', 'கௌரி சங்கர்'],
  ['Tamil with a zero-width non-joiner', 'சங்\u200cகர்', 'கௌரி சங்கர்'],
  ['a name without its accent', 'jose', 'JOSÉ D’Souza'],
  ['a name with its accent', 'josé', 'JOSÉ D’Souza'],
  ['a literal %', '%', 'A_B %Traders'],
  ['a literal _', 'a_', 'A_B %Traders'],
  ['a passbook number', 'GS-0077', 'Lakshmi Priya R'],
  ['a passbook number without its separator', 'gs0077', 'Lakshmi Priya R'],
  ['the number in a passbook number', '77', 'Lakshmi Priya R'],
])('finds a customer by %s', async (_description, search, expectedName) => {
  expect(await searchNames(search)).toEqual([expectedName]);
});

test.each([
  '9876501234',
  '98765 01234',
  '+91 98765-01234',
  '\u202a+91 98765 01234\u202c',
  '919876501234',
  '91 987',
  '09876501234',
  '98765',
  '01234',
  '234',
])('finds a customer by the phone text %j', async search => {
  expect(await searchNames(search)).toEqual(['Lakshmi Priya R']);
});

test.each(['91234', '9123400104'])(
  'does not read the 91 of %s as a country code',
  async search => {
    expect(await searchNames(search)).toEqual(['S.Lakshmanan']);
  },
);

test.each([
  '_',
  'lakshmi %',
  'lakshmi _',
  'lakshmi \\',
  "'",
  '...',
  'lakshmi z',
])('%j matches no customer', async search => {
  expect(await searchNames(search)).toEqual([]);
});

test("does not match another shop's name for a customer", async () => {
  expect(await searchNames('elsewhere')).toEqual([]);
});

test('lists a customer once, however many terms match', async () => {
  expect(await searchNames('lak')).toEqual([
    'S.Lakshmanan',
    'Lakshmi Lakshmi',
    'Lakshmi Priya R',
  ]);
});

test('ranks an exact passbook number before other matches', async () => {
  expect(await searchNames('104')).toEqual(['Lakshmi Priya R', 'S.Lakshmanan']);
});

test('a blank search lists every customer', async () => {
  expect(await searchNames('  ')).toHaveLength(6);
});

test('rejects the cursor of the unfiltered list', async () => {
  const query = { shopId: shop.id, limit: 1 };
  const { body } = await shop.owner.get('/customers', query);

  const response = await shop.owner.get('/customers', {
    ...query,
    search: 'lak',
    cursor: body.nextCursor,
  });

  expect(getOutcome(response)).toBe('400 VALIDATION_FAILED');
});

test.each([
  ['holder', 'kavya', ['GS-0077']],
  ['passbook number', '1042', ['1042']],
  ["customer's name", 'lak', ['104', '1042', 'GS-0077']],
  ["customer's phone", '98765', ['104', 'GS-0077']],
])(
  'finds memberships by their %s',
  async (_description, search, expectedNumbers) => {
    const passbookNumbers = await searchField(
      '/memberships',
      'passbookNumber',
      search,
    );

    expect(passbookNumbers.sort()).toEqual(expectedNumbers);
  },
);
