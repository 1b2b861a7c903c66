import { XLSX_MIME_TYPE } from '@ponthuli/domain/sheets.js';
import { useAdapters } from '../../context/AdaptersContext';
import { useLocale } from '../../hooks/useLocale';
import { useStaffRole } from '../session/sessionHooks';
import { useDownloadWorkbookMutation } from './importExportApi';

/** Returns a function that downloads a workbook of the current shop and opens the share sheet. */
export const useShareWorkbook = () => {
  const { fileStorage, fileSharer } = useAdapters();
  const { shopId } = useStaffRole();
  const locale = useLocale();
  const [downloadWorkbook] = useDownloadWorkbookMutation();

  return async ({ url, params, fileName }) => {
    const request = downloadWorkbook({
      url,
      params: { ...params, shopId, locale },
    });
    // reset removes the file's content from the store.
    const base64 = await request.unwrap().finally(request.reset);
    const uri = await fileStorage.writeFile({ fileName, base64 });
    await fileSharer.shareFile({ uri, fileName, mimeType: XLSX_MIME_TYPE });
  };
};
