import { act, render, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import {
  Camera,
  useCameraPermission,
  useObjectOutput,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { QrScanner } from '../../services/native/QrScanner';
import { describePlatform } from './describePlatform';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraPermission: jest.fn(),
  useObjectOutput: jest.fn(() => 'objectOutput'),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(() => 'barcodeOutput'),
}));

const onScan = jest.fn();
const onUnavailable = jest.fn();
const requestPermission = jest.fn();

const renderScanner = ({ hasPermission = true } = {}) => {
  useCameraPermission.mockReturnValue({ hasPermission, requestPermission });
  render(<QrScanner onScan={onScan} onUnavailable={onUnavailable} />);
};

const getCameraProps = () => Camera.mock.lastCall[0];

const decodeFrame = texts => {
  if (Platform.OS === 'android') {
    const [{ onBarcodeScanned }] = useBarcodeScannerOutput.mock.lastCall;
    onBarcodeScanned(texts.map(rawValue => ({ rawValue })));
  } else {
    const [{ onObjectsScanned }] = useObjectOutput.mock.lastCall;
    onObjectsScanned(texts.map(value => ({ value })));
  }
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

test('runs the back camera when permission is granted', () => {
  renderScanner();

  expect(getCameraProps()).toMatchObject({ device: 'back', isActive: true });
});

test('stops the camera while the app is in the background', () => {
  renderScanner();

  AppState.currentState = 'background';
  act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(getCameraProps().isActive).toBe(false);
});

test('requests permission before it mounts the camera', () => {
  requestPermission.mockResolvedValue(true);

  renderScanner({ hasPermission: false });

  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(Camera).not.toHaveBeenCalled();
});

test('calls onUnavailable when permission is denied', async () => {
  requestPermission.mockResolvedValue(false);

  renderScanner({ hasPermission: false });

  await waitFor(() => expect(onUnavailable).toHaveBeenCalledTimes(1));
});

test('calls onUnavailable when the camera fails', () => {
  renderScanner();

  getCameraProps().onError(new Error('No back camera'));

  expect(onUnavailable.mock.calls).toEqual([[]]);
});

test('reports a code once for consecutive frames', () => {
  renderScanner();

  decodeFrame(['AB12CD']);
  decodeFrame(['AB12CD']);

  expect(onScan.mock.calls).toEqual([['AB12CD']]);
});

test('reports a code again after two seconds', () => {
  renderScanner();

  decodeFrame(['AB12CD']);
  jest.advanceTimersByTime(2000);
  decodeFrame(['AB12CD']);

  expect(onScan).toHaveBeenCalledTimes(2);
});

test('ignores a frame without a code', () => {
  renderScanner();

  decodeFrame([]);

  expect(onScan).not.toHaveBeenCalled();
});

describePlatform('android', () => {
  test('decodes only QR codes, with the barcode scanner output', () => {
    renderScanner();

    expect(useBarcodeScannerOutput).toHaveBeenCalledWith(
      expect.objectContaining({ barcodeFormats: ['qr-code'] }),
    );
    expect(getCameraProps().outputs).toEqual(['barcodeOutput']);
  });
});

describePlatform('ios', () => {
  test('decodes only QR codes, with the object output', () => {
    renderScanner();

    expect(useObjectOutput.mock.lastCall[0].types).toEqual(['qr']);
    expect(getCameraProps().outputs).toEqual(['objectOutput']);
  });
});
