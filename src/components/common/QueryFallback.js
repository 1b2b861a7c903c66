import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants';
import { translateError } from '../../utils/messages';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';

const SKELETON_CARD_KEYS = [1, 2, 3];

/** Returns the data to show. Cached data stays after a failed refresh, unless access ended. */
export const getVisibleData = ({ currentData, error }) =>
  [403, 404].includes(error?.status) ? undefined : currentData;

/** Shows the error or the loading skeleton of a query that has no data. */
export const QueryFallback = ({ query: { error, isFetching, refetch } }) => {
  const { t } = useTranslation();

  if (error && !isFetching) {
    const isOffline = error.code === 'OFFLINE';
    return (
      <EmptyState
        icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
        title={t(isOffline ? 'common.offline' : 'common.loadFailed')}
        message={isOffline ? t('common.offlineHelp') : translateError(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md"
    >
      {SKELETON_CARD_KEYS.map(key => (
        <Card key={key}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
          <View style={styles.line} />
        </Card>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  line: {
    height: 14,
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  shortLine: { width: '45%' },
});
