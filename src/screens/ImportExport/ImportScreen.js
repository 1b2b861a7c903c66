import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/common';
import { useViewCustomersAction } from '../../features/customers/customerActions';
import { useRegisterImport } from '../../features/importExport/useRegisterImport';
import { ImportButton } from './components/ImportButton';
import { ImportFileCard } from './components/ImportFileCard';
import { ImportIntro } from './components/ImportIntro';
import { ImportPreview } from './components/ImportPreview';
import { ImportTotalsCard } from './components/ImportTotalsCard';

export const ImportScreen = () => {
  const { t } = useTranslation();
  const viewCustomersAction = useViewCustomersAction();
  const registerImport = useRegisterImport();
  const { file, result, isDryRun, isUploading, pickFile } = registerImport;

  if (result && !isDryRun) {
    return (
      <Screen
        title={t('imports.title')}
        footer={<Button {...viewCustomersAction} />}
      >
        <EmptyState
          icon="check"
          tone="success"
          title={t('imports.doneTitle')}
          message={t('imports.doneHelp')}
        />
        <ImportTotalsCard totals={result} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('imports.title')}
      footer={<ImportButton {...registerImport} />}
    >
      {file ? (
        <ImportFileCard {...registerImport} />
      ) : (
        <ImportIntro onPickFile={pickFile} />
      )}
      {file && !isUploading && <ImportPreview {...registerImport} />}
    </Screen>
  );
};
