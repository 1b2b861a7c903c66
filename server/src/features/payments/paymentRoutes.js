import {
  dateSchema,
  reasonInputSchema,
} from '@ponthuli/domain/schemas/fields.js';
import {
  paymentFiltersSchema,
  recordPaymentBatchSchema,
  recordPaymentSchema,
  verifyPaymentBatchSchema,
  verifyPaymentSchema,
  verifyQueueFiltersSchema,
} from '@ponthuli/domain/schemas/payments.js';
import { z } from 'zod';
import { createPageSchema, sortKeySchema } from '../../pagination.js';
import { parseInput } from '../../validation.js';
import {
  requireMembershipPermission,
  requirePaymentPermission,
  requirePermission,
} from '../access/authorize.js';
import { rejectPayment, reversePayment } from './cancelPayment.js';
import { getPaymentDetail } from './getPaymentDetail.js';
import { parseIdempotency } from './idempotency.js';
import { getVerifyQueue, listPayments } from './listPayments.js';
import { recordPayments } from './recordPayments.js';
import {
  verifyPaymentAsStaff,
  verifyPaymentsAsStaff,
} from './verifyPayments.js';

const pageSchema = createPageSchema(z.tuple([dateSchema, sortKeySchema]));
const paymentListSchema = pageSchema.extend(paymentFiltersSchema.shape);
const verifyQueueSchema = pageSchema.extend(verifyQueueFiltersSchema.shape);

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

  const createListHandler = (schema, getPage) => async (request, response) => {
    const filters = parseInput(schema, request.query);
    const actor = await requirePermission(
      pool,
      request.user,
      filters.shopId,
      'customer:read',
    );
    response.json(await getPage(pool, actor, filters));
  };

  const createReviewHandler =
    (schema, reviewPayment) => async (request, response) => {
      const paymentId = request.params.id;
      const input = parseInput(schema, request.body);
      const actor = await requirePaymentPermission(
        pool,
        request.user,
        paymentId,
        'payment:verify',
      );
      response.json(
        await reviewPayment(context, actor, { ...input, paymentId }),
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

  router.get('/payments', createListHandler(paymentListSchema, listPayments));

  router.get(
    '/verify-queue',
    createListHandler(verifyQueueSchema, getVerifyQueue),
  );

  router.get('/payments/:id', async (request, response) => {
    response.json(
      await getPaymentDetail(pool, request.user, request.params.id),
    );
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

  router.post(
    '/payments/:id/verify',
    createReviewHandler(verifyPaymentSchema, verifyPaymentAsStaff),
  );

  router.post(
    '/payments/:id/reject',
    createReviewHandler(reasonInputSchema, rejectPayment),
  );

  router.post(
    '/payments/:id/reverse',
    createReviewHandler(reasonInputSchema, reversePayment),
  );
};
