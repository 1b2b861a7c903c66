import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array on each render would reconfigure the camera session.
const BARCODE_FORMATS = ['qr-code'];

/** Returns a camera output that decodes with ML Kit. onDetect gets a text or undefined. */
export const useQrOutput = ({ onDetect, onError }) =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onDetect(barcodes[0]?.rawValue),
    onError,
  });
