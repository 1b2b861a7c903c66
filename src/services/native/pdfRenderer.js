import { printToFileAsync } from 'expo-print';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

const renderPdf = async html => {
  const { uri } = await printToFileAsync({
    html,
    ...A4_SIZE_IN_POINTS,
    // By default, Android's WebView applies the phone's font scale to the page.
    textZoom: 100,
  });
  return uri;
};

export const pdfRenderer = { renderPdf };
