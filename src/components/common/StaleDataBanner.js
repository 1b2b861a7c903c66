import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { getVisibleData } from './QueryFallback';

/** Says when the query's data was fetched, if the phone is offline or the refresh failed. */
export const StaleDataBanner = ({ query }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline() || query.error?.code === 'OFFLINE';

  if (!getVisibleData(query) || !(isOffline || query.error)) {
    return null;
  }
  return (
    <Row gap="sm" aria-live="polite" style={styles.banner}>
      <Icon
        name={isOffline ? 'wifi-off' : 'sync-alert'}
        size={18}
        color={colors.warning}
      />
      <AppText variant="caption" weight="semiBold" color={colors.warning}>
        {t(isOffline ? 'common.offlineSince' : 'common.staleSince', {
          updatedAt: query.fulfilledTimeStamp,
        })}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
});
