import { useTranslation } from 'react-i18next';
import { PaymentSummaryRow } from '../../components/cards/PaymentSummaryRow';
import { ListCard, PagedList, Screen } from '../../components/common';
import { useGetPaymentsInfiniteQuery } from '../../features/payments/paymentsApi';
import { useRecordPaymentAction } from '../../features/payments/useRecordPaymentAction';
import { useStaffRole } from '../../features/session/sessionHooks';

const renderPayment = ({ item }) => (
  <ListCard>
    <PaymentSummaryRow payment={item} />
  </ListCard>
);

/** route.params.filters holds query parameters of GET /payments. */
export const PaymentListScreen = ({ route }) => {
  const { title, filters } = route.params;
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const query = useGetPaymentsInfiniteQuery({ shopId, ...filters });
  const recordPaymentAction = useRecordPaymentAction();

  return (
    <Screen title={title} query={query} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderPayment}
        emptyState={{
          icon: 'receipt-text-outline',
          title: t('payments.list.empty'),
          message: t('payments.list.emptyHelp'),
          action: recordPaymentAction,
        }}
      />
    </Screen>
  );
};
