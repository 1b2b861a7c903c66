import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/common';
import { CountBadge } from '../../../components/common/TabBar';
import { spacing } from '../../../constants';
import { useUnreadCount } from '../../../features/notifications/useUnreadCount';

export const NotificationButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      variant="header"
      label={
        unreadCount > 0
          ? t('dashboard.unreadNotifications', { unreadCount })
          : t('common.tabs.notifications')
      }
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
};

const styles = StyleSheet.create({
  badge: { top: spacing.xs, left: spacing.xl },
});
