import { createVerifiedPayment } from '../../../dev/testing/fixtures.js';
import { STAFF_AND_CUSTOMER } from '../support/callers.js';

const buildBillRequest = async ({ shop, membership }) => {
  const { bill } = await createVerifiedPayment(shop, membership);
  return { params: { id: bill.id } };
};

export default [
  {
    route: 'GET /bills/:id',
    allowed: STAFF_AND_CUSTOMER,
    buildRequest: buildBillRequest,
  },
  {
    route: 'GET /bills/:id/file',
    allowed: STAFF_AND_CUSTOMER,
    buildRequest: async scenario => ({
      ...(await buildBillRequest(scenario)),
      query: { locale: 'ta' },
    }),
  },
];
