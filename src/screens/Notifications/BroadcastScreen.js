import { useTranslation } from 'react-i18next';
import { EmptyState, QueryScreen } from '../../components/common';
import { useGetBroadcastAudiencesQuery } from '../../features/notifications/notificationsApi';
import { useStaffRole } from '../../features/session/sessionHooks';
import { BroadcastForm } from './components/BroadcastForm';

export const BroadcastScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { shopId } = useStaffRole();
  const query = useGetBroadcastAudiencesQuery({ shopId });

  if (query.data?.recipientCount > 0) {
    return <BroadcastForm audiencesQuery={query} onSent={navigation.goBack} />;
  }
  return (
    <QueryScreen title={t('broadcasts.title')} query={query}>
      {() => (
        <EmptyState
          icon="bullhorn-outline"
          title={t('broadcasts.emptyTitle')}
          message={t('broadcasts.emptyHelp')}
          action={{
            label: t('broadcasts.emptyAction'),
            onPress: () => navigation.navigate('ShopCode'),
          }}
        />
      )}
    </QueryScreen>
  );
};
