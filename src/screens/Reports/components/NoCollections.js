import { addDays } from '@ponthuli/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common';

export const NoCollections = ({ date, onDateChange }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cash-remove"
      title={t('reports.empty')}
      message={t('reports.emptyHelp')}
      action={{
        variant: 'outline',
        label: t('reports.seePreviousDay'),
        onPress: () => onDateChange(addDays(date, -1)),
      }}
    />
  );
};
