import { queryBatches } from '../../db/queryBatches.js';
import { runInTransaction } from '../../db/transaction.js';
import { AUDIT_COVERAGE_QUERIES } from './auditCoverageQueries.js';
import { AUDIT_ROW_QUERIES } from './auditRowQueries.js';
import {
  MEMBERSHIP_TOTALS_QUERY,
  SETTLEMENT_QUERY,
} from './balanceCheckQueries.js';
import { BILL_QUERY, BILL_SEQUENCE_QUERIES } from './billCheckQueries.js';
import { listBalanceMismatches } from './listBalanceMismatches.js';
import { startReadOnlySnapshot } from './snapshotQueries.js';

/** Each query selects one `message` per violation. */
const QUERIES_BY_INVARIANT = {
  balance: [SETTLEMENT_QUERY],
  bill: [BILL_QUERY],
  billSequence: BILL_SEQUENCE_QUERIES,
  audit: [...AUDIT_COVERAGE_QUERIES, ...AUDIT_ROW_QUERIES],
};

/**
 * Calls onViolation({ invariant, message }) for each violation. It reads one snapshot through
 * cursors, so servers can keep writing and memory does not grow with the data.
 */
export const findViolations = (pool, onViolation) =>
  runInTransaction(pool, async client => {
    const checkRows = async (invariant, query, getMessages) => {
      for await (const rows of queryBatches(client, query)) {
        for (const message of rows.flatMap(getMessages)) {
          onViolation({ invariant, message });
        }
      }
    };

    await startReadOnlySnapshot(client);
    await checkRows('balance', MEMBERSHIP_TOTALS_QUERY, listBalanceMismatches);
    for (const [invariant, queries] of Object.entries(QUERIES_BY_INVARIANT)) {
      for (const query of queries) {
        await checkRows(invariant, query, row => row.message);
      }
    }
  });
