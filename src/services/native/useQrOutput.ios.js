import { useObjectOutput } from 'react-native-vision-camera';

// A new array on each render would reconfigure the camera session.
const OBJECT_TYPES = ['qr'];

/** Returns a camera output that decodes with AVFoundation. onDetect gets a text or undefined. */
export const useQrOutput = ({ onDetect }) =>
  useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: codes => onDetect(codes[0]?.value),
  });
