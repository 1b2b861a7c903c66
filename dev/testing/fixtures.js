// Builds test data over HTTP. `server` is any object with a baseUrl.
import { createApiClient, fetchBody } from './apiClient.js';

export const FIXED_SCHEME = {
  name: 'Monthly 11',
  type: 'fixedAmount',
  instalment: 1000,
  months: 11,
};
export const FLEXIBLE_SCHEME = {
  name: 'Flexi 11',
  type: 'flexibleAmount',
  minInstalment: 500,
  months: 11,
};
export const GOLD_SCHEME = {
  name: 'Gold Weight 11',
  type: 'goldWeight',
  minInstalment: 500,
  months: 11,
};

let phoneCount = 0;

export const generatePhone = () => {
  phoneCount += 1;
  return `+91${9000100000 + phoneCount}`;
};

export const setClock = (server, now) =>
  fetchBody(createApiClient(server).put('/dev/clock', { now }));

export const advanceClock = async (server, seconds) => {
  const { now } = await fetchBody(createApiClient(server).get('/dev/clock'));
  await setClock(server, new Date(Date.parse(now) + seconds * 1000));
};

export const runJobs = server =>
  fetchBody(createApiClient(server).post('/dev/jobs/run'));

export const readOtp = async (server, phone) => {
  const { code } = await fetchBody(
    createApiClient(server).get('/dev/sms', { phone }),
  );
  return code;
};

/** Signs in and returns the user, their token and the methods of an API client. */
export const createTestUser = async (
  server,
  { phone = generatePhone(), name = 'Meena', ...profile } = {},
) => {
  const anonymousClient = createApiClient(server);
  await fetchBody(anonymousClient.post('/auth/otp/send', { phone }));
  const code = await readOtp(server, phone);
  const { token } = await fetchBody(
    anonymousClient.post('/auth/otp/verify', { phone, code }),
  );
  const client = createApiClient(server, token);
  const user = await fetchBody(client.patch('/me', { name, ...profile }));
  return { ...user, token, ...client };
};

export const createTestStaff = async (server, shop, role, name) => {
  const user = await createTestUser(server, { name });
  const staffRole = await fetchBody(
    shop.owner.post('/staff', { shopId: shop.id, phone: user.phone, role }),
  );
  await fetchBody(user.post(`/staff/${staffRole.id}/accept`));
  return { ...user, staffRoleId: staffRole.id };
};

/** Returns a shop with its signed-in owner, manager and collector. */
export const createTestShop = async (server, settings) => {
  const owner = await createTestUser(server, { name: 'Rajan' });
  const shop = {
    ...(await fetchBody(
      owner.post('/shops', { name: 'Test Jewels', ...settings }),
    )),
    owner,
  };
  const manager = await createTestStaff(server, shop, 'manager', 'Divya');
  const collector = await createTestStaff(server, shop, 'collector', 'Selvam');
  return { ...shop, manager, collector };
};

export const setTestGoldRate = (shop, rate22k, date) =>
  fetchBody(
    shop.owner.put('/gold-rate', {
      shopId: shop.id,
      rate22k,
      rate24k: rate22k + 1000,
      date,
    }),
  );

export const createTestScheme = (shop, terms = FIXED_SCHEME) =>
  fetchBody(shop.owner.post('/schemes', { shopId: shop.id, ...terms }));

/** Returns an active membership, in a new scheme with terms, and its signed-in customer. */
export const createTestMembership = async (server, shop, options = {}) => {
  const { terms, customer: existingCustomer, ...fields } = options;
  const customer = existingCustomer ?? (await createTestUser(server));
  const schemeId = fields.schemeId ?? (await createTestScheme(shop, terms)).id;
  await fetchBody(
    shop.owner.post('/customers', {
      shopId: shop.id,
      phone: customer.phone,
      name: customer.name,
    }),
  );
  const membership = await fetchBody(
    shop.owner.post('/memberships', {
      ...fields,
      schemeId,
      customerId: customer.id,
    }),
  );
  return { ...membership, customer };
};

export const fetchMembership = (shop, membership) =>
  fetchBody(shop.owner.get(`/memberships/${membership.id}`));

/** Records ₹1,000 in cash as the collector, unless fields say otherwise. */
export const createPendingPayment = (shop, membership, fields) =>
  fetchBody(
    shop.collector.post('/payments', {
      membershipId: membership.id,
      amount: 1000,
      mode: 'cash',
      ...fields,
    }),
  );

export const createVerifiedPayment = async (shop, membership, fields) => {
  const payment = await createPendingPayment(shop, membership, fields);
  return fetchBody(shop.owner.post(`/payments/${payment.id}/verify`));
};
