import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10000;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

export const createPool = (databaseUrl, logger) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Compiling a query takes longer than running any of these.
    options: '-c jit=off',
    types,
  });
  // A lost connection emits 'error', which ends the process if nothing listens.
  const logConnectionError = error =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
};
