import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PaymentSummaryRow } from '../../../components/cards/PaymentSummaryRow';
import { ListCard, ListRow, SectionHeading } from '../../../components/common';

export const LatestPayments = ({ payments }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const openAllPayments = () =>
    navigation.navigate('PaymentList', {
      title: t('dashboard.allPayments'),
      filters: {},
    });

  return (
    <>
      <SectionHeading>{t('dashboard.latestPayments')}</SectionHeading>
      <ListCard>
        {payments.map(payment => (
          <PaymentSummaryRow key={payment.id} payment={payment} />
        ))}
        {payments.length > 0 ? (
          <ListRow
            title={t('dashboard.allPayments')}
            onPress={openAllPayments}
          />
        ) : (
          <ListRow
            icon="receipt-text-outline"
            title={t('savings.noPayments')}
            subtitle={t('payments.list.emptyHelp')}
          />
        )}
      </ListCard>
    </>
  );
};
