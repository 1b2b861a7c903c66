import { format as formatUrl } from 'node:url';
import { amountSchema } from '@ponthuli/domain/schemas/fields.js';
import express from 'express';
import { z } from 'zod';
import { requireRow } from '../../../server/src/ApiError.js';
import { parseInput } from '../../../server/src/validation.js';
import { renderCardPage, renderResultPage } from './checkoutPage.js';
import { createEventHeaders } from './fakePaymentGateway.js';

const settingsSchema = z.object({ isReachable: z.boolean() });
const eventSchema = z.object({
  status: z.enum(['succeeded', 'failed']),
  amount: amountSchema.optional(),
});
const checkoutSchema = z.object({
  status: z.enum(['succeeded', 'failed', 'pending']),
});

/** Posts event to the webhook of this same server, at the local address of request's socket. */
const sendEvent = async ({ socket }, event) => {
  const webhookUrl = formatUrl({
    protocol: 'http',
    hostname: socket.localAddress,
    port: socket.localPort,
    pathname: '/webhooks/payment-gateway',
  });
  const response = await fetch(webhookUrl, {
    method: 'POST',
    headers: createEventHeaders(event),
    body: JSON.stringify(event),
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`Webhook returned ${response.status}: ${responseText}`);
  }
};

export const registerFakeGatewayRoutes = (router, { paymentGateway }) => {
  const getOrder = ({ params: { orderId } }) =>
    requireRow(paymentGateway.findOrder(orderId), `orderId=${orderId}`);

  const settleOrder = (request, event) => {
    paymentGateway.setOrderStatus(event.orderId, event.status);
    return sendEvent(request, event);
  };

  router.put('/gateway', (request, response) => {
    const { isReachable } = parseInput(settingsSchema, request.body);
    paymentGateway.setReachable(isReachable);
    response.json({ isReachable });
  });

  router.post('/gateway/orders/:orderId/events', async (request, response) => {
    const event = {
      ...getOrder(request),
      ...parseInput(eventSchema, request.body),
    };
    await settleOrder(request, event);
    response.json(event);
  });

  router
    .route('/gateway/orders/:orderId/checkout')
    .get((request, response) => {
      const order = getOrder(request);
      response.send(
        order.status === 'pending'
          ? renderCardPage(order)
          : renderResultPage(order),
      );
    })
    .post(express.urlencoded(), async (request, response) => {
      const order = getOrder(request);
      const { status } = parseInput(checkoutSchema, request.body);
      if (order.status === 'pending' && status !== 'pending') {
        await settleOrder(request, { ...order, status });
      }
      response.send(renderResultPage(getOrder(request)));
    });
};
