import { formatDateTime } from '@ponthuli/domain/format.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ListCard,
  ListRow,
  SectionHeading,
} from '../../../components/common';
import { useLocale } from '../../../hooks/useLocale';

export const CorrectionList = ({ corrections }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <>
      <SectionHeading>{t('savings.corrections')}</SectionHeading>
      <ListCard>
        {corrections.map(({ action, reason, createdAt }) => (
          <ListRow
            key={createdAt}
            title={t(`savings.correction.${action}`)}
            subtitle={formatDateTime(createdAt, locale)}
          >
            <AppText>{reason}</AppText>
          </ListRow>
        ))}
      </ListCard>
    </>
  );
};
