import sharp from 'sharp';
import { createPayableMembership } from '../dev/testing/onlinePaymentFixtures.js';
import { createPageActions } from './support/pageActions.js';
import { startPreview } from './support/startPreview.js';

let preview;
let actions;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.stopPreview());

beforeEach(async () => {
  const { customer } = await createPayableMembership(preview.server);
  actions = createPageActions(await preview.openApp({ user: customer }));
  await actions.pressButton('Pay now');
  await actions.pressButton('Continue to pay');
});
afterEach(() => actions.page.close());

const getCheckoutFrame = () =>
  actions.page.frameLocator('iframe[title="Checkout"]');

const pressTestCard = name =>
  getCheckoutFrame().getByRole('button', { name }).click();

test.each([
  ['Completes', 'Payment verified', '1 of 11 paid'],
  ['Declines', 'Payment failed', '0 of 11 paid'],
])(
  'the test card "%s" leads to "%s" and %s',
  async (cardLabel, resultTitle, expectedProgress) => {
    await pressTestCard(cardLabel);
    await actions.waitForText(resultTitle);
    await actions.pressButton('Back to passbook');

    expect(await actions.page.getByText(/^\d+ of 11 paid$/).innerText()).toBe(
      expectedProgress,
    );
  },
);

test('a checkout that hangs stays pending and can be resumed', async () => {
  await pressTestCard('Hangs');
  await actions.pressButton('Check payment status');
  await actions.waitForText('Payment still pending');
  await actions.pressButton('Finish paying');

  expect(
    await getCheckoutFrame().getByRole('button').first().innerText(),
  ).toContain('Completes');
});

test('the bill of an online payment is shared as a PNG image', async () => {
  await pressTestCard('Completes');
  await actions.pressButton('View bill');

  const downloadPromise = actions.page.waitForEvent('download');
  await actions.pressButton('Share to WhatsApp');
  const download = await downloadPromise;

  expect(await sharp(await download.path()).metadata()).toMatchObject({
    format: 'png',
    width: 390,
  });
});
