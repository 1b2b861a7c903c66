import {
  sendOtpSchema,
  verifyOtpSchema,
} from '@ponthuli/domain/schemas/auth.js';
import { parseJsonBody } from '../../middleware/parseJsonBody.js';
import { parseInput } from '../../validation.js';
import { sendOtp } from './sendOtp.js';
import { signOutDevice, signOutOtherDevices } from './signOut.js';
import { verifyOtp } from './verifyOtp.js';

export const registerAuthRoutes = ({ router, publicRouter }, context) => {
  publicRouter.post(
    '/auth/otp/send',
    parseJsonBody,
    async (request, response) => {
      const { phone } = parseInput(sendOtpSchema, request.body);
      response.json(await sendOtp(context, { phone, clientIp: request.ip }));
    },
  );

  publicRouter.post(
    '/auth/otp/verify',
    parseJsonBody,
    async (request, response) => {
      const input = parseInput(verifyOtpSchema, request.body);
      response.json(await verifyOtp(context, input));
    },
  );

  router.post('/auth/sign-out', async (request, response) => {
    await signOutDevice(context, request.user.id, request.tokenHash);
    response.status(204).end();
  });

  router.post('/auth/sign-out-others', async (request, response) => {
    await signOutOtherDevices(context, request.user.id, request.tokenHash);
    response.status(204).end();
  });
};
