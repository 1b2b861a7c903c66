import { formatMonthYear } from '@ponthuli/domain/format.js';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListCard,
  Notice,
  QueryScreen,
  SectionHeading,
} from '../../components/common';
import { useViewCustomersAction } from '../../features/customers/customerActions';
import { useGetLiabilityQuery } from '../../features/reports/reportsApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useLocale } from '../../hooks/useLocale';
import { LiabilityRow } from './components/LiabilityRow';
import { LiabilitySummary } from './components/LiabilitySummary';

const LiabilityReport = ({ report }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const [currentMonth, ...nextMonths] = report.maturities;
  return (
    <>
      <LiabilitySummary report={report} />
      <SectionHeading>{t('reports.liability.byScheme')}</SectionHeading>
      <ListCard>
        {report.totalsByScheme.map(totals => (
          <LiabilityRow
            key={totals.schemeId}
            title={totals.schemeName}
            totals={totals}
          />
        ))}
      </ListCard>
      <SectionHeading>{t('reports.liability.byMaturity')}</SectionHeading>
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
            title={formatMonthYear(totals.month, locale)}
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
