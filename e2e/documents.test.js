// Prints the bill and the statement in Chromium, and keeps the PDFs in build/documents/.
import { buildBillContent } from '@ponthuli/domain/documents/billContent.js';
import { renderBillHtml } from '@ponthuli/domain/documents/billHtml.js';
import { buildStatementContent } from '@ponthuli/domain/documents/statementContent.js';
import { renderStatementHtml } from '@ponthuli/domain/documents/statementHtml.js';
import {
  BILL,
  MEMBERSHIP_DETAIL,
  PAYMENT,
  SHOP,
} from '../dev/fakes/responses/entities.js';
import { PROJECT_DIRECTORY } from './support/buildPreview.js';
import { launchBrowser } from './support/launchBrowser.js';

const GOLD_PAYMENT = {
  ...PAYMENT,
  holderName: 'கௌரி',
  amount: 10000000,
  rateAtPayment: 12500,
  grams: 800,
  bill: {
    ...BILL,
    shopName: '<b>A&B</b>',
    paidTotal: 10000000,
    gramsAccrued: 800,
  },
};

const repeatToLength = (text, length) => ''.padEnd(length, `${text} `);

// Every text has its maximum length.
const LARGEST_MEMBERSHIP = {
  ...MEMBERSHIP_DETAIL,
  type: 'goldWeight',
  status: 'closed',
  holderName: repeatToLength('கௌரி மீனாட்சிசுந்தரம்', 100),
  schemeName: repeatToLength('Thanga Malar Gold', 100),
  months: 60,
  instalmentsPaid: 60,
  paidTotal: 600000000,
  gramsAccrued: 48000,
  payments: Array(60).fill(GOLD_PAYMENT),
  settlement: {
    settlementType: 'redemption',
    bonusAmount: 10000000,
    closedAt: BILL.issuedAt,
  },
  shop: {
    ...SHOP,
    name: repeatToLength('<b>A&B</b> தங்க மாளிகை', 100),
    address: repeatToLength('128 தெற்கு ஆவணி மூல வீதி, மதுரை', 300),
    gstin: '27AAPFU0939F1ZV',
  },
};

let browser;
let page;

beforeAll(async () => {
  browser = await launchBrowser();
  page = await browser.newPage();
});
afterAll(() => browser.close());

const countPrintedPages = async (html, fileName) => {
  await page.setContent(html);
  const pdf = await page.pdf({
    format: 'A4',
    path: `${PROJECT_DIRECTORY}build/documents/${fileName}`,
  });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
};

describe.each(['en', 'ta'])('in %s', locale => {
  test('a bill prints on one page', async () => {
    const html = renderBillHtml(buildBillContent(GOLD_PAYMENT, locale));

    expect(await countPrintedPages(html, `bill-${locale}.pdf`)).toBe(1);
  });

  test('the largest statement prints on one page', async () => {
    const content = buildStatementContent(
      LARGEST_MEMBERSHIP,
      locale,
      BILL.issuedAt,
    );

    expect(
      await countPrintedPages(
        renderStatementHtml(content),
        `statement-${locale}.pdf`,
      ),
    ).toBe(1);
  });
});
