import { getColumnLabel } from '@ponthuli/domain/sheets.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ListCard,
  ListRow,
  Notice,
} from '../../../components/common';
import { colors } from '../../../constants';
import { useLocale } from '../../../hooks/useLocale';

const PAGE_SIZE = 10;

const RowError = ({ rowNumber, column, code, value, ...details }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <ListRow
      title={t(column ? 'imports.rowWithColumn' : 'imports.row', {
        rowNumber,
        label: getColumnLabel(column, locale),
      })}
      badge={value ? { tone: 'error', label: value } : null}
    >
      <AppText color={colors.textSecondary}>
        {t(
          [
            `imports.rowErrors.${code}`,
            `validation.${code}`,
            'validation.INVALID_VALUE',
          ],
          details,
        )}
      </AppText>
    </ListRow>
  );
};

/** rowErrors holds the first of errorCount errors. */
export const RowErrorList = ({ rowErrors, errorCount }) => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasHiddenErrors = visibleCount < rowErrors.length;
  const unlistedCount = errorCount - rowErrors.length;

  return (
    <>
      <Notice
        tone="error"
        message={t('imports.errorCount', { count: errorCount })}
      />
      <ListCard>
        {rowErrors.slice(0, visibleCount).map((rowError, index) => (
          <RowError key={index} {...rowError} />
        ))}
      </ListCard>
      {hasHiddenErrors && (
        <Button
          variant="text"
          label={t('imports.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {!hasHiddenErrors && unlistedCount > 0 && (
        <Notice
          message={t('imports.unlistedErrors', { count: unlistedCount })}
        />
      )}
    </>
  );
};
