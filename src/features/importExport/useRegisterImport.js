import { MAX_IMPORT_BYTES } from '@ponthuli/domain/sheets.js';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import { useAction } from '../../hooks/useAction';
import { showError } from '../../utils/messages';
import { useStaffRole } from '../session/sessionHooks';
import { useImportRegisterMutation } from './importExportApi';

/** Holds the picked file, the user's column choices and the server's latest response to them. */
export const useRegisterImport = () => {
  const { shopId } = useStaffRole();
  const { fileStorage } = useAdapters();
  const [importRegister, { data, error, isLoading, originalArgs }] =
    useImportRegisterMutation();
  const [file, setFile] = useState(null);
  // Only the user's own choices. The server detects the other columns.
  const [mappingOverrides, setMappingOverrides] = useState({});
  const [uploadFraction, setUploadFraction] = useState(0);

  const layout = data ?? error?.details;
  const columnMapping = { ...layout?.columnMapping, ...mappingOverrides };

  const uploadFile = options => {
    setUploadFraction(0);
    return importRegister({
      shopId,
      file,
      columnMapping: mappingOverrides,
      onProgress: setUploadFraction,
      ...options,
    });
  };

  const [pickFile] = useAction(async () => {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) {
      return;
    }
    const [{ name, size, mimeType, uri: sourceUri }] = assets;
    if (size > MAX_IMPORT_BYTES) {
      showError({ code: 'IMPORT_TOO_LARGE' });
      return;
    }
    // Sign-out deletes the files in fileStorage, but not the picker's own copy.
    const uri = await fileStorage.copyFile({ fileName: 'register', sourceUri });
    const pickedFile = { uri, name, mimeType };
    setFile(pickedFile);
    setMappingOverrides({});
    await uploadFile({ file: pickedFile, columnMapping: {}, dryRun: true });
  });

  /** Reads column from the file's column at index, or from none if index is null. */
  const mapColumn = (column, index) => {
    const overrides = { ...mappingOverrides };
    const previousColumn = Object.keys(columnMapping).find(
      key => columnMapping[key] === index,
    );
    if (index !== null && previousColumn) {
      overrides[previousColumn] = null;
    }
    setMappingOverrides({ ...overrides, [column]: index });
  };

  return {
    file,
    result: data,
    error,
    fileColumns: layout?.fileColumns,
    sheetName: layout?.sheetName,
    columnMapping,
    uploadFraction,
    isUploading: isLoading,
    isDryRun: originalArgs?.dryRun ?? true,
    hasUncheckedMapping:
      JSON.stringify(mappingOverrides) !==
      JSON.stringify(originalArgs?.columnMapping ?? {}),
    pickFile,
    mapColumn,
    checkFile: () => uploadFile({ dryRun: true }),
    importFile: () => uploadFile({ dryRun: false }),
  };
};
