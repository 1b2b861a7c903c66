// Checks the database at DATABASE_URL and prints one line per violation. The exit code is
// 0 with no violation, 1 with any, and 2 if the check could not run.
import { createPool } from './src/db/pool.js';
import { findViolations } from './src/features/invariants/findViolations.js';
import { createLogger } from './src/logger.js';

const printViolations = async databaseUrl => {
  if (!databaseUrl) {
    throw new Error('DATABASE_URL is required');
  }
  const pool = createPool(databaseUrl, createLogger('silent'));
  let violationCount = 0;
  try {
    await findViolations(pool, ({ invariant, message }) => {
      violationCount += 1;
      console.log(`${invariant}: ${message}`);
    });
  } finally {
    await pool.end();
  }
  console.log(`Violations: ${violationCount}`);
  return violationCount;
};

try {
  const violationCount = await printViolations(process.env.DATABASE_URL);
  process.exitCode = violationCount > 0 ? 1 : 0;
} catch (error) {
  console.error(`Cannot check the invariants. ${error.message || error.code}`);
  process.exitCode = 2;
}
