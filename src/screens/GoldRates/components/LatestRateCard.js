import { formatRupees, multiplyAmount } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { describeRateDate } from '../../../components/cards/GoldRateStrip';
import { AppText, Column, HeroCard, Row } from '../../../components/common';
import { colors } from '../../../constants';

const GRAMS_PER_SOVEREIGN = 8;

export const LatestRateCard = ({ goldRate: { date, rate22k, rate24k } }) => {
  const { t } = useTranslation();
  const figures = [
    {
      label: t('goldRates.sovereign'),
      value: formatRupees(multiplyAmount(rate22k, GRAMS_PER_SOVEREIGN)),
    },
    { label: '24K', value: t('common.ratePerGram', { rate: rate24k }) },
  ];

  return (
    <HeroCard>
      <AppText color={colors.textOnTeal}>
        {describeRateDate(t, '22K', date)}
      </AppText>
      <AppText variant="hero" color={colors.gold}>
        {t('common.ratePerGram', { rate: rate22k })}
      </AppText>
      <Row gap="xxl" wrap>
        {figures.map(({ label, value }) => (
          <Column key={label} accessible>
            <AppText variant="caption" color={colors.textOnTeal}>
              {label}
            </AppText>
            <AppText weight="bold" color={colors.white}>
              {value}
            </AppText>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
};
