import {
  recordPaymentBatchSchema,
  recordPaymentSchema,
  verifyPaymentBatchSchema,
  verifyPaymentSchema,
} from '@ponthuli/domain/schemas/payments.js';
import { parseInput } from '../../validation.js';
import {
  requireCustomerOrStaff,
  requireMembershipPermission,
  requirePaymentPermission,
  requirePermission,
} from '../access/authorize.js';
import { parseIdempotency } from './idempotency.js';
import { getPayment } from './paymentQueries.js';
import { recordPayments } from './recordPayments.js';
import { verifyPaymentsAsStaff } from './verifyPayments.js';

export const registerPaymentRoutes = ({ router }, context) => {
  const { pool } = context;

  const recordRequestedPayments = async (request, schema) => {
    const input = parseInput(schema, request.body);
    const actor = await requireMembershipPermission(
      pool,
      request.user,
      input.membershipId,
      'payment:record',
    );
    return recordPayments(
      context,
      actor,
      input,
      parseIdempotency(request, input),
    );
  };

  router.post('/payments', async (request, response) => {
    const [payment] = await recordRequestedPayments(
      request,
      recordPaymentSchema,
    );
    response.status(201).json(payment);
  });

  router.post('/payments/batch', async (request, response) => {
    const items = await recordRequestedPayments(
      request,
      recordPaymentBatchSchema,
    );
    response.status(201).json({ items });
  });

  router.get('/payments/:id', async (request, response) => {
    const payment = await getPayment(pool, request.params.id);
    await requireCustomerOrStaff(pool, request.user, payment);
    response.json(payment);
  });

  router.post('/payments/verify', async (request, response) => {
    const { shopId, paymentIds } = parseInput(
      verifyPaymentBatchSchema,
      request.body,
    );
    const actor = await requirePermission(
      pool,
      request.user,
      shopId,
      'payment:verify',
    );
    response.json({
      items: await verifyPaymentsAsStaff(context, actor, { paymentIds }),
    });
  });

  router.post('/payments/:id/verify', async (request, response) => {
    const { id } = request.params;
    const { reference } = parseInput(verifyPaymentSchema, request.body);
    const actor = await requirePaymentPermission(
      pool,
      request.user,
      id,
      'payment:verify',
    );
    const [payment] = await verifyPaymentsAsStaff(context, actor, {
      paymentIds: [id],
      reference,
    });
    response.json(payment);
  });
};
