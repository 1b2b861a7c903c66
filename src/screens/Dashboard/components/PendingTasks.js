import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/common';
import { usePermissions } from '../../../features/session/sessionHooks';
import { getToday } from '../../../utils/today';

/** The tasks that the current role can complete. Until the first payment, FirstSteps asks for the rate. */
export const PendingTasks = ({
  dashboard: { goldRate, joinRequestCount, latestPayments },
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPermitted = usePermissions();
  const isRateStale =
    isPermitted('goldRate:write') &&
    latestPayments.length > 0 &&
    goldRate !== null &&
    goldRate.date < getToday();
  const hasJoinRequests =
    isPermitted('membership:write') && joinRequestCount > 0;

  if (!isRateStale && !hasJoinRequests) {
    return null;
  }
  return (
    <ListCard>
      {isRateStale && (
        <ListRow
          icon="gold"
          iconTone="warning"
          title={t('dashboard.steps.setRate.title')}
          subtitle={t('dashboard.staleRate', { date: goldRate.date })}
          onPress={() => navigation.navigate('GoldRateEditor')}
        />
      )}
      {hasJoinRequests && (
        <ListRow
          icon="account-plus-outline"
          iconTone="gold"
          title={t('dashboard.joinRequests', { count: joinRequestCount })}
          onPress={() =>
            navigation.navigate('MembershipList', { status: 'pending' })
          }
        />
      )}
    </ListCard>
  );
};
