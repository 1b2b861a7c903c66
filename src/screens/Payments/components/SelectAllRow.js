import { useTranslation } from 'react-i18next';
import { AppText, Caption, Column } from '../../../components/common';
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
          <Caption>
            {t('payments.queue.exceptReview', { count: selection.reviewCount })}
          </Caption>
        )}
      </Column>
    </Checkbox>
  );
};
