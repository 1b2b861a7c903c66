import { BILL, PAYMENT, PENDING_PAYMENT } from './entities.js';

export const QUEUED_PAYMENT = { ...PENDING_PAYMENT, flags: [] };

const VERIFIED_PAYMENT = {
  ...PAYMENT,
  id: PENDING_PAYMENT.id,
  bill: { ...BILL, paymentId: PENDING_PAYMENT.id },
};

const QUEUE_TOTALS = { paymentCount: 1, total: 1000, cashTotal: 1000 };

export default {
  'GET /payments': { items: [PAYMENT], nextCursor: null },
  'GET /payments/:id': { ...QUEUED_PAYMENT, verifiedByName: null },
  'GET /verify-queue': {
    items: [QUEUED_PAYMENT],
    nextCursor: null,
    summary: {
      ...QUEUE_TOTALS,
      collectors: [
        {
          ...QUEUE_TOTALS,
          isPaidByCustomer: false,
          recordedBy: PAYMENT.recordedBy,
          recordedByName: PAYMENT.recordedByName,
        },
      ],
    },
  },
  'POST /payments/batch': { items: [PENDING_PAYMENT] },
  'POST /payments/verify': { items: [VERIFIED_PAYMENT] },
  'POST /payments/:id/verify': VERIFIED_PAYMENT,
  'POST /payments/:id/reject': {
    ...PENDING_PAYMENT,
    status: 'rejected',
    rejectReason: 'Cash not received',
  },
  'POST /payments/:id/reverse': {
    ...PAYMENT,
    status: 'reversed',
    reverseReason: 'Wrong passbook',
  },
};
