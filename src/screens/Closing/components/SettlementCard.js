import { toBusinessDate } from '@ponthuli/domain/dates.js';
import { formatDate } from '@ponthuli/domain/format.js';
import { formatRupees, sumDecimals } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  DetailRow,
  SectionHeading,
} from '../../../components/common';
import { colors, radii, spacing } from '../../../constants';
import { useLocale } from '../../../hooks/useLocale';

const describeEntitlement = (
  t,
  { settlementType, paidTotal, gramsAccrued, bonusAmount },
) => {
  if (settlementType === 'refund' || gramsAccrued === 0) {
    return formatRupees(sumDecimals([paidTotal, bonusAmount]));
  }
  const grams = t('common.grams', { grams: gramsAccrued });
  return bonusAmount > 0 ? `${grams} + ${formatRupees(bonusAmount)}` : grams;
};

/** Shows a recorded settlement, or the preview of one, which has no closedAt. */
export const SettlementCard = ({ settlement }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const {
    settlementType,
    paidTotal,
    gramsAccrued,
    rate22k,
    bonusAmount,
    invoiceNumber,
    note,
    closedAt,
  } = settlement;
  return (
    <Card>
      <SectionHeading>{t('closing.settlement')}</SectionHeading>
      {closedAt && (
        <DetailRow
          label={t('closing.closedOn')}
          value={formatDate(toBusinessDate(closedAt), locale)}
        />
      )}
      <DetailRow label={t('savings.paid')} value={formatRupees(paidTotal)} />
      {gramsAccrued > 0 && (
        <DetailRow
          label={t('savings.gold')}
          value={t('common.grams', { grams: gramsAccrued })}
        />
      )}
      {rate22k > 0 && (
        <DetailRow
          label={t('closing.dayRate')}
          value={t('common.ratePerGram', { rate: rate22k })}
        />
      )}
      <DetailRow label={t('closing.bonus')} value={formatRupees(bonusAmount)} />
      {invoiceNumber && (
        <DetailRow label={t('closing.invoiceNumber')} value={invoiceNumber} />
      )}
      <Column accessible style={styles.entitlement}>
        <AppText variant="caption" color={colors.goldText}>
          {t(`closing.entitlement.${settlementType}`)}
        </AppText>
        <AppText variant="figure" color={colors.goldText}>
          {describeEntitlement(t, settlement)}
        </AppText>
      </Column>
      {note && <AppText color={colors.textSecondary}>{note}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  entitlement: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.goldTint,
  },
});
