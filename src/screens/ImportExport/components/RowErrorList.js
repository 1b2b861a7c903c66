import { getColumnLabel } from '@ponthuli/domain/sheets.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Button,
  Column,
  ListCard,
  ListRow,
  Notice,
  Row,
} from '../../../components/common';
import { colors } from '../../../constants';

const PAGE_SIZE = 10;

const RowError = ({ rowNumber, column, code, value, ...details }) => {
  const { t, i18n } = useTranslation();
  return (
    <ListRow
      title={t(column ? 'imports.rowWithColumn' : 'imports.row', {
        rowNumber,
        label: getColumnLabel(column, i18n.language),
      })}
    >
      <Column gap="xs">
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
        {value ? (
          <Row>
            <Badge tone="error" label={value} />
          </Row>
        ) : null}
      </Column>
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
