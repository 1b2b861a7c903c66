import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { useConfirm } from '../../../context/ConfirmContext';

/** The next step of an import. Its props come from useRegisterImport. */
export const ImportButton = ({
  file,
  result,
  error,
  isUploading,
  hasUncheckedMapping,
  pickFile,
  checkFile,
  importFile,
}) => {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const canRetry = error && !error.code?.startsWith('IMPORT_');

  const confirmImport = async () => {
    const { paidTotal, gramsAccrued } = result;
    const isConfirmed = await confirmAction({
      icon: 'file-import-outline',
      title: t('imports.confirmTitle'),
      message: t('imports.confirmMessage', { paidTotal, gramsAccrued }),
      confirmLabel: t('imports.confirm'),
    });
    if (isConfirmed) {
      importFile();
    }
  };

  const getButtonProps = () => {
    if (isUploading) {
      return { label: t('imports.pleaseWait'), isLoading: true };
    }
    if (hasUncheckedMapping || canRetry) {
      return { label: t('imports.checkAgain'), onPress: checkFile };
    }
    if (result?.createdCount > 0) {
      return {
        label: t('imports.importCount', { count: result.createdCount }),
        onPress: confirmImport,
      };
    }
    return {
      label: t(file ? 'imports.chooseAnotherFile' : 'imports.chooseFile'),
      onPress: pickFile,
    };
  };

  return <Button requiresNetwork {...getButtonProps()} />;
};
