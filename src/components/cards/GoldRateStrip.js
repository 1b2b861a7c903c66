import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { getToday } from '../../utils/today';
import { AppText, Notice, Row, Touchable } from '../common';

/** Returns "22K today", or "22K as of 5 Jan 2027" for an older rate. */
export const describeRateDate = (t, purity, date) =>
  t(date === getToday() ? 'common.rateToday' : 'common.rateAsOf', {
    purity,
    date,
  });

/** Shows a shop's latest 22K rate, and opens its history. */
export const GoldRateStrip = ({ shop: { id, goldRate } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!goldRate) {
    return <Notice tone="gold" message={t('common.rateNotSet')} />;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('RateHistory', { shopId: id })}
      style={styles.strip}
    >
      <Row spread wrap>
        <AppText color={colors.goldText}>
          {describeRateDate(t, '22K', goldRate.date)}
        </AppText>
        <AppText weight="bold" color={colors.goldText}>
          {t('common.ratePerGram', { rate: goldRate.rate22k })}
        </AppText>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.goldTint,
  },
});
