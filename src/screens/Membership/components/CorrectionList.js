import { formatDateTime } from '@ponthuli/domain/format.js';
import { useTranslation } from 'react-i18next';
import { AppText, ListCard, ListRow } from '../../../components/common';

export const CorrectionList = ({ corrections }) => {
  const { t, i18n } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('savings.corrections')}
      </AppText>
      <ListCard>
        {corrections.map(({ action, reason, createdAt }) => (
          <ListRow
            key={createdAt}
            title={t(`savings.correction.${action}`)}
            subtitle={formatDateTime(createdAt, i18n.language)}
          >
            <AppText>{reason}</AppText>
          </ListRow>
        ))}
      </ListCard>
    </>
  );
};
