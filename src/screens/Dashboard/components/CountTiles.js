import { formatDecimal } from '@ponthuli/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Caption, Card, Icon, Row } from '../../../components/common';
import { colors, radii, spacing } from '../../../constants';

// At a font scale of 1. With a large font, each tile takes a whole row.
const MIN_TILE_WIDTH = 110;

const CountTile = ({ icon, count, label, onPress }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      aria-label={`${label}: ${count}`}
      onPress={onPress}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
    >
      <Row wrap>
        <View style={styles.icon}>
          <Icon name={icon} size={20} color={colors.white} />
        </View>
        <AppText variant="figure">{formatDecimal(count)}</AppText>
      </Row>
      <Caption>{label}</Caption>
    </Card>
  );
};

export const CountTiles = ({ dashboard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDues = dueStatus =>
    navigation.navigate('MembershipList', { dueStatus });

  return (
    <View style={styles.grid}>
      <CountTile
        icon="check-decagram-outline"
        count={dashboard.pendingPaymentCount}
        label={t('dashboard.toVerify')}
        onPress={() => navigation.navigate('VerifyTab')}
      />
      <CountTile
        icon="calendar-today"
        count={dashboard.dueTodayCount}
        label={t('dashboard.dueToday')}
        onPress={() => openDues('dueToday')}
      />
      <CountTile
        icon="clock-alert-outline"
        count={dashboard.overdueCount}
        label={t('dashboard.overdue')}
        onPress={() => openDues('overdue')}
      />
      <CountTile
        icon="ring"
        count={dashboard.maturedCount}
        label={t('dashboard.matured')}
        onPress={() => openDues('matured')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexBasis: '40%', flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  icon: {
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.teal,
  },
});
