import { formatRupees } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../components/cards/FigureRow';
import { AppText, Column } from '../../../components/common';
import { colors } from '../../../constants';

export const LiabilityRow = ({
  title,
  totals: { membershipCount, rupeesOwed, gramsOwed },
}) => {
  const { t } = useTranslation();
  const isGoldOnly = gramsOwed > 0 && rupeesOwed === 0;
  return (
    <FigureRow
      title={title}
      subtitle={t('reports.liability.passbookCount', {
        count: membershipCount,
      })}
    >
      <Column>
        {!isGoldOnly && (
          <AppText weight="bold" align="right">
            {formatRupees(rupeesOwed)}
          </AppText>
        )}
        {gramsOwed > 0 && (
          <AppText weight="bold" align="right" color={colors.goldText}>
            {t('common.grams', { grams: gramsOwed })}
          </AppText>
        )}
      </Column>
    </FigureRow>
  );
};
