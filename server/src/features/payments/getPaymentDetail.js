import { requireCustomerOrStaff } from '../access/authorize.js';
import { getUserName } from '../users/userQueries.js';
import { listPaymentFlags } from './paymentFlagQueries.js';
import { getPayment } from './paymentQueries.js';

export const getPaymentDetail = async (db, user, paymentId) => {
  const payment = await getPayment(db, paymentId);
  await requireCustomerOrStaff(db, user, payment);
  const { status, customerId, verifiedBy } = payment;
  // A flag would tell a customer that another customer used the same reference.
  const hasFlags = status === 'pending' && customerId !== user.id;
  return {
    ...payment,
    flags: hasFlags ? await listPaymentFlags(db, paymentId) : [],
    verifiedByName: verifiedBy ? await getUserName(db, verifiedBy) : null,
  };
};
