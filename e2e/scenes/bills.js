import { fetchBody } from '../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
  fetchMembership,
} from '../../dev/testing/fixtures.js';
import { findDemoMembership } from '../support/sceneData.js';

const findDemoBill = async ({ shop, customer }) => {
  const { membership } = await findDemoMembership({ shop, customer });
  const { payments } = await fetchMembership(shop, membership);
  return { params: { membershipId: membership.id, paymentId: payments[0].id } };
};

const createEmptyPassbook = async ({ server }) => {
  const testShop = await createTestShop(server, {
    name: 'Sri Lakshmi Narayana Thanga Maligai & Sons',
    address:
      '128 South Avani Moola Street, Near Meenakshi Temple, Madurai 625001',
    gstin: '27AAPFU0939F1ZV',
  });
  const membership = await createTestMembership(server, testShop, {
    holderName: 'கௌரி மீனாட்சிசுந்தரம்',
  });
  return {
    user: membership.customer,
    testShop,
    membership,
    params: { membershipId: membership.id },
  };
};

const createCancelledBill = async preview => {
  const { user, testShop, membership, params } =
    await createEmptyPassbook(preview);
  await createVerifiedPayment(testShop, membership);
  const { id: paymentId } = await createVerifiedPayment(testShop, membership);
  await fetchBody(
    testShop.owner.post(`/payments/${paymentId}/reverse`, {
      reason: 'Entered twice',
    }),
  );
  return { user, params: { ...params, paymentId } };
};

const openBill = ({ navigateTo, params }) => navigateTo('Bill', params);

const openBills = ({ navigateTo, params }) => navigateTo('Bills', params);

export default [
  {
    name: 'bill',
    role: 'customer',
    prepareData: findDemoBill,
    openScreen: openBill,
  },
  {
    name: 'bill-cancelled',
    prepareData: createCancelledBill,
    openScreen: openBill,
  },
  {
    name: 'bills',
    role: 'customer',
    prepareData: findDemoBill,
    openScreen: openBills,
  },
  {
    name: 'bills-cancelled',
    prepareData: createCancelledBill,
    openScreen: openBills,
  },
  {
    name: 'bills-empty',
    prepareData: createEmptyPassbook,
    openScreen: openBills,
  },
];
