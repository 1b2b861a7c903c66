import {
  listDailyRates,
  RATE_HISTORY_DAYS,
} from '@ponthuli/domain/goldRate.js';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ListCard,
  QueryScreen,
  SectionHeading,
} from '../../components/common';
import { useGetGoldRatesQuery } from '../../features/goldRates/goldRatesApi';
import {
  usePermissions,
  useStaffRole,
} from '../../features/session/sessionHooks';
import { getToday } from '../../utils/today';
import { DailyRateRow } from './components/DailyRateRow';
import { LatestRateCard } from './components/LatestRateCard';
import { RateChartCard } from './components/RateChartCard';

const RateHistory = ({ goldRates, onEditDate }) => {
  const { t } = useTranslation();
  const dailyRates = listDailyRates(goldRates, getToday());
  return (
    <>
      <LatestRateCard goldRate={goldRates[0]} />
      {dailyRates.length > 1 && <RateChartCard dailyRates={dailyRates} />}
      <SectionHeading>{t('goldRates.dayByDay')}</SectionHeading>
      <ListCard>
        {dailyRates.map(dailyRate => (
          <DailyRateRow
            key={dailyRate.date}
            dailyRate={dailyRate}
            onEditDate={onEditDate}
          />
        ))}
      </ListCard>
    </>
  );
};

export const RateHistoryScreen = ({ navigation, route }) => {
  const { shopId } = route.params;
  const { t } = useTranslation();
  const staffRole = useStaffRole();
  const isPermitted = usePermissions();
  const query = useGetGoldRatesQuery({ shopId, limit: RATE_HISTORY_DAYS });
  const canEdit = staffRole?.shopId === shopId && isPermitted('goldRate:write');

  const openEditor = date => navigation.navigate('GoldRateEditor', { date });

  return (
    <QueryScreen
      query={query}
      title={t('goldRates.title')}
      renderFooter={() =>
        canEdit && (
          <Button
            requiresNetwork
            icon="pencil-outline"
            label={t('goldRates.setToday')}
            onPress={() => openEditor(getToday())}
          />
        )
      }
    >
      {goldRates =>
        goldRates.length > 0 ? (
          <RateHistory
            goldRates={goldRates}
            onEditDate={canEdit ? openEditor : undefined}
          />
        ) : (
          <EmptyState
            icon="gold"
            tone="gold"
            title={t('common.rateNotSet')}
            message={t('goldRates.emptyHelp')}
            action={{
              variant: 'outline',
              label: t('catalogue.checkAgain'),
              onPress: query.refetch,
            }}
          />
        )
      }
    </QueryScreen>
  );
};
