import { calculateGrams, formatRupees } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { AppText, Caption, Column, DetailRow, Row } from '../common';
import { AmountField } from '../forms';

/** amount is null while the typed amount is invalid, and rate22k while today has no rate. */
export const PaymentSummary = ({ membership, amount, rate22k }) => {
  const { t } = useTranslation();
  const {
    type,
    schemeName,
    holderName,
    passbookNumber,
    instalment,
    minInstalment,
  } = membership;
  return (
    <>
      <Row spread wrap>
        <Column style={styles.passbook}>
          <AppText variant="label">{schemeName}</AppText>
          <Caption>
            {t('common.nameWithPassbook', { name: holderName, passbookNumber })}
          </Caption>
        </Column>
        {instalment !== null && (
          <AppText variant="hero" color={colors.teal}>
            {formatRupees(instalment)}
          </AppText>
        )}
      </Row>
      {instalment === null && (
        <AmountField
          name="amount"
          label={t('pay.amount')}
          hint={t('errors.AMOUNT_BELOW_MINIMUM', { minInstalment })}
        />
      )}
      {type === 'goldWeight' && rate22k !== null && (
        <Column gap="xs" style={styles.gold}>
          <DetailRow
            label={t('common.rateToday', { purity: '22K' })}
            value={t('common.ratePerGram', { rate: rate22k })}
          />
          <DetailRow
            label={t('pay.goldToAdd')}
            value={
              amount === null
                ? '–'
                : t('common.grams', { grams: calculateGrams(amount, rate22k) })
            }
          />
        </Column>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  passbook: { flexShrink: 1 },
  gold: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.goldTint,
  },
});
