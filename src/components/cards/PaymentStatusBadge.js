import { useTranslation } from 'react-i18next';
import { Badge } from '../common';

const STATUS_TONES = {
  pending: 'warning',
  verified: 'success',
  rejected: 'error',
  failed: 'error',
  reversed: 'error',
};

export const PaymentStatusBadge = ({ payment: { status, refundRequired } }) => {
  const { t } = useTranslation();
  const isRefundDue = refundRequired && status === 'pending';
  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={t(
        isRefundDue ? 'savings.refundDue' : `terms.paymentStatus.${status}`,
      )}
    />
  );
};
