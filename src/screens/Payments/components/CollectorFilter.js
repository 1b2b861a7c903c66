import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common';
import { describeRecorder } from '../../../features/payments/describePayment';
import { CashTotal } from './CashTotal';

const ALL_COLLECTORS = 'all';

const getOptionValue = ({ recordedBy }) => recordedBy ?? 'customers';

/** Returns the query parameters for a row of summary.collectors, or none for null. */
export const getCollectorFilters = collector =>
  collector
    ? {
        recordedBy: collector.recordedBy,
        isPaidByCustomer: collector.isPaidByCustomer,
      }
    : {};

/** Selects a row of summary.collectors, or null for all, and shows its cash total. */
export const CollectorFilter = ({ summary, collector, onChange }) => {
  const { t } = useTranslation();
  const rowsByValue = new Map(
    summary.collectors.map(row => [getOptionValue(row), row]),
  );
  const value = collector ? getOptionValue(collector) : ALL_COLLECTORS;
  // The selected collector stays listed after their last payment is verified.
  if (collector && !rowsByValue.has(value)) {
    rowsByValue.set(value, { ...collector, paymentCount: 0, cashTotal: 0 });
  }
  if (rowsByValue.size === 0) {
    return null;
  }

  const options = [
    {
      value: ALL_COLLECTORS,
      label: `${t('payments.queue.all')} ${summary.paymentCount}`,
    },
    ...Array.from(rowsByValue.values(), row => ({
      value: getOptionValue(row),
      label: `${describeRecorder(t, row)} ${row.paymentCount}`,
    })),
  ];

  return (
    <>
      <SegmentedControl
        options={options}
        value={value}
        onChange={nextValue => onChange(rowsByValue.get(nextValue) ?? null)}
      />
      {collector ? (
        <CashTotal
          label={t('payments.queue.collectorCash', {
            name: describeRecorder(t, collector),
          })}
          amount={rowsByValue.get(value).cashTotal}
        />
      ) : (
        <CashTotal
          label={t('payments.queue.allCash')}
          amount={summary.cashTotal}
        />
      )}
    </>
  );
};
