import { findViolations } from '../../server/src/features/invariants/findViolations.js';

/** Returns "invariant: message" for each violation in a test server's database. */
export const listViolations = async ({ context }) => {
  const violations = [];
  await findViolations(context.pool, ({ invariant, message }) =>
    violations.push(`${invariant}: ${message}`),
  );
  return violations;
};
