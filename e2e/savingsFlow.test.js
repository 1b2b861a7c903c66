import {
  advanceClock,
  createTestMembership,
  createTestShop,
  readOtp,
} from '../dev/testing/fixtures.js';
import { createPageActions } from './support/pageActions.js';
import { startPreview } from './support/startPreview.js';

const OTP_RESEND_SECONDS = 30;

let preview;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.stopPreview());

/** Signs user in on a new phone, and returns the page actions. */
const signIn = async ({ phone }) => {
  await advanceClock(preview.server, OTP_RESEND_SECONDS);
  const actions = createPageActions(await preview.openApp());
  await actions.fillField('Mobile number', phone.slice(3));
  await actions.pressButton('Send code');
  await actions.waitForText('Enter the code');
  await actions.fillField('6-digit code', await readOtp(preview.server, phone));
  return actions;
};

test('cash that a collector records and a manager verifies gives the customer a bill', async () => {
  const shop = await createTestShop(preview.server);
  const membership = await createTestMembership(preview.server, shop);

  const collector = await signIn(shop.collector);
  await collector.pressButton('Record payment');
  await collector.pressButton('Meena');
  await collector.pressButton('Record ₹1,000');
  await collector.waitForText('₹1,000 recorded');

  const manager = await signIn(shop.manager);
  await manager.pressButton('To verify: 1');
  await manager.pressRadio('Selvam 1');
  await manager.pressButton('Verify ₹1,000 (1)');
  await manager.waitForText('Nothing to verify');

  const customer = await signIn(membership.customer);
  await customer.pressButton('Monthly 11');
  await customer.pressButton('Bills');
  await customer.pressButton(`${shop.code}-2027-0001`);
  await customer.waitForText('Share to WhatsApp');

  expect(await customer.page.locator('body').ariaSnapshot()).toContain(
    `${shop.code}-2027-0001`,
  );
});
