import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common';
import { translateError } from '../../../utils/messages';
import { ColumnMappingList } from './ColumnMappingList';
import { ImportTotalsCard } from './ImportTotalsCard';
import { RowErrorList } from './RowErrorList';

export const ImportPreview = ({
  result,
  error,
  fileColumns,
  columnMapping,
  isDryRun,
  hasUncheckedMapping,
  mapColumn,
}) => {
  const { t } = useTranslation();
  const hasRowErrors = error?.code === 'IMPORT_INVALID';

  return (
    <>
      {result && !hasUncheckedMapping && <ImportTotalsCard totals={result} />}
      {hasRowErrors && <RowErrorList {...error.details} />}
      {error && !hasRowErrors && (
        <Notice tone="error" message={translateError(error)} />
      )}
      {error?.code === 'OFFLINE' && !isDryRun && (
        <Notice message={t('imports.retryIsSafe')} />
      )}
      {fileColumns && (
        <ColumnMappingList
          fileColumns={fileColumns}
          columnMapping={columnMapping}
          onChange={mapColumn}
        />
      )}
    </>
  );
};
