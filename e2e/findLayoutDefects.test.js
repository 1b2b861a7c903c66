import { findLayoutDefects } from './support/findLayoutDefects.js';
import { launchBrowser } from './support/launchBrowser.js';

let browser;
let page;

beforeAll(async () => {
  browser = await launchBrowser();
  page = await browser.newPage({ viewport: { width: 320, height: 640 } });
});
afterAll(() => browser.close());

test.each([
  ['horizontal overflow: Gold', '<div style="width: 400px">Gold</div>'],
  [
    'clipped text: Gold rate',
    '<div style="width: 20px; white-space: nowrap">Gold rate</div>',
  ],
  ['clipped text: Gold', '<div style="height: 4px">Gold</div>'],
  [
    'clipped placeholder: Search',
    '<input aria-label="Search" placeholder="Name or mobile number" style="width: 48px; height: 48px">',
  ],
  [
    'broken word: Venkatasubramanian',
    '<div style="width: 60px; overflow-wrap: break-word">Venkatasubramanian</div>',
  ],
  ['raw translation key: savings.paid', '<div>savings.paid</div>'],
  ['invalid value: No. undefined', '<div>No. undefined</div>'],
  ['invalid value: ₹NaN', '<div>₹NaN</div>'],
  [
    'small touch target: Pay',
    '<div role="button" style="height: 40px">Pay</div>',
  ],
  ['no accessible name: ', '<div role="button" style="height: 48px"></div>'],
])('the audit reports "%s"', async (expectedDefect, html) => {
  await page.setContent(html);

  expect(await page.evaluate(findLayoutDefects)).toEqual([expectedDefect]);
});

test('the audit ignores a hidden screen', async () => {
  await page.setContent('<div aria-hidden="true"><div>undefined</div></div>');

  expect(await page.evaluate(findLayoutDefects)).toEqual([]);
});
