const deferredStatementsByClient = new WeakMap();

/**
 * Calls sendStatement() at the end of client's transaction and sends COMMIT without waiting for
 * the result, so that the statement's locks are not held across a round trip. sendStatement must
 * send exactly one statement, synchronously. If it fails, PostgreSQL rolls back instead.
 */
export const deferUntilCommit = (client, sendStatement) => {
  deferredStatementsByClient.get(client).push(sendStatement);
};

/** Runs callback(client) in a transaction and returns its result after the commit. */
export const runInTransaction = async (pool, callback) => {
  const client = await pool.connect();
  const deferredStatements = [];
  deferredStatementsByClient.set(client, deferredStatements);
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await Promise.all([
      ...deferredStatements.map(sendStatement => sendStatement()),
      client.query('COMMIT'),
    ]);
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(cause => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // With an error argument, the pool discards the connection.
    client.release(rollbackError);
  }
};
