import { captureRef } from 'react-native-view-shot';
import { useAdapters } from '../../context/AdaptersContext';

/** Renders documents on the phone, so sharing needs no network. baseName has no extension. */
export const useDocumentSharing = () => {
  const { pdfRenderer, fileStorage, fileSharer } = useAdapters();

  const storeFile = async (sourceUri, { baseName, extension, mimeType }) => {
    const fileName = `${baseName}.${extension}`;
    const uri = await fileStorage.copyFile({ fileName, sourceUri });
    return { uri, fileName, mimeType };
  };

  const sharePdf = async (html, baseName) => {
    const file = await storeFile(await pdfRenderer.renderPdf(html), {
      baseName,
      extension: 'pdf',
      mimeType: 'application/pdf',
    });
    await fileSharer.shareFile(file);
  };

  const captureImage = async (viewRef, baseName) =>
    storeFile(await captureRef(viewRef, { format: 'png' }), {
      baseName,
      extension: 'png',
      mimeType: 'image/png',
    });

  const shareImage = async (viewRef, baseName) =>
    fileSharer.shareFile(await captureImage(viewRef, baseName));

  const shareImageToWhatsApp = async (viewRef, baseName) =>
    fileSharer.shareToWhatsApp(await captureImage(viewRef, baseName));

  return { sharePdf, shareImage, shareImageToWhatsApp };
};
