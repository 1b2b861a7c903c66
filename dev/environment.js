import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const ENV_FILE = new URL('../.env', import.meta.url);

/** Development defaults, overridden by .env and then by the process environment. */
export const DEV_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/ponthuli',
  HOST: '127.0.0.1',
  PORT: '4000',
  METRO_PORT: '8081',
  LOG_LEVEL: 'warn',
  TRUSTED_PROXIES: 'none',
  OTP_SECRET: 'development-only-secret-0123456789',
  ...(existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {}),
  ...process.env,
};
