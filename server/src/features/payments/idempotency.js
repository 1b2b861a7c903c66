import {
  createEnumSchema,
  createTextSchema,
} from '@ponthuli/domain/schemas/fields.js';
import { z } from 'zod';
import { ApiError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { hashText } from '../../hash.js';
import { parseInput } from '../../validation.js';
import {
  lockIdempotencyKey,
  saveIdempotentResult,
} from './idempotencyQueries.js';

const headersSchema = z.object({
  'idempotency-key': createTextSchema(200),
  'idempotency-replay': createEnumSchema(['allow', 'reject']).optional(),
});

/**
 * Identifies a request by its user, Idempotency-Key header, route and parsed input. A client
 * that cannot tell a retry from a new payment sends "Idempotency-Replay: reject".
 */
export const parseIdempotency = (request, input) => {
  const headers = parseInput(headersSchema, request.headers);
  return {
    userId: request.user.id,
    key: headers['idempotency-key'],
    requestHash: hashText(JSON.stringify([request.route.path, input])),
    isReplayRejected: headers['idempotency-replay'] === 'reject',
  };
};

const assertReplayable = (storedKey, { requestHash, isReplayRejected }) => {
  if (isReplayRejected || !storedKey.requestHash.equals(requestHash)) {
    throw new ApiError(
      'IDEMPOTENCY_KEY_REUSED',
      `Idempotency-Key already created paymentIds=${storedKey.paymentIds}`,
      { savedAt: storedKey.createdAt },
    );
  }
};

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
    if (storedKey.paymentIds.length > 0) {
      assertReplayable(storedKey, idempotency);
      return { paymentIds: storedKey.paymentIds, isReplay: true };
    }
    const paymentIds = await createPayments(client);
    await saveIdempotentResult(client, idempotency, paymentIds);
    return { paymentIds, isReplay: false };
  });
