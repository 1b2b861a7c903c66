import { buildBillContent } from '@ponthuli/domain/documents/billContent.js';
import { renderBillHtml } from '@ponthuli/domain/documents/billHtml.js';
import { billFileSchema } from '@ponthuli/domain/schemas/bills.js';
import { parseInput } from '../../validation.js';
import { requireCustomerOrStaff } from '../access/authorize.js';
import { getPaymentByBillId } from './billQueries.js';

export const registerBillRoutes = ({ router }, { pool }) => {
  const getAuthorizedPayment = async ({ params, user }) => {
    const payment = await getPaymentByBillId(pool, params.id);
    await requireCustomerOrStaff(pool, user, payment);
    return payment;
  };

  router.get('/bills/:id', async (request, response) => {
    const { bill, ...payment } = await getAuthorizedPayment(request);
    response.json({ ...bill, payment });
  });

  router.get('/bills/:id/file', async (request, response) => {
    const { locale = request.user.locale } = parseInput(
      billFileSchema,
      request.query,
    );
    const payment = await getAuthorizedPayment(request);
    response
      .type('html')
      .send(renderBillHtml(buildBillContent(payment, locale)));
  });
};
