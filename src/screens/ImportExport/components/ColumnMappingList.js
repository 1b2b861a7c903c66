import {
  getColumnLabel,
  IMPORT_COLUMNS,
  REQUIRED_IMPORT_COLUMNS,
} from '@ponthuli/domain/sheets.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  Icon,
  ListCard,
  ListRow,
  Notice,
  SectionHeading,
} from '../../../components/common';
import { colors } from '../../../constants';
import { useLocale } from '../../../hooks/useLocale';
import { ColumnPickerSheet } from './ColumnPickerSheet';

export const ColumnMappingList = ({ fileColumns, columnMapping, onChange }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const [editedColumn, setEditedColumn] = useState(null);
  const options = fileColumns.map(({ index, header, sample }) => ({
    index,
    sample,
    header: header || t('imports.unnamedColumn', { number: index + 1 }),
  }));
  const unusedHeaders = options
    .filter(({ index }) => !Object.values(columnMapping).includes(index))
    .map(({ header }) => header);

  const getRowProps = column => {
    const option = options.find(({ index }) => index === columnMapping[column]);
    if (option) {
      return {
        leading: <Icon name="check-circle" color={colors.success} />,
        subtitle: [option.header, option.sample].filter(Boolean).join(': '),
      };
    }
    return REQUIRED_IMPORT_COLUMNS.includes(column)
      ? {
          leading: <Icon name="alert-circle" color={colors.error} />,
          subtitle: t('imports.chooseColumn'),
        }
      : {
          leading: (
            <Icon name="minus-circle-outline" color={colors.inputBorder} />
          ),
          subtitle: t('imports.notInFile'),
        };
  };

  const selectIndex = index => {
    onChange(editedColumn, index);
    setEditedColumn(null);
  };

  return (
    <>
      <Column>
        <SectionHeading>{t('imports.columnsTitle')}</SectionHeading>
        <AppText color={colors.textSecondary}>
          {t('imports.columnsHelp')}
        </AppText>
      </Column>
      {unusedHeaders.length > 0 && (
        <Notice
          tone="warning"
          message={t('imports.unusedColumns', {
            headers: unusedHeaders.join(', '),
          })}
        />
      )}
      <ListCard>
        {IMPORT_COLUMNS.map(column => (
          <ListRow
            key={column}
            title={getColumnLabel(column, locale)}
            onPress={() => setEditedColumn(column)}
            {...getRowProps(column)}
          />
        ))}
      </ListCard>
      {editedColumn && (
        <ColumnPickerSheet
          title={getColumnLabel(editedColumn, locale)}
          options={[
            ...options,
            { index: null, header: t('imports.notInFile') },
          ]}
          selectedIndex={columnMapping[editedColumn]}
          onSelect={selectIndex}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
};
