import { formatDate, formatGrams } from '@ponthuli/domain/format.js';
import { formatRupees } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow } from '../../../components/common';
import { useLocale } from '../../../hooks/useLocale';

export const PaymentFacts = ({ payment }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { amount, grams, holderName, passbookNumber, paymentDate, mode } =
    payment;
  const facts = [
    [t('pay.amount'), formatRupees(amount)],
    [
      t('documents.bill.goldAdded'),
      payment.status === 'verified' &&
        grams !== null &&
        formatGrams(grams, locale),
    ],
    [
      t('documents.passbook'),
      t('common.nameWithPassbook', { name: holderName, passbookNumber }),
    ],
    [t('pay.result.date'), formatDate(paymentDate, locale)],
    [t('documents.mode'), t(`terms.paymentMode.${mode}`)],
    [t('documents.bill.reference'), payment.reference],
    [t('pay.result.recordedBy'), payment.recordedByName],
    [t('pay.result.shopNote'), payment.rejectReason ?? payment.reverseReason],
  ];
  return (
    <Card>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
    </Card>
  );
};
