import { useTranslation } from 'react-i18next';
import { getPaymentOutcome } from '../../features/pay/paymentOutcome';
import { Notice, Touchable } from '../common';

const UNCONFIRMED_OUTCOMES = ['awaitingGateway', 'awaitingShop'];

/** Warns of the latest unconfirmed payment, so that the customer does not pay twice. */
export const PendingPaymentNotice = ({ payments, onOpen }) => {
  const { t } = useTranslation();
  const payment = payments.find(candidate =>
    UNCONFIRMED_OUTCOMES.includes(getPaymentOutcome(candidate)),
  );
  if (!payment) {
    return null;
  }
  return (
    <Touchable onPress={() => onOpen(payment)}>
      <Notice
        tone="warning"
        icon="clock-outline"
        message={t('pay.earlierPayment', {
          amount: payment.amount,
          date: payment.paymentDate,
        })}
      />
    </Touchable>
  );
};
