import { calculateMembershipBonus } from '@ponthuli/domain/bonus.js';
import { formatDate } from '@ponthuli/domain/format.js';
import { formatRupees, multiplyAmount } from '@ponthuli/domain/money.js';
import {
  countUnpaidInstalments,
  isMatured,
} from '@ponthuli/domain/schedule.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroFigure } from '../../../components/cards/HeroFigure';
import { AppText, Caption, HeroCard, Row } from '../../../components/common';
import { colors, spacing } from '../../../constants';
import { useLocale } from '../../../hooks/useLocale';
import { getToday } from '../../../utils/today';

export const BalanceCard = ({ membership }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const {
    holderName,
    passbookNumber,
    paidTotal,
    gramsAccrued,
    instalment,
    minInstalment,
    status,
  } = membership;
  const { goldRate } = membership.shop;
  const isGold = membership.type === 'goldWeight';
  const isClosed = status === 'closed';
  const expectedBonus = isClosed ? 0 : calculateMembershipBonus(membership);
  const unpaidAmount = multiplyAmount(
    instalment ?? minInstalment,
    countUnpaidInstalments(membership),
  );

  return (
    <HeroCard>
      <AppText color={colors.textOnTeal}>
        {t('savings.holderWithPassbook', { holderName, passbookNumber })}
      </AppText>
      <AppText variant="hero" color={isGold ? colors.gold : colors.white}>
        {isGold
          ? t('common.grams', { grams: gramsAccrued })
          : formatRupees(paidTotal)}
      </AppText>
      {!isGold && (
        <Caption color={colors.textOnTeal}>{t('savings.paidSoFar')}</Caption>
      )}
      {gramsAccrued > 0 && goldRate && !isClosed && (
        <AppText variant="caption" color={colors.textOnTeal}>
          {t(
            goldRate.date === getToday()
              ? 'savings.worthToday'
              : 'savings.worthAsOf',
            {
              amount: Math.round(
                multiplyAmount(goldRate.rate22k, gramsAccrued),
              ),
              date: goldRate.date,
            },
          )}
        </AppText>
      )}
      <Row gap="xs" spread wrap style={styles.figures}>
        {isGold && (
          <HeroFigure
            label={t('savings.paid')}
            value={formatRupees(paidTotal)}
          />
        )}
        {status === 'active' && (
          <HeroFigure
            label={t('savings.toPay')}
            value={t(instalment ? 'common.rupees' : 'common.fromRupees', {
              amount: unpaidAmount,
            })}
          />
        )}
        {expectedBonus > 0 && (
          <HeroFigure
            label={t('savings.expectedBonus')}
            value={formatRupees(expectedBonus)}
          />
        )}
        {!isClosed && (
          <HeroFigure
            label={t(
              isMatured(membership, getToday())
                ? 'savings.matured'
                : 'savings.matures',
            )}
            value={formatDate(membership.maturityDate, locale)}
          />
        )}
      </Row>
    </HeroCard>
  );
};

const styles = StyleSheet.create({ figures: { marginTop: spacing.sm } });
