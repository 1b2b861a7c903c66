import {
  getSuggestedAmount,
  sumPaymentAmounts,
} from '@ponthuli/domain/paymentRules.js';
import { recordPaymentBatchSchema } from '@ponthuli/domain/schemas/payments.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '../../hooks/useApiForm';
import { showError, showSuccess } from '../../utils/messages';
import { getToday } from '../../utils/today';
import { useRecordPaymentsMutation } from './paymentsApi';
import { useIdempotentRequest } from './useIdempotentRequest';
import { useVerifyAndOpenBills } from './verificationHooks';

const ERROR_FIELDS = {
  AMOUNT_NOT_INSTALMENT: 'amount',
  AMOUNT_BELOW_MINIMUM: 'amount',
  CASH_LIMIT_REACHED: 'amount',
  PAYMENT_DATE_OUT_OF_RANGE: 'paymentDate',
};

/** Call the form's submitForm({ shouldVerify: true }) for "Save and verify". */
export const useRecordPaymentForm = membership => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [recordPayments] = useRecordPaymentsMutation();
  const verifyAndOpenBills = useVerifyAndOpenBills();
  const sendIdempotentRequest = useIdempotentRequest(`record:${membership.id}`);

  const savePayments = async data => {
    try {
      const { items } = await sendIdempotentRequest(headers =>
        recordPayments({ headers, data }).unwrap(),
      );
      return items;
    } catch (cause) {
      const error = {
        ...cause,
        details: { context: 'payment', ...cause.details },
      };
      // A user who left during the request cannot see the form's error.
      if (!navigation.isFocused()) {
        showError(error);
      }
      throw error;
    }
  };

  // The payments are saved, so the form must not stay open for another submit.
  const closeWithPendingPayments = (payments, verificationError) => {
    if (verificationError && navigation.isFocused()) {
      navigation.replace('UnverifiedPayment', {
        payments,
        error: verificationError,
      });
      return;
    }
    showSuccess(
      t('payments.record.saved', { amount: sumPaymentAmounts(payments) }),
    );
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const submitPayments = async (data, options) => {
    const payments = await savePayments(data);
    if (options?.shouldVerify) {
      await verifyAndOpenBills(payments).catch(error =>
        closeWithPendingPayments(payments, error),
      );
    } else {
      closeWithPendingPayments(payments);
    }
  };

  return useApiForm({
    schema: recordPaymentBatchSchema,
    defaultValues: {
      membershipId: membership.id,
      amount: getSuggestedAmount(membership),
      instalmentCount: 1,
      mode: 'cash',
      paymentDate: getToday(),
      reference: '',
    },
    errorFields: ERROR_FIELDS,
    onSubmit: submitPayments,
  });
};
