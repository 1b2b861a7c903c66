import {
  onlinePaymentSchema,
  upiPaymentSchema,
} from '@ponthuli/domain/schemas/onlinePayments.js';
import express from 'express';
import { parseInput } from '../../validation.js';
import { parseIdempotency } from '../payments/idempotency.js';
import {
  createOnlinePayment,
  createUpiPayment,
} from './createCustomerPayment.js';
import { handleGatewayEvent } from './handleGatewayEvent.js';
import { requireOwnMembership } from './requireOwnMembership.js';

// The signature covers the exact bytes, whatever their content type.
const parseRawBody = express.raw({ type: () => true, limit: '100kb' });

export const registerOnlinePaymentRoutes = (
  { router, publicRouter },
  context,
) => {
  const createPaymentHandler =
    (schema, createPayment) => async (request, response) => {
      const input = parseInput(schema, request.body);
      const actor = await requireOwnMembership(
        context.pool,
        request.user,
        input.membershipId,
      );
      const idempotency = parseIdempotency(request, input);
      response
        .status(201)
        .json(await createPayment(context, actor, input, idempotency));
    };

  router.post(
    '/payments/online',
    createPaymentHandler(onlinePaymentSchema, createOnlinePayment),
  );

  router.post(
    '/payments/upi',
    createPaymentHandler(upiPaymentSchema, createUpiPayment),
  );

  publicRouter.post(
    '/webhooks/payment-gateway',
    parseRawBody,
    async (request, response) => {
      await handleGatewayEvent(
        context,
        request.body ?? Buffer.alloc(0),
        request.headers,
      );
      response.json({});
    },
  );
};
