import { formatRupees } from '@ponthuli/domain/money.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  QueryFallback,
  Screen,
  Touchable,
} from '../../components/common';
import { getVisibleData } from '../../components/common/QueryFallback';
import { colors } from '../../constants';
import { useGetReportQuery } from '../../features/reports/reportsApi';
import {
  usePermissions,
  useStaffRole,
} from '../../features/session/sessionHooks';
import { getToday } from '../../utils/today';
import { DailyTotalsChart } from './components/DailyTotalsChart';
import { DateStepper } from './components/DateStepper';
import { NoCollections } from './components/NoCollections';
import { TotalsBreakdown } from './components/TotalsBreakdown';
import { UncountedTotals } from './components/UncountedTotals';

const CollectedCard = ({ report, onOpenPayments }) => {
  const { t } = useTranslation();
  const label = t('reports.collected');
  return (
    <Card>
      <Touchable onPress={() => onOpenPayments(label, { status: 'verified' })}>
        <AppText color={colors.textSecondary}>{label}</AppText>
        <AppText variant="hero">{formatRupees(report.collectedTotal)}</AppText>
      </Touchable>
      {report.dailyTotals.some(day => day.total > 0) && (
        <DailyTotalsChart dailyTotals={report.dailyTotals} />
      )}
    </Card>
  );
};

export const ReportsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const isPermitted = usePermissions();
  const [date, setDate] = useState(getToday);
  const [grouping, setGrouping] = useState('mode');
  const query = useGetReportQuery({ shopId, date });
  const report = getVisibleData(query);

  const openPayments = (label, filters) =>
    navigation.navigate('PaymentList', {
      title: t('reports.paymentListTitle', { label, date }),
      filters: { date, ...filters },
    });

  return (
    <Screen
      title={t('settings.menu.Reports')}
      query={query}
      footer={
        isPermitted('export:read') && (
          <Button
            variant="outline"
            icon="file-excel-outline"
            label={t('settings.menu.Export')}
            onPress={() => navigation.navigate('Export', { date })}
          />
        )
      }
    >
      <DateStepper date={date} onChange={setDate} />
      {report ? (
        <>
          <CollectedCard report={report} onOpenPayments={openPayments} />
          {report.collectedCount > 0 ? (
            <TotalsBreakdown
              report={report}
              grouping={grouping}
              onGroupingChange={setGrouping}
              onOpenPayments={openPayments}
            />
          ) : (
            <NoCollections date={date} onDateChange={setDate} />
          )}
          <UncountedTotals report={report} onOpenPayments={openPayments} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
};
