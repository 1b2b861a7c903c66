import { queryRow, queryRows } from '../../db/query.js';

/** Inserts the key or returns its existing row. Waits for a concurrent request with the same key. */
export const lockIdempotencyKey = (client, { userId, key, requestHash }, now) =>
  queryRow(
    client,
    `INSERT INTO idempotency_keys AS k (user_id, key, request_hash, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, key) DO UPDATE SET created_at = k.created_at
     RETURNING request_hash, payment_ids, created_at`,
    [userId, key, requestHash, now],
  );

export const saveIdempotentResult = (client, { userId, key }, paymentIds) =>
  queryRows(
    client,
    'UPDATE idempotency_keys SET payment_ids = $3 WHERE user_id = $1 AND key = $2',
    [userId, key, paymentIds],
  );
