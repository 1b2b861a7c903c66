import { useTranslation } from 'react-i18next';
import { AppText, Column } from '../../../components/common';
import { colors } from '../../../constants';
import { Checkbox } from './Checkbox';

/** selection comes from useQueueSelection. */
export const SelectAllRow = ({ selection }) => {
  const { t } = useTranslation();
  if (!selection.canSelectAll) {
    return null;
  }
  return (
    <Checkbox
      label={t('payments.queue.selectAll')}
      isChecked={selection.isAllSelected}
      onChange={
        selection.isAllSelected ? selection.clearSelection : selection.selectAll
      }
    >
      <Column fill>
        <AppText variant="label">{t('payments.queue.selectAll')}</AppText>
        {selection.reviewCount > 0 && (
          <AppText variant="caption" color={colors.textSecondary}>
            {t('payments.queue.exceptReview', { count: selection.reviewCount })}
          </AppText>
        )}
      </Column>
    </Checkbox>
  );
};
