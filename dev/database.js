import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { DEV_ENVIRONMENT } from './environment.js';

const UNDEFINED_DATABASE_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 10000;

const getDatabaseIdentifier = databaseUrl =>
  pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );

const replaceDatabaseName = (databaseUrl, databaseName) => {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
};

const runStatement = async (connectionString, statement) => {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
};

const createDatabase = databaseUrl =>
  runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`,
  );

export const dropDatabase = databaseUrl =>
  runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`,
  );

export const createDatabaseIfMissing = async databaseUrl => {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE_CODE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
};

/** Creates an empty database on the DATABASE_URL server and returns its URL. */
export const createTemporaryDatabase = async () => {
  const databaseName = `ponthuli_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(
    DEV_ENVIRONMENT.DATABASE_URL,
    databaseName,
  );
  await createDatabase(databaseUrl);
  return databaseUrl;
};
