import { printToFileAsync } from 'expo-print';
import { pdfRenderer } from '../../services/native/pdfRenderer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({
    uri: 'file:///cache/Print/1.pdf',
    numberOfPages: 1,
  })),
}));

test('renderPdf prints on A4 at the default text size', async () => {
  await pdfRenderer.renderPdf('<p>Bill</p>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Bill</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('renderPdf resolves to the URI of the PDF', async () => {
  expect(await pdfRenderer.renderPdf('<p>Bill</p>')).toBe(
    'file:///cache/Print/1.pdf',
  );
});
