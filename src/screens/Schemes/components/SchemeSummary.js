import { formatRupees } from '@ponthuli/domain/money.js';
import { projectScheme } from '@ponthuli/domain/schemeProjection.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  DetailRow,
  Divider,
  HeroCard,
  Notice,
} from '../../../components/common';
import { colors } from '../../../constants';

export const SchemeSummary = ({ scheme, shopName }) => {
  const { t } = useTranslation();
  const { type, instalment, minInstalment, months, bonusRule } = scheme;
  const { paidTotal, bonusAmount, maturityValue } = projectScheme(scheme);
  const describeAmount = amount =>
    t(instalment ? 'common.rupees' : 'common.fromRupees', { amount });

  return (
    <>
      <HeroCard>
        <AppText color={colors.textOnTeal}>{shopName}</AppText>
        <AppText variant="hero" color={colors.gold}>
          {formatRupees(instalment ?? minInstalment)}
        </AppText>
        <AppText variant="label" color={colors.white}>
          {t(instalment ? 'schemes.eachMonth' : 'schemes.orMoreEachMonth', {
            duration: t('schemes.monthCount', { count: months }),
          })}
        </AppText>
      </HeroCard>
      <Card>
        <DetailRow
          label={t('schemes.youPay')}
          value={describeAmount(paidTotal)}
        />
        {bonusAmount > 0 && (
          <DetailRow
            label={t('schemes.bonus')}
            value={describeAmount(bonusAmount)}
          />
        )}
        <Divider />
        <DetailRow
          label={t('schemes.youGet')}
          value={
            type === 'goldWeight'
              ? t('schemes.savedGold')
              : describeAmount(maturityValue)
          }
        />
        {bonusRule && (
          <Notice tone="gold" icon="gift-outline" message={bonusRule} />
        )}
      </Card>
    </>
  );
};
