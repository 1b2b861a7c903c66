import { formatMonthYear } from '@ponthuli/domain/format.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  EmptyState,
  ListCard,
  Notice,
  QueryScreen,
} from '../../components/common';
import { useViewCustomersAction } from '../../features/customers/customerActions';
import { useGetLiabilityQuery } from '../../features/reports/reportsApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { LiabilityRow } from './components/LiabilityRow';
import { LiabilitySummary } from './components/LiabilitySummary';

const LiabilityReport = ({ report }) => {
  const { t, i18n } = useTranslation();
  const [currentMonth, ...nextMonths] = report.maturities;
  return (
    <>
      <LiabilitySummary report={report} />
      <AppText role="heading" variant="heading">
        {t('reports.liability.byScheme')}
      </AppText>
      <ListCard>
        {report.totalsByScheme.map(totals => (
          <LiabilityRow
            key={totals.schemeId}
            title={totals.schemeName}
            totals={totals}
          />
        ))}
      </ListCard>
      <AppText role="heading" variant="heading">
        {t('reports.liability.byMaturity')}
      </AppText>
      <ListCard>
        <LiabilityRow
          title={t('reports.liability.matured')}
          totals={report.matured}
        />
        <LiabilityRow
          title={t('reports.liability.currentMonth')}
          totals={currentMonth}
        />
        {nextMonths.map(totals => (
          <LiabilityRow
            key={totals.month}
            title={formatMonthYear(totals.month, i18n.language)}
            totals={totals}
          />
        ))}
      </ListCard>
      <Notice message={t('reports.liability.note')} />
    </>
  );
};

export const LiabilityScreen = () => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const viewCustomersAction = useViewCustomersAction();
  const query = useGetLiabilityQuery({ shopId });

  return (
    <QueryScreen title={t('settings.menu.Liability')} query={query}>
      {report =>
        report.membershipCount > 0 ? (
          <LiabilityReport report={report} />
        ) : (
          <EmptyState
            icon="scale-balance"
            title={t('reports.liability.empty')}
            message={t('reports.liability.emptyHelp')}
            action={viewCustomersAction}
          />
        )
      }
    </QueryScreen>
  );
};
