import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { failWithCode, failWithNetworkError } from '../../../dev/fakes/fakeApi';
import { MEMBERSHIP_DETAIL, SHOP } from '../../../dev/fakes/responses/entities';
import payResponses, {
  ONLINE_PAYMENT,
  UPI_PAYMENT,
} from '../../../dev/fakes/responses/pay';
import {
  fillField,
  pressButton,
  pressRadio,
  waitForRequest,
} from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const REFERENCE_LABEL = '2. Enter the UPI reference';
const GOLD_TERMS = { type: 'goldWeight', instalment: null, minInstalment: 500 };
const UPI_ONLY_SHOP = { ...SHOP, paymentMethods: ['upi'] };

const createResponses = membershipFields => {
  const membership = { ...MEMBERSHIP_DETAIL, ...membershipFields };
  return {
    ...payResponses,
    'GET /home': { shops: [{ ...membership.shop, memberships: [membership] }] },
    'GET /memberships/:id': membership,
  };
};

const openSheet = async membershipFields => {
  const { fakeApi } = await renderApp({
    responses: createResponses(membershipFields),
  });
  await pressButton('Pay now');
  return fakeApi;
};

const submitReference = async reference => {
  await fillField(REFERENCE_LABEL, reference);
  await pressButton('I have paid');
};

test('Pay now is hidden when the shop takes no payment from the app', async () => {
  await renderApp({
    responses: createResponses({ shop: { ...SHOP, paymentMethods: [] } }),
  });
  await screen.findByText('Monthly 11');

  expect(screen.queryByText('Pay now')).toBeNull();
});

test('a gold payment shows the grams that the typed amount buys', async () => {
  await openSheet(GOLD_TERMS);

  await fillField('Amount', '1,050');

  expect(await screen.findByText('0.088 g')).toBeOnTheScreen();
});

test("a gold payment cannot go to the gateway without today's rate", async () => {
  const goldRate = { ...SHOP.goldRate, date: '2027-01-07' };
  await openSheet({ ...GOLD_TERMS, shop: { ...SHOP, goldRate } });

  expect(
    await screen.findByText(/^The shop has not set today's rate/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Continue to pay' }),
  ).toBeDisabled();
});

test('a stale idempotency key does not block a new checkout', async () => {
  const fakeApi = await openSheet();
  fakeApi.responses['POST /payments/online'] = jest
    .fn(() => ONLINE_PAYMENT)
    .mockImplementationOnce(failWithCode('IDEMPOTENCY_KEY_REUSED'));

  await pressButton('Continue to pay');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Checkout'));
});

test('the warning about an unconfirmed payment opens that payment', async () => {
  await openSheet({ payments: [ONLINE_PAYMENT] });

  await pressButton(/Your ₹1,000 payment of 8 Jan is still pending/);

  expect(await screen.findByText('Payment still pending')).toBeOnTheScreen();
});

describe('UPI', () => {
  test('the reference is sent without spaces', async () => {
    const fakeApi = await openSheet();
    await pressRadio("Shop's UPI ID");

    await submitReference('7008 1234 5678');

    expect((await waitForRequest(fakeApi, 'POST /payments/upi')).body).toEqual({
      membershipId: MEMBERSHIP_DETAIL.id,
      amount: 1000,
      reference: '700812345678',
    });
  });

  test('a short reference shows an error beside the field', async () => {
    await openSheet({ shop: UPI_ONLY_SHOP });

    await submitReference('7008');

    expect(
      await screen.findByText(/^Enter the 12-digit UPI reference/),
    ).toBeOnTheScreen();
  });

  test('the UPI ID can be shared to another app', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
    await openSheet({ shop: UPI_ONLY_SHOP });

    await pressButton('Copy or share the UPI ID');

    expect(shareSpy).toHaveBeenCalledWith({ message: 'test.shop@example' });
  });

  test('an amount below the minimum hides the UPI ID', async () => {
    await openSheet({ ...GOLD_TERMS, shop: UPI_ONLY_SHOP });
    await screen.findByText('test.shop@example');

    await fillField('Amount', '400');

    expect(screen.queryByText('test.shop@example')).toBeNull();
  });

  test('a pending UPI payment hides the UPI ID before the customer pays again', async () => {
    await openSheet({ shop: UPI_ONLY_SHOP, payments: [UPI_PAYMENT] });

    await screen.findByText(
      'The shop is still checking your last UPI payment.',
    );
    expect(screen.queryByText('test.shop@example')).toBeNull();
  });
});

describe('after the response for the last instalment is lost', () => {
  let fakeApi;

  beforeEach(async () => {
    fakeApi = await openSheet({ shop: UPI_ONLY_SHOP, months: 2 });
    fakeApi.responses['POST /payments/upi'] = () => {
      Object.assign(
        fakeApi.responses,
        createResponses({
          shop: UPI_ONLY_SHOP,
          months: 2,
          instalmentsPending: 1,
          nextDueDate: null,
          payments: [UPI_PAYMENT],
        }),
      );
      failWithNetworkError();
    };
    await submitReference('700812345678');
    await screen.findByText(/The payment may have been saved/);
  });

  test('the sheet keeps the reference although Pay now has disappeared', async () => {
    await waitFor(() =>
      expect(
        screen.queryByText('Pay now', { includeHiddenElements: true }),
      ).toBeNull(),
    );

    expect(screen.getByLabelText(REFERENCE_LABEL)).toHaveDisplayValue(
      '700812345678',
    );
  });

  test('a retry sends the same idempotency key', async () => {
    await pressButton('I have paid');
    await screen.findByText('Waiting for the shop');

    const [firstKey, secondKey] = fakeApi
      .listRequests('POST /payments/upi')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(secondKey).toBe(firstKey);
  });
});
