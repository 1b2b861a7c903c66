import Share from 'react-native-share';
import { fileSharer } from '../../services/native/fileSharer';
import { describePlatform } from './describePlatform';

jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {
    open: jest.fn(),
    shareSingle: jest.fn(),
    isPackageInstalled: jest.fn(),
  },
  Social: { Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness' },
}));

const FILE = {
  uri: 'file:///cache/shared/bill.pdf',
  fileName: 'bill.pdf',
  mimeType: 'application/pdf',
};
const FILE_OPTIONS = {
  url: 'file:///cache/shared/bill.pdf',
  type: 'application/pdf',
};
const SHARE_SHEET_OPTIONS = { ...FILE_OPTIONS, failOnCancel: false };

const setInstalledPackages = packageNames =>
  Share.isPackageInstalled.mockImplementation(async packageName => ({
    isInstalled: packageNames.includes(packageName),
  }));

beforeEach(() => {
  Share.open.mockReset();
  Share.shareSingle.mockReset();
  setInstalledPackages(['com.whatsapp', 'com.whatsapp.w4b']);
});

test('shareFile opens the share sheet with the file', async () => {
  await fileSharer.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith(SHARE_SHEET_OPTIONS);
});

test('shareFile resolves when the user cancels', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  await expect(fileSharer.shareFile(FILE)).resolves.toBeUndefined();
});

test('shareFile rejects when the share sheet cannot open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(fileSharer.shareFile(FILE)).rejects.toThrow('not_available');
});

describePlatform('android', () => {
  test('shareToWhatsApp prefers WhatsApp to WhatsApp Business', async () => {
    await fileSharer.shareToWhatsApp(FILE);

    expect(Share.shareSingle.mock.calls).toEqual([
      [{ ...FILE_OPTIONS, social: 'whatsapp' }],
    ]);
    expect(Share.open).not.toHaveBeenCalled();
  });

  test('shareToWhatsApp opens WhatsApp Business when only it is installed', async () => {
    setInstalledPackages(['com.whatsapp.w4b']);

    await fileSharer.shareToWhatsApp(FILE);

    expect(Share.shareSingle.mock.calls).toEqual([
      [{ ...FILE_OPTIONS, social: 'whatsappbusiness' }],
    ]);
  });

  test('shareToWhatsApp opens the share sheet when neither is installed', async () => {
    setInstalledPackages([]);

    await fileSharer.shareToWhatsApp(FILE);

    expect(Share.open).toHaveBeenCalledWith(SHARE_SHEET_OPTIONS);
    expect(Share.shareSingle).not.toHaveBeenCalled();
  });

  test('shareToWhatsApp opens the share sheet when WhatsApp is disabled', async () => {
    Share.shareSingle.mockRejectedValue(new Error('No Activity found'));

    await fileSharer.shareToWhatsApp(FILE);

    expect(Share.open).toHaveBeenCalledWith(SHARE_SHEET_OPTIONS);
  });
});

describePlatform('ios', () => {
  test('shareToWhatsApp opens the share sheet with the file', async () => {
    await fileSharer.shareToWhatsApp(FILE);

    expect(Share.open).toHaveBeenCalledWith(SHARE_SHEET_OPTIONS);
    expect(Share.shareSingle).not.toHaveBeenCalled();
  });
});
