import { View } from 'react-native';

// A test drives these components with fireEvent(screen.getByTestId(testID), 'select', ...).
const createMockComponent = testID => props => (
  <View testID={testID} {...props} />
);

const getStoredUri = async ({ fileName }) => `file:///documents/${fileName}`;

export const createMockAdapters = () => ({
  fileStorage: {
    writeFile: jest.fn(getStoredUri),
    copyFile: jest.fn(getStoredUri),
    deleteAllFiles: jest.fn(async () => {}),
  },
  fileSharer: {
    shareFile: jest.fn(async () => {}),
    shareToWhatsApp: jest.fn(async () => {}),
  },
  pdfRenderer: { renderPdf: jest.fn(async () => 'file:///cache/print.pdf') },
  otpListener: { listenForOtp: jest.fn(() => () => {}) },
  notificationService: {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    getPushToken: jest.fn(async () => null),
    showNotification: jest.fn(async () => {}),
    dismissNotifications: jest.fn(async () => {}),
    addTapListener: jest.fn(() => () => {}),
    setBackgroundPolling: jest.fn(async () => {}),
  },
  QrScanner: createMockComponent('qr-scanner'),
  CheckoutView: createMockComponent('checkout-view'),
  DatePicker: createMockComponent('date-picker'),
});
