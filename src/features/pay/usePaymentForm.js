import {
  getAmountErrorCode,
  getSuggestedAmount,
} from '@ponthuli/domain/paymentRules.js';
import {
  onlinePaymentSchema,
  upiPaymentSchema,
} from '@ponthuli/domain/schemas/onlinePayments.js';
import { useWatch } from 'react-hook-form';
import { useApiForm } from '../../hooks/useApiForm';
import { useIdempotentRequest } from '../payments/useIdempotentRequest';
import {
  useCreateOnlinePaymentMutation,
  useCreateUpiPaymentMutation,
} from './payApi';

const isAmountAccepted = (membership, amount) =>
  onlinePaymentSchema.shape.amount.safeParse(amount).success &&
  getAmountErrorCode(membership, amount) === null;

/**
 * Creates the payment sheet's form for method "gateway" or "upi". Returns { form,
 * acceptedAmount }; acceptedAmount is null while the terms do not accept the typed amount.
 */
export const usePaymentForm = ({ membership, method, onCreated }) => {
  const [createOnlinePayment] = useCreateOnlinePaymentMutation();
  const [createUpiPayment] = useCreateUpiPaymentMutation();
  const sendIdempotentRequest = useIdempotentRequest(
    `${method}:${membership.id}`,
  );
  const isUpi = method === 'upi';

  const sendPayment = data => {
    const createPayment = isUpi ? createUpiPayment : createOnlinePayment;
    return sendIdempotentRequest(headers =>
      createPayment({ data, headers }).unwrap(),
    );
  };

  const submitPayment = async data => {
    const payment = await sendPayment(data).catch(error => {
      // The reused key belongs to an order whose response was lost, so no checkout opened.
      if (!isUpi && error.code === 'IDEMPOTENCY_KEY_REUSED') {
        return sendPayment(data);
      }
      throw error;
    });
    onCreated(payment);
  };

  const form = useApiForm({
    schema: isUpi ? upiPaymentSchema : onlinePaymentSchema,
    defaultValues: {
      membershipId: membership.id,
      amount: getSuggestedAmount(membership),
      reference: '',
    },
    errorFields: { AMOUNT_BELOW_MINIMUM: 'amount' },
    onSubmit: submitPayment,
  });
  const amount = useWatch({ control: form.control, name: 'amount' });
  return {
    form,
    acceptedAmount: isAmountAccepted(membership, amount) ? amount : null,
  };
};
