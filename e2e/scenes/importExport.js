import { getColumnLabel } from '@ponthuli/domain/sheets.js';
import { generatePhone } from '../../dev/testing/fixtures.js';
import {
  buildCsv,
  createShopWithSchemes,
} from '../../dev/testing/registers.js';

const VALID_CSV = buildCsv().replace('Holder name', 'Remarks');
const INVALID_CSV = VALID_CSV.replace('9000000202', '9.00E+09')
  .replace('Monthly 11', 'Silver 12')
  .replace('2026-02-20', '02/20/2026');

const prepareData = async ({ server }) => {
  const shop = await createShopWithSchemes(server);
  return { shop, user: shop.owner };
};

const pickFile = async (
  { page, navigateTo, pressButton, waitForText, t },
  csv,
) => {
  await navigateTo('Import');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(t('imports.chooseFile')),
  ]);
  await fileChooser.setFiles({
    name: 'Chit register 2026.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await waitForText(t('imports.columnsHelp'));
};

export default [
  {
    name: 'import-start',
    role: 'owner',
    openScreen: ({ navigateTo }) => navigateTo('Import'),
  },
  {
    name: 'import-preview',
    prepareData,
    openScreen: actions => pickFile(actions, VALID_CSV),
  },
  {
    name: 'import-errors',
    prepareData,
    openScreen: actions => pickFile(actions, INVALID_CSV),
  },
  {
    name: 'import-column-picker',
    prepareData,
    openScreen: async actions => {
      await pickFile(actions, VALID_CSV);
      await actions.pressButton(getColumnLabel('mobile', actions.t.lng));
    },
  },
  {
    name: 'import-confirm',
    prepareData,
    openScreen: async actions => {
      await pickFile(actions, VALID_CSV);
      await actions.pressButton(actions.t('imports.importCount', { count: 4 }));
    },
  },
  {
    name: 'import-done',
    prepareData,
    openScreen: async actions => {
      const { pressButton, waitForText, t } = actions;
      // A new passbook each time, because a repeated one would be skipped.
      const phone = generatePhone();
      await pickFile(
        actions,
        buildCsv([
          `${phone.slice(-4)},Uma,${phone},Gold Weight 11,2026-06-12,6,126000,10.038,`,
        ]),
      );
      await pressButton(t('imports.importCount', { count: 1 }));
      await waitForText(t('imports.confirmTitle'));
      await pressButton(t('imports.confirm'));
      await waitForText(t('imports.doneTitle'));
    },
  },
  {
    name: 'export-passbooks',
    role: 'owner',
    openScreen: ({ navigateTo }) => navigateTo('Export'),
  },
  {
    name: 'export-payments',
    role: 'owner',
    openScreen: async ({ navigateTo, pressRadio, t }) => {
      await navigateTo('Export');
      await pressRadio(t('exporting.payments'));
    },
  },
];
