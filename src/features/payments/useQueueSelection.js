import { MAX_VERIFY_BATCH_SIZE } from '@ponthuli/domain/paymentRules.js';
import { useState } from 'react';
import { useCanVerify } from './verificationHooks';

const needsReview = payment =>
  payment.flags.length > 0 || payment.isPaidByCustomer;

/**
 * Holds the selection among the queue's loaded payments. "Select all" skips the payments that
 * need review: the user selects each of those on its own.
 */
export const useQueueSelection = payments => {
  const canVerify = useCanVerify();
  const [isSelectedByDefault, setIsSelectedByDefault] = useState(false);
  const [overridesById, setOverridesById] = useState({});

  const isSelectable = payment =>
    payment.mode !== 'online' && canVerify(payment);
  const isRequested = payment =>
    overridesById[payment.id] ?? (isSelectedByDefault && !needsReview(payment));

  const selectablePayments = payments.filter(isSelectable);
  const routinePayments = selectablePayments.filter(
    payment => !needsReview(payment),
  );
  const selectedPayments = selectablePayments
    .filter(isRequested)
    .slice(0, MAX_VERIFY_BATCH_SIZE);

  return {
    selectedPayments,
    isSelectable,
    canSelectAll: routinePayments.length > 0,
    isAllSelected: routinePayments.every(isRequested),
    reviewCount: payments.length - routinePayments.length,
    setSelected: (paymentId, isSelected) =>
      setOverridesById(overrides => ({
        ...overrides,
        [paymentId]: isSelected,
      })),
    selectAll: () => {
      setIsSelectedByDefault(true);
      setOverridesById(
        Object.fromEntries(selectedPayments.map(({ id }) => [id, true])),
      );
    },
    clearSelection: () => {
      setIsSelectedByDefault(false);
      setOverridesById({});
    },
  };
};
