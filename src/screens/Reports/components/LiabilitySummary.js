import { formatRupees } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { AppText, Column, HeroCard } from '../../../components/common';
import { colors } from '../../../constants';

const OwedFigure = ({ label, value, color, note }) => (
  <Column accessible>
    <AppText color={colors.textOnTeal}>{label}</AppText>
    <AppText variant="hero" color={color}>
      {value}
    </AppText>
    {note && (
      <AppText variant="caption" color={colors.textOnTeal}>
        {note}
      </AppText>
    )}
  </Column>
);

export const LiabilitySummary = ({ report }) => {
  const { t } = useTranslation();
  const { rupeesOwed, gramsOwed, goldPaidTotal, goldValue, goldRate } = report;
  return (
    <HeroCard>
      <Column gap="md">
        <OwedFigure
          label={t('reports.liability.rupeesOwed')}
          value={formatRupees(rupeesOwed)}
          color={colors.white}
        />
        {gramsOwed > 0 && (
          <OwedFigure
            label={t('reports.liability.gramsOwed')}
            value={t('common.grams', { grams: gramsOwed })}
            color={colors.gold}
            note={
              goldRate &&
              t('reports.liability.goldValue', {
                goldValue,
                goldPaidTotal,
                date: goldRate.date,
              })
            }
          />
        )}
      </Column>
    </HeroCard>
  );
};
