import { fetchBody } from '../../../dev/testing/apiClient.js';
import { generatePhone } from '../../../dev/testing/fixtures.js';
import { MANAGEMENT, OWNER } from '../support/callers.js';

const createRequestBuilder =
  body =>
  ({ membership }) => ({ params: { id: membership.id }, body });

export default [
  {
    route: 'POST /memberships/:id/close',
    allowed: MANAGEMENT,
    buildRequest: createRequestBuilder({
      settlementType: 'redemption',
      expectedPaidTotal: 0,
      invoiceNumber: 'S-1',
      bonusAmount: 50,
      note: 'Goodwill',
    }),
  },
  {
    route: 'POST /memberships/:id/reopen',
    allowed: OWNER,
    buildRequest: async ({ shop, membership: { id } }) => {
      await fetchBody(
        shop.owner.post(`/memberships/${id}/close`, {
          settlementType: 'refund',
        }),
      );
      return { params: { id }, body: { reason: 'Wrong passbook' } };
    },
  },
  {
    route: 'PATCH /memberships/:id',
    allowed: MANAGEMENT,
    buildRequest: createRequestBuilder({
      holderName: 'Kavya',
      nomineeName: 'Ravi',
      dueDay: 5,
    }),
  },
  {
    route: 'PUT /memberships/:id/opening-balance',
    allowed: MANAGEMENT,
    buildRequest: createRequestBuilder({
      openingInstalments: 2,
      openingPaidTotal: 2000,
      openingGrams: 0,
      reason: 'Register typo',
    }),
  },
  {
    route: 'POST /memberships/:id/transfer',
    allowed: MANAGEMENT,
    buildRequest: async ({ shop, membership: { id } }) => {
      const recipient = await fetchBody(
        shop.owner.post('/customers', {
          shopId: shop.id,
          phone: generatePhone(),
          name: 'Uma',
        }),
      );
      return {
        params: { id },
        body: { customerId: recipient.id, reason: 'New number' },
      };
    },
  },
];
