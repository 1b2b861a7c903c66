import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import {
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
} from '../../../dev/testing/fixtures';
import { fileSharer } from '../../services/native/fileSharer';
import {
  launchAppAs,
  restartApp,
  setUpAcceptanceServer,
} from '../support/acceptanceServer';
import { pressButton } from '../support/interactions';

jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'file:///cache/capture.png',
}));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {
    isPackageInstalled: jest.fn(),
    shareSingle: jest.fn(),
    open: jest.fn(),
  },
  Social: { Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness' },
}));

// On iOS a file reaches WhatsApp only through the share sheet.
const EXPECTED_WHATSAPP_CALL = {
  android: { method: 'shareSingle', options: { social: 'whatsapp' } },
  ios: { method: 'open', options: { failOnCancel: false } },
};

const server = setUpAcceptanceServer();

/** Returns the url and type that react-native-share should receive. */
const shareNewBill = async () => {
  const shop = await createTestShop(server);
  const membership = await createTestMembership(server, shop);
  await createVerifiedPayment(shop, membership);
  const adapters = await launchAppAs(server, membership.customer);
  await restartApp(server, { ...adapters, fileSharer });

  await pressButton(/Monthly 11/);
  await pressButton('Bills');
  await pressButton(/-2027-0001/);
  await pressButton('Share to WhatsApp');
  return {
    url: `file:///documents/${shop.code}-2027-0001.png`,
    type: 'image/png',
  };
};

test('check 8: Share to WhatsApp hands WhatsApp the bill file', async () => {
  const { method, options } = EXPECTED_WHATSAPP_CALL[Platform.OS];
  Share.isPackageInstalled.mockResolvedValue({ isInstalled: true });

  const file = await shareNewBill();

  await waitFor(() =>
    expect(Share[method]).toHaveBeenCalledWith({ ...file, ...options }),
  );
});

test('check 8: without WhatsApp the share sheet opens with the bill file', async () => {
  Share.isPackageInstalled.mockResolvedValue({ isInstalled: false });

  const file = await shareNewBill();

  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith({ ...file, failOnCancel: false }),
  );
});
