import { formatGrams } from '@ponthuli/domain/format.js';
import { formatDecimal, formatRupees } from '@ponthuli/domain/money.js';
import { getColumnLabel } from '@ponthuli/domain/sheets.js';
import { useTranslation } from 'react-i18next';
import { AppText, Column, HeroCard, Row } from '../../../components/common';
import { colors } from '../../../constants';
import { useLocale } from '../../../hooks/useLocale';

export const ImportTotalsCard = ({ totals }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const figures = [
    {
      column: 'paidTotal',
      text: formatRupees(totals.paidTotal),
      color: colors.white,
    },
    {
      column: 'grams',
      text: formatGrams(totals.gramsAccrued, locale),
      color: colors.gold,
    },
  ];

  return (
    <HeroCard>
      <Column accessible>
        <AppText color={colors.textOnTeal}>{t('imports.newPassbooks')}</AppText>
        <AppText variant="hero" color={colors.white}>
          {formatDecimal(totals.createdCount)}
        </AppText>
      </Column>
      <Row gap="xxl" wrap>
        {figures.map(({ column, text, color }) => (
          <Column key={column} accessible>
            <AppText variant="caption" color={colors.textOnTeal}>
              {getColumnLabel(column, locale)}
            </AppText>
            <AppText variant="title" color={color}>
              {text}
            </AppText>
          </Column>
        ))}
      </Row>
      {totals.skippedCount > 0 && (
        <AppText color={colors.textOnTeal}>
          {t('imports.skipped', { count: totals.skippedCount })}
        </AppText>
      )}
    </HeroCard>
  );
};
