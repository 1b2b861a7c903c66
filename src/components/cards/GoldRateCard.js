import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, spacing } from '../../constants';
import {
  AppText,
  Caption,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Touchable,
} from '../common';
import { describeRateDate } from './GoldRateStrip';

// Fits a five-digit rate. A longer label wraps, so the figures stay side by side.
const MIN_FIGURE_WIDTH = 98;

const RateFigure = ({ purity, date, rate }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Column style={[styles.figure, { width: MIN_FIGURE_WIDTH * fontScale }]}>
      <Caption>{describeRateDate(t, purity, date)}</Caption>
      <AppText variant="heading" color={colors.goldText}>
        {t('common.ratePerGram', { rate })}
      </AppText>
    </Column>
  );
};

/** Shows a shop's latest rate, which may be null, and opens its history. onEdit adds a button. */
export const GoldRateCard = ({ shopId, goldRate, onEdit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <Column fill>
        {goldRate ? (
          <Touchable
            accessibilityHint={t('goldRates.history')}
            onPress={() => navigation.navigate('RateHistory', { shopId })}
            style={styles.historyButton}
          >
            <Row gap="sm" wrap style={styles.figures}>
              <RateFigure
                purity="22K"
                date={goldRate.date}
                rate={goldRate.rate22k}
              />
              <RateFigure
                purity="24K"
                date={goldRate.date}
                rate={goldRate.rate24k}
              />
            </Row>
            {!onEdit && <Icon name="chart-line" color={colors.textSecondary} />}
          </Touchable>
        ) : (
          <AppText color={colors.textSecondary}>
            {t('common.rateNotSet')}
          </AppText>
        )}
      </Column>
      {onEdit && (
        <IconButton
          icon="pencil-outline"
          variant="tint"
          label={t('goldRates.edit')}
          onPress={onEdit}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  historyButton: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1 },
  figure: { flexGrow: 1, flexShrink: 1 },
});
