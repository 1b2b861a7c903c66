import { waitFor } from '@testing-library/react-native';
import { fetchBody } from '../../../dev/testing/apiClient';
import {
  buildCsv,
  createShopWithSchemes,
  uploadRegister,
} from '../../../dev/testing/registers';
import {
  launchAppAs,
  setUpAcceptanceServer,
} from '../support/acceptanceServer';
import { pressButton, pressTab } from '../support/interactions';

const server = setUpAcceptanceServer();

test('the workbook that an owner shares imports into another shop', async () => {
  const shop = await createShopWithSchemes(server);
  await fetchBody(uploadRegister(shop, buildCsv()));
  const { fileStorage, fileSharer } = await launchAppAs(
    server,
    shop.owner,
    shop,
  );

  await pressTab('Shop');
  await pressButton('Export to Excel');
  await pressButton('Share Excel file');

  await waitFor(() => expect(fileSharer.shareFile).toHaveBeenCalled());
  const [{ base64 }] = fileStorage.writeFile.mock.lastCall;
  const otherShop = await createShopWithSchemes(server);
  const result = await fetchBody(
    uploadRegister(otherShop, Buffer.from(base64, 'base64')),
  );
  expect(result).toMatchObject({
    createdCount: 4,
    paidTotal: 141500,
    gramsAccrued: 10.079,
  });
});
