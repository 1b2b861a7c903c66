/** Runs callback(client) in a transaction and returns its result after the commit. */
export const runInTransaction = async (pool, callback) => {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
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
