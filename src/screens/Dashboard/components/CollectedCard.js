import { formatRupees } from '@ponthuli/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, HeroCard, Icon, Row } from '../../../components/common';
import { colors } from '../../../constants';

export const CollectedCard = ({
  dashboard: { collectedToday, collectedCount, pendingTotal },
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = [
    t('dashboard.paymentCount', { count: collectedCount }),
    pendingTotal > 0 && t('dashboard.pendingTotal', { amount: pendingTotal }),
  ];

  return (
    <HeroCard onPress={() => navigation.navigate('Reports')}>
      <Row spread>
        <AppText color={colors.textOnTeal}>
          {t('dashboard.collectedToday')}
        </AppText>
        <Icon name="chevron-right" size={20} color={colors.textOnTeal} />
      </Row>
      <AppText variant="hero" color={colors.white}>
        {formatRupees(collectedToday)}
      </AppText>
      <AppText variant="caption" color={colors.textOnTeal}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </HeroCard>
  );
};
