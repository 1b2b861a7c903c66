import { MAX_VERIFY_BATCH_SIZE } from '@ponthuli/domain/paymentRules.js';
import { ApiError } from '../../ApiError.js';
import { createBatchQueue } from '../../batchQueue.js';
import { verifyPaymentsAsStaff } from './verifyPayments.js';

/**
 * Creates the function that verifies one payment as staff and returns it with its bill.
 * A shop's verifications commit one at a time, because each locks its bill counter. So
 * overlapping calls by one actor share a transaction (group commit).
 */
export const createSingleVerifier = () => {
  const enqueue = createBatchQueue(MAX_VERIFY_BATCH_SIZE);

  return async (context, actor, { paymentId, reference }) => {
    const verifyBatch = paymentIds =>
      verifyPaymentsAsStaff(context, actor, { paymentIds, reference });
    // The error may be about another payment of the batch.
    const retryAlone = error => {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      return verifyBatch([paymentId]);
    };

    // A reference would be saved on every payment of a batch.
    const payments = reference
      ? await verifyBatch([paymentId])
      : await enqueue(JSON.stringify(actor), paymentId, verifyBatch).catch(
          retryAlone,
        );
    return payments.find(({ id }) => id === paymentId);
  };
};
