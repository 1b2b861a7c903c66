import { useTranslation } from 'react-i18next';
import {
  AppText,
  Caption,
  Card,
  Column,
  IconButton,
  IconCircle,
  ProgressBar,
  Row,
} from '../../../components/common';
import { colors } from '../../../constants';

export const ImportFileCard = ({
  file,
  sheetName,
  uploadFraction,
  isUploading,
  isDryRun,
  pickFile,
}) => {
  const { t } = useTranslation();
  const processingLabel = t(isDryRun ? 'imports.checking' : 'imports.saving');

  return (
    <Card>
      <Row>
        <IconCircle name="file-excel-outline" />
        <Column fill>
          <AppText variant="label">{file.name}</AppText>
          {sheetName ? (
            <Caption>{t('imports.sheetName', { sheetName })}</Caption>
          ) : null}
        </Column>
        {!isUploading && (
          <IconButton
            icon="folder-open-outline"
            label={t('imports.chooseFile')}
            onPress={pickFile}
          />
        )}
      </Row>
      {isUploading && (
        <>
          <ProgressBar fraction={uploadFraction} />
          <AppText color={colors.textSecondary}>
            {uploadFraction < 1
              ? t('imports.uploading', {
                  percent: Math.round(uploadFraction * 100),
                })
              : processingLabel}
          </AppText>
        </>
      )}
    </Card>
  );
};
