import { queryRow, queryRows } from '../../db/query.js';

const CHALLENGE_COLUMNS =
  'phone, code_hash, expires_at, failed_attempt_count, locked_until';

export const lockClientIp = (client, clientIp) =>
  queryRow(client, 'SELECT pg_advisory_xact_lock(hashtext($1))', [clientIp]);

export const lockChallenge = (client, phone) =>
  queryRow(
    client,
    `SELECT ${CHALLENGE_COLUMNS} FROM otp_challenges WHERE phone = $1 FOR UPDATE`,
    [phone],
  );

export const lockOrCreateChallenge = (client, phone) =>
  queryRow(
    client,
    `INSERT INTO otp_challenges (phone) VALUES ($1)
     ON CONFLICT (phone) DO UPDATE SET phone = excluded.phone
     RETURNING ${CHALLENGE_COLUMNS}`,
    [phone],
  );

export const updateChallenge = (client, challenge) =>
  queryRows(
    client,
    `UPDATE otp_challenges
     SET code_hash = $2, expires_at = $3, failed_attempt_count = $4, locked_until = $5
     WHERE phone = $1`,
    [
      challenge.phone,
      challenge.codeHash,
      challenge.expiresAt,
      challenge.failedAttemptCount,
      challenge.lockedUntil,
    ],
  );

export const deleteChallenge = (client, phone) =>
  queryRows(client, 'DELETE FROM otp_challenges WHERE phone = $1', [phone]);

export const listSendsSince = (db, { phone, clientIp, since }) =>
  queryRows(
    db,
    `SELECT phone, client_ip, sent_at FROM otp_sends
     WHERE (phone = $1 OR client_ip = $2) AND sent_at > $3
     ORDER BY sent_at`,
    [phone, clientIp, since],
  );

export const insertSend = async (client, { phone, clientIp, sentAt }) => {
  const { id } = await queryRow(
    client,
    'INSERT INTO otp_sends (phone, client_ip, sent_at) VALUES ($1, $2, $3) RETURNING id',
    [phone, clientIp, sentAt],
  );
  return id;
};

export const deleteSend = (db, sendId) =>
  queryRows(db, 'DELETE FROM otp_sends WHERE id = $1', [sendId]);

export const deleteOtpRowsBefore = async (db, cutoff) => {
  await queryRows(db, 'DELETE FROM otp_sends WHERE sent_at < $1', [cutoff]);
  await queryRows(db, 'DELETE FROM otp_challenges WHERE expires_at < $1', [
    cutoff,
  ]);
};
