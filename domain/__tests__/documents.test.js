import {
  BILL,
  MEMBERSHIP_DETAIL,
  PAYMENT,
  PENDING_PAYMENT,
  SHOP,
} from '../../dev/fakes/responses/entities.js';
import { buildBillContent } from '../documents/billContent.js';
import { renderBillHtml } from '../documents/billHtml.js';
import { buildStatementContent } from '../documents/statementContent.js';
import { renderStatementHtml } from '../documents/statementHtml.js';

const MARKUP = '<img src=x>';

const buildStatement = fields =>
  buildStatementContent(
    { ...MEMBERSHIP_DETAIL, ...fields },
    'en',
    '2027-01-08T05:30:00Z',
  );

const listLines = entries =>
  entries.map(({ label, value }) => `${label}: ${value}`);

describe('bill', () => {
  test('a gold bill shows the rate, the grams and both running totals', () => {
    const { details, figures, total } = buildBillContent(
      {
        ...PAYMENT,
        amount: 5000,
        rateAtPayment: 12640,
        grams: 0.396,
        bill: {
          ...BILL,
          instalmentNumber: 6,
          paidTotal: 30000,
          gramsAccrued: 2.403,
        },
      },
      'en',
    );

    expect(listLines([...details, ...figures, total])).toEqual([
      'Bill no.: K7M2QX-2026-0412',
      'Paid on: 10 Dec 2026',
      'Passbook: Meena · No. 1042',
      'Scheme: Monthly 11',
      'Instalment: 6 of 11',
      'Mode: Cash',
      '22K rate, 10 Dec: ₹12,640 / g',
      'Received: ₹5,000',
      'Gold added: 0.396 g',
      'Total so far: ₹30,000 · 2.403 g',
    ]);
  });

  test('a bill of a rupee scheme shows no grams', () => {
    const { figures, total } = buildBillContent(PAYMENT, 'en');

    expect(listLines([...figures, total])).toEqual([
      'Received: ₹1,000',
      'Total so far: ₹1,000',
    ]);
  });

  test('the cancellation date is the date in India', () => {
    const bill = { ...BILL, cancelledAt: '2027-03-09T19:00:00Z' };

    expect(
      buildBillContent({ ...PAYMENT, bill }, 'en').cancellationNotice,
    ).toMatch(/^Cancelled on 10 Mar 2027\./);
  });

  test('no text that users typed becomes markup', () => {
    const payment = {
      ...PAYMENT,
      holderName: MARKUP,
      passbookNumber: MARKUP,
      reference: MARKUP,
      schemeName: MARKUP,
      bill: { ...BILL, shopName: MARKUP, shopAddress: MARKUP },
    };

    expect(renderBillHtml(buildBillContent(payment, 'en'))).not.toContain(
      '<img',
    );
  });
});

describe('statement', () => {
  test('rows start with the opening balance and continue oldest first', () => {
    const { table } = buildStatement({
      openingInstalments: 4,
      openingPaidTotal: 4000,
      payments: [
        { ...PAYMENT, paymentDate: '2027-01-05', mode: 'online' },
        PAYMENT,
      ],
    });

    expect(table.rows).toEqual([
      ['1–4', 'Brought forward', '', '', '₹4,000'],
      ['5', '10 Dec 2026', 'K7M2QX-2026-0412', 'Cash', '₹1,000'],
      ['6', '5 Jan 2027', 'K7M2QX-2026-0412', 'Online', '₹1,000'],
    ]);
  });

  test.each(['pending', 'rejected', 'failed', 'reversed'])(
    'a %s payment has no row',
    status => {
      expect(
        buildStatement({ payments: [{ ...PAYMENT, status }] }).table.rows,
      ).toEqual([]);
    },
  );

  test('a note totals the pending payments, without unfinished checkouts', () => {
    const payments = [
      PENDING_PAYMENT,
      PENDING_PAYMENT,
      { ...PENDING_PAYMENT, mode: 'online' },
    ];

    expect(buildStatement({ payments }).notes).toEqual([
      '₹2,000 is waiting for the shop to verify it and is not counted above.',
    ]);
  });

  test('a note gives the settlement of a closed membership', () => {
    const settlement = {
      settlementType: 'redemption',
      bonusAmount: 1000,
      closedAt: '2027-01-07T06:00:00Z',
    };

    expect(buildStatement({ settlement }).notes).toEqual([
      'Closed on 7 Jan 2027: Bought jewellery. Bonus ₹1,000.',
    ]);
  });

  test('the footnote says when the figures were fetched', () => {
    expect(buildStatement().footnote).toMatch(/as of 8 Jan 2027, 11:00 am/);
  });

  test('no text that users typed becomes markup', () => {
    const content = buildStatement({
      shop: { ...SHOP, name: MARKUP, address: MARKUP },
      holderName: MARKUP,
      passbookNumber: MARKUP,
      schemeName: MARKUP,
    });

    expect(renderStatementHtml(content)).not.toContain('<img');
  });
});
