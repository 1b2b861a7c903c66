const MAX_ATTEMPTS = 8;

/** Enqueues a job in the caller's transaction, so it exists only if that commits. */
export const enqueueJob = (client, name, payload) =>
  client.query('SELECT graphile_worker.add_job($1, $2, max_attempts := $3)', [
    name,
    JSON.stringify(payload),
    MAX_ATTEMPTS,
  ]);
