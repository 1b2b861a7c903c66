import { formatRupees, sumDecimals } from '@ponthuli/domain/money.js';
import { FUNDED_STATUSES } from '@ponthuli/domain/schedule.js';
import { useTranslation } from 'react-i18next';
import { AppText, Column, HeroCard, Row } from '../../../components/common';
import { colors } from '../../../constants';

export const SavingsSummary = ({ memberships }) => {
  const { t } = useTranslation();
  const fundedMemberships = memberships.filter(({ status }) =>
    FUNDED_STATUSES.includes(status),
  );
  if (fundedMemberships.length === 0) {
    return null;
  }
  const paidTotal = sumDecimals(
    fundedMemberships.map(membership => membership.paidTotal),
  );
  const grams = sumDecimals(
    fundedMemberships.map(membership => membership.gramsAccrued),
  );

  return (
    <HeroCard>
      <Row spread wrap>
        <Column accessible>
          <AppText color={colors.textOnTeal}>{t('savings.totalSaved')}</AppText>
          <AppText variant="hero" color={colors.white}>
            {formatRupees(paidTotal)}
          </AppText>
        </Column>
        {grams > 0 && (
          <Column accessible>
            <AppText color={colors.textOnTeal}>{t('savings.gold')}</AppText>
            <AppText variant="figure" color={colors.gold}>
              {t('common.grams', { grams })}
            </AppText>
          </Column>
        )}
      </Row>
    </HeroCard>
  );
};
