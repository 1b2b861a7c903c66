import express from 'express';
import { z } from 'zod';
import { requireRow } from '../server/src/ApiError.js';
import { runJobsOnce } from '../server/src/jobs/worker.js';
import { handleError } from '../server/src/middleware/handleError.js';
import { createRequestLogger } from '../server/src/middleware/requestLogger.js';
import { parseInput } from '../server/src/validation.js';
import { sendOtpSchema } from '@ponthuli/domain/schemas/auth.js';
import { renderDevPage } from './devPage.js';
import { registerFakeGatewayRoutes } from './fakes/gateway/fakeGatewayRoutes.js';

const clockSchema = z.object({ now: z.iso.datetime({ offset: true }) });

/** Creates the router mounted at /dev, which inspects and controls the fakes. */
export const createDevRouter = context => {
  const { clock, smsSender, logger } = context;
  const router = express.Router();
  router.use(createRequestLogger(logger), express.json());

  router.get('/', (request, response) => {
    response.send(renderDevPage(context));
  });

  router.get('/sms', (request, response) => {
    const { phone } = parseInput(sendOtpSchema, request.query);
    const message = smsSender.messages.findLast(sms => sms.phone === phone);
    response.json({ code: requireRow(message, `SMS to ${phone}`).code });
  });

  router.get('/clock', (request, response) => {
    response.json({ now: clock.getNow() });
  });

  router.put('/clock', (request, response) => {
    clock.setNow(parseInput(clockSchema, request.body).now);
    response.json({ now: clock.getNow() });
  });

  router.post('/jobs/run', async (request, response) => {
    await runJobsOnce(context);
    response.json({ now: clock.getNow() });
  });

  registerFakeGatewayRoutes(router, context);
  router.use(handleError);
  return router;
};
