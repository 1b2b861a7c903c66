import { formatRupees, multiplyAmount } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { describeRateDate } from '../../../components/cards/GoldRateStrip';
import { HeroFigure } from '../../../components/cards/HeroFigure';
import { AppText, HeroCard, Row } from '../../../components/common';
import { colors } from '../../../constants';

const GRAMS_PER_SOVEREIGN = 8;

export const LatestRateCard = ({ goldRate: { date, rate22k, rate24k } }) => {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <AppText color={colors.textOnTeal}>
        {describeRateDate(t, '22K', date)}
      </AppText>
      <AppText variant="hero" color={colors.gold}>
        {t('common.ratePerGram', { rate: rate22k })}
      </AppText>
      <Row gap="xxl" wrap>
        <HeroFigure
          label={t('goldRates.sovereign')}
          value={formatRupees(multiplyAmount(rate22k, GRAMS_PER_SOVEREIGN))}
        />
        <HeroFigure
          label="24K"
          value={t('common.ratePerGram', { rate: rate24k })}
        />
      </Row>
    </HeroCard>
  );
};
