import {
  MAX_VERIFY_BATCH_SIZE,
  sumPaymentAmounts,
} from '@ponthuli/domain/paymentRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Divider, PagedList, Screen } from '../../components/common';
import { getVisibleData } from '../../components/common/QueryFallback';
import {
  useGetVerifyQueueInfiniteQuery,
  useVerifyPaymentsMutation,
} from '../../features/payments/paymentsApi';
import { useQueueSelection } from '../../features/payments/useQueueSelection';
import { useRecordPaymentAction } from '../../features/payments/useRecordPaymentAction';
import { useVerifyAction } from '../../features/payments/verificationHooks';
import {
  usePermissions,
  useStaffRole,
} from '../../features/session/sessionHooks';
import { showSuccess } from '../../utils/messages';
import { CashTotal } from './components/CashTotal';
import {
  CollectorFilter,
  getCollectorFilters,
} from './components/CollectorFilter';
import { NewBillsCard } from './components/NewBillsCard';
import { QueueRow } from './components/QueueRow';
import { SelectAllRow } from './components/SelectAllRow';

export const VerifyQueueScreen = () => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const isPermitted = usePermissions();
  const isVerifier = isPermitted('payment:verify');
  const recordPaymentAction = useRecordPaymentAction();
  const [verifyPayments] = useVerifyPaymentsMutation();
  const [collector, setCollector] = useState(null);
  const [verifiedPayments, setVerifiedPayments] = useState([]);

  const query = useGetVerifyQueueInfiniteQuery({
    shopId,
    limit: MAX_VERIFY_BATCH_SIZE,
    ...getCollectorFilters(collector),
  });
  const payments =
    getVisibleData(query)?.pages.flatMap(page => page.items) ?? [];
  // Every filter has the same summary, so the previous one stays while another loads.
  const summary = query.data?.pages[0].summary;
  const selection = useQueueSelection(payments);
  const { selectedPayments } = selection;
  const selectedTotal = sumPaymentAmounts(selectedPayments);

  const selectCollector = nextCollector => {
    setCollector(nextCollector);
    setVerifiedPayments([]);
    selection.clearSelection();
    if (nextCollector) {
      selection.selectAll();
    }
  };

  const [verifySelection, isVerifying] = useVerifyAction(async () => {
    const paymentIds = selectedPayments.map(payment => payment.id);
    const { items } = await verifyPayments({ shopId, paymentIds }).unwrap();
    selection.clearSelection();
    setVerifiedPayments(items);
    showSuccess(t('payments.verified', { amount: selectedTotal }));
  });

  const renderPayment = ({ item, index }) => (
    <QueueRow
      payment={item}
      isFirst={index === 0}
      isLast={index === payments.length - 1}
      isVerifier={isVerifier}
      isRecorderShown={isVerifier && !collector}
      isSelectable={selection.isSelectable(item)}
      isSelected={selectedPayments.includes(item)}
      onSelect={isSelected => selection.setSelected(item.id, isSelected)}
    />
  );

  const renderHeader = () =>
    isVerifier ? (
      <>
        <CollectorFilter
          summary={summary}
          collector={collector}
          onChange={selectCollector}
        />
        <NewBillsCard payments={verifiedPayments} />
        <SelectAllRow selection={selection} />
      </>
    ) : (
      <CashTotal
        label={t('payments.queue.ownCash')}
        amount={summary.cashTotal}
      />
    );

  const describeEmptyQueue = () =>
    collector && summary?.paymentCount > 0
      ? {
          title: t('payments.queue.emptyFilter'),
          message: t('payments.queue.emptyFilterHelp', {
            paymentCount: summary.paymentCount,
          }),
          action: {
            label: t('payments.queue.showAll'),
            onPress: () => selectCollector(null),
          },
        }
      : {
          title: t('payments.queue.empty'),
          message: t('payments.queue.emptyHelp'),
          action: recordPaymentAction,
        };

  const verifyButton = (
    <Button
      requiresNetwork
      disabled={selectedPayments.length === 0}
      isLoading={isVerifying}
      label={
        selectedPayments.length > 0
          ? t('payments.queue.verifySelection', {
              amount: selectedTotal,
              paymentCount: selectedPayments.length,
            })
          : t('payments.queue.selectToVerify')
      }
      onPress={verifySelection}
    />
  );

  return (
    <Screen
      title={t(isVerifier ? 'payments.queue.title' : 'payments.queue.ownTitle')}
      query={query}
      isScrollable={false}
      footer={
        payments.length > 0 &&
        (isVerifier ? verifyButton : <Button {...recordPaymentAction} />)
      }
    >
      <PagedList
        query={query}
        header={summary && renderHeader()}
        renderItem={renderPayment}
        ItemSeparatorComponent={Divider}
        emptyState={{
          icon: 'check-decagram-outline',
          tone: 'success',
          ...describeEmptyQueue(),
        }}
      />
    </Screen>
  );
};
