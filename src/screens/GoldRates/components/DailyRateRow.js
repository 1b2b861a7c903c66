import { formatDayMonth, formatWeekday } from '@ponthuli/domain/format.js';
import { formatRupees } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../components/cards/FigureRow';
import { AppText, Column, Icon } from '../../../components/common';
import { colors } from '../../../constants';
import { useLocale } from '../../../hooks/useLocale';

const RateWithChange = ({ dailyRate: { rate22k, change22k } }) => (
  <Column>
    <AppText weight="bold" align="right">
      {formatRupees(rate22k)}
    </AppText>
    {change22k !== 0 && (
      <AppText
        variant="caption"
        align="right"
        color={change22k > 0 ? colors.success : colors.error}
      >
        {`${change22k > 0 ? '+' : '−'}${formatRupees(Math.abs(change22k))}`}
      </AppText>
    )}
  </Column>
);

/** With onEditDate, the row is a button. */
export const DailyRateRow = ({ dailyRate, onEditDate }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { date, rate24k, isSet } = dailyRate;
  const buttonProps = onEditDate && {
    accessibilityHint: t('goldRates.edit'),
    onPress: () => onEditDate(date),
  };

  return (
    <FigureRow
      title={`${formatWeekday(date, locale)}, ${formatDayMonth(date, locale)}`}
      subtitle={isSet ? `24K ${formatRupees(rate24k)}` : t('goldRates.notSet')}
      {...buttonProps}
    >
      {isSet && <RateWithChange dailyRate={dailyRate} />}
      {onEditDate && (
        <Icon name={isSet ? 'pencil-outline' : 'plus'} size={20} />
      )}
    </FigureRow>
  );
};
