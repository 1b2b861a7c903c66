import { createTestUser } from '../dev/testing/fixtures.js';
import { createPageActions } from './support/pageActions.js';
import { startPreview } from './support/startPreview.js';

let preview;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.stopPreview());

test('the dashboard leads a new owner from no shop to the first collection', async () => {
  const user = await createTestUser(preview.server, { name: 'Rajan' });
  const { page, fillField, pressButton, waitForText } = createPageActions(
    await preview.openApp({ user }),
  );

  await pressButton('I own a shop');
  await fillField('Shop name', 'Kaveri Jewellers');
  await pressButton('Create shop');

  await pressButton("Set today's gold rate");
  await fillField('22K rate per gram', '12680');
  await pressButton('Save rate');

  await pressButton('Create a scheme');
  await fillField('Scheme name', 'Monthly 11');
  await fillField('Monthly instalment', '1000');
  await pressButton('Save');

  await pressButton('Add customer');
  await fillField('Mobile number', '9840012345');
  await fillField('Name', 'Uma');
  await pressButton('Save');
  await pressButton('Enrol in a scheme');
  await pressButton('Open passbook');

  await waitForText('0 of 11 paid');
  await pressButton('Record payment');
  await pressButton('Save and verify');
  await waitForText('Share to WhatsApp');

  expect(await page.locator('body').ariaSnapshot()).toContain('-2027-0001');
});
