import { createFakeId, PENDING_PAYMENT, USER } from './entities.js';

const CUSTOMER_PAYMENT = {
  ...PENDING_PAYMENT,
  id: createFakeId(45),
  isPaidByCustomer: true,
  recordedBy: USER.id,
  recordedByName: null,
};

export const ONLINE_PAYMENT = {
  ...CUSTOMER_PAYMENT,
  mode: 'online',
  orderId: 'order_1',
  checkoutUrl: 'https://gateway.example/checkout/order_1',
};

export const UPI_PAYMENT = {
  ...CUSTOMER_PAYMENT,
  mode: 'upiManual',
  reference: '700812345678',
};

export default {
  'POST /payments/online': ONLINE_PAYMENT,
  'POST /payments/upi': UPI_PAYMENT,
};
