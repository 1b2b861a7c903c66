import { createTextSchema } from '@ponthuli/domain/schemas/fields.js';
import { z } from 'zod';
import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { hashText } from '../../hash.js';
import { parseInput } from '../../validation.js';
import {
  lockIdempotencyKey,
  saveIdempotentResult,
} from './idempotencyQueries.js';

const headersSchema = z.object({ 'idempotency-key': createTextSchema(200) });

/** Identifies a request by its user, Idempotency-Key header, route and parsed input. */
export const parseIdempotency = (request, input) => ({
  userId: request.user.id,
  key: parseInput(headersSchema, request.headers)['idempotency-key'],
  requestHash: hashText(JSON.stringify([request.route.path, input])),
});

/**
 * Runs createPayments(client), which returns payment ids, in a transaction and at most
 * once per idempotency key. Returns { paymentIds, isReplay }.
 */
export const createPaymentsOnce = (
  { pool, clock },
  idempotency,
  createPayments,
) =>
  runInTransaction(pool, async client => {
    const storedKey = await lockIdempotencyKey(
      client,
      idempotency,
      clock.getNow(),
    );
    if (!storedKey.requestHash.equals(idempotency.requestHash)) {
      throw new ApiError(
        'IDEMPOTENCY_KEY_REUSED',
        'Idempotency-Key was already used with a different request',
      );
    }
    if (storedKey.paymentIds.length > 0) {
      return { paymentIds: storedKey.paymentIds, isReplay: true };
    }
    const paymentIds = await createPayments(client);
    await saveIdempotentResult(client, idempotency, paymentIds);
    return { paymentIds, isReplay: false };
  });
