import { reasonInputSchema } from '@ponthuli/domain/schemas/fields.js';
import { verifyOnlinePaymentSchema } from '@ponthuli/domain/schemas/payments.js';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms';
import { FormDialog } from '../../../components/modals/FormDialog';
import {
  useRejectPaymentMutation,
  useReversePaymentMutation,
} from '../../../features/payments/paymentsApi';
import { showSuccess } from '../../../utils/messages';

/** action is "reject" or "reverse", the section of the dialog's translations. */
const ReasonDialog = ({ payment, action, message, sendRequest, onClose }) => {
  const { t } = useTranslation();

  const submitReason = async ({ reason }) => {
    await sendRequest({ paymentId: payment.id, reason }).unwrap();
    showSuccess(t(`payments.${action}.done`));
  };

  return (
    <FormDialog
      isDestructive
      title={t(`payments.${action}.title`, { amount: payment.amount })}
      message={message}
      confirmLabel={t(`payments.${action}.action`)}
      schema={reasonInputSchema}
      defaultValues={{ reason: '' }}
      onSubmit={submitReason}
      onClose={onClose}
    >
      <TextField name="reason" label={t('common.reason')} multiline />
    </FormDialog>
  );
};

export const RejectDialog = ({ payment, onClose }) => {
  const { t } = useTranslation();
  const [rejectPayment] = useRejectPaymentMutation();
  return (
    <ReasonDialog
      payment={payment}
      action="reject"
      message={t(
        payment.refundRequired
          ? 'payments.reject.refundMessage'
          : 'payments.reject.message',
      )}
      sendRequest={rejectPayment}
      onClose={onClose}
    />
  );
};

export const ReverseDialog = ({ payment, onClose }) => {
  const { t } = useTranslation();
  const [reversePayment] = useReversePaymentMutation();
  return (
    <ReasonDialog
      payment={payment}
      action="reverse"
      message={t('payments.reverse.message')}
      sendRequest={reversePayment}
      onClose={onClose}
    />
  );
};

export const BankReferenceDialog = ({ payment, onSubmit, onClose }) => {
  const { t } = useTranslation();
  return (
    <FormDialog
      icon="bank-outline"
      title={t('payments.bankReference.title', { amount: payment.amount })}
      message={t('payments.bankReference.message')}
      confirmLabel={t('payments.verify')}
      schema={verifyOnlinePaymentSchema}
      defaultValues={{ reference: '' }}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <TextField
        name="reference"
        label={t('payments.bankReference.label')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormDialog>
  );
};
