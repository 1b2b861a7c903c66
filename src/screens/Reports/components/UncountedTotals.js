import { formatRupees } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeading } from '../../../components/common';

/** The day's pending and reversed payments, which are not collections. */
export const UncountedTotals = ({ report, onOpenPayments }) => {
  const { t } = useTranslation();
  const rows = [
    {
      status: 'pending',
      icon: 'clock-outline',
      tone: 'warning',
      total: report.pendingTotal,
      count: report.pendingCount,
    },
    {
      status: 'reversed',
      icon: 'undo-variant',
      tone: 'error',
      total: report.reversedTotal,
      count: report.reversedCount,
    },
  ].filter(row => row.count > 0);

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading>{t('reports.uncounted')}</SectionHeading>
      <ListCard>
        {rows.map(({ status, icon, tone, total, count }) => {
          const label = t(`terms.paymentStatus.${status}`);
          return (
            <ListRow
              key={status}
              icon={icon}
              iconTone={tone}
              title={formatRupees(total)}
              subtitle={`${label} · ${count}`}
              onPress={() => onOpenPayments(label, { status })}
            />
          );
        })}
      </ListCard>
    </>
  );
};
