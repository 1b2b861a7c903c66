import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { failWithNetworkError } from '../../../dev/fakes/fakeApi';
import responses, {
  MEMBERSHIP_LIST_ITEM,
} from '../../../dev/fakes/responses/customers';
import paymentResponses from '../../../dev/fakes/responses/payments';
import {
  pressButton,
  pressDialogButton,
  waitForRequest,
} from '../support/interactions';
import { getCurrentRoute, navigateTo, renderApp } from '../support/renderApp';

const OVERDUE_MEMBERSHIP = {
  ...MEMBERSHIP_LIST_ITEM,
  startDate: '2026-10-10',
  nextDueDate: '2026-11-10',
};
const RECORD_PAYMENT_ROUTE = {
  name: 'RecordPayment',
  params: { membershipId: MEMBERSHIP_LIST_ITEM.id },
};

const openList = (items, options) =>
  renderApp({
    role: 'collector',
    responses: {
      ...responses,
      'GET /memberships': { items, nextCursor: null },
    },
    route: 'MembershipList',
    params: { dueStatus: 'overdue' },
    ...options,
  });

const openReminder = async fields => {
  await openList([{ ...OVERDUE_MEMBERSHIP, ...fields }]);
  await pressButton('WhatsApp Meena');
  return decodeURIComponent(Linking.openURL.mock.lastCall[0]);
};

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue();
});

test("the list requests its route's dueStatus", async () => {
  const { fakeApi } = await openList([]);

  expect(
    (await waitForRequest(fakeApi, 'GET /memberships')).params.dueStatus,
  ).toBe('overdue');
});

test('a row opens Record payment', async () => {
  await openList([OVERDUE_MEMBERSHIP]);

  await pressButton('Collect');

  expect(getCurrentRoute()).toMatchObject(RECORD_PAYMENT_ROUTE);
});

test('a row shows the total of its overdue instalments', async () => {
  await openList([OVERDUE_MEMBERSHIP]);

  expect(await screen.findByText('₹2,000')).toBeOnTheScreen();
});

test('a row calls the customer', async () => {
  await openList([OVERDUE_MEMBERSHIP]);

  await pressButton('Call Meena');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919000000004');
});

test('the WhatsApp reminder totals the overdue instalments', async () => {
  expect(await openReminder()).toBe(
    'whatsapp://send?phone=919000000004&text=Vanakkam Meena. 2 instalments of Monthly 11 (passbook No. 1042) are unpaid since 10 Nov 2026. Please pay ₹2,000 soon. Thank you, Test Jewels',
  );
});

test.each([
  ['a Tamil customer', { customerLocale: 'ta' }, '2 தவணைகள் நிலுவையில் உள்ளன'],
  [
    'a minimum instalment',
    { type: 'flexibleAmount', instalment: null, minInstalment: 500 },
    'pay at least ₹1,000',
  ],
  [
    'an instalment due today',
    { startDate: '2026-12-08', dueDay: 8, nextDueDate: '2027-01-08' },
    '₹1,000 (passbook No. 1042) is due today',
  ],
  [
    'a matured membership',
    { status: 'completed', nextDueDate: null },
    'have matured',
  ],
])(
  'the WhatsApp reminder fits %s',
  async (_description, fields, expectedText) => {
    expect(await openReminder(fields)).toContain(expectedText);
  },
);

test("an erased customer's row has no contact buttons", async () => {
  await openList([{ ...OVERDUE_MEMBERSHIP, customerPhone: null }]);

  await screen.findByText('2 instalments overdue');
  expect(screen.queryByRole('button', { name: /Call|WhatsApp/ })).toBeNull();
});

test('an empty list leads to the Customers tab', async () => {
  await openList([]);

  await pressButton('See customers');

  expect(await screen.findByText('Meena S')).toBeOnTheScreen();
});

test('picking a membership opens Record payment', async () => {
  await openList([OVERDUE_MEMBERSHIP], { route: 'PickMembership' });

  await pressButton('Meena');

  expect(getCurrentRoute()).toMatchObject(RECORD_PAYMENT_ROUTE);
});

test('picking a membership with nothing payable opens the membership', async () => {
  await openList(
    [{ ...MEMBERSHIP_LIST_ITEM, instalmentsPending: 10, nextDueDate: null }],
    { route: 'PickMembership' },
  );

  await pressButton('Meena');

  expect(getCurrentRoute().name).toBe('Membership');
});

describe('a matured passbook', () => {
  const openMaturedList = role =>
    openList(
      [
        {
          ...MEMBERSHIP_LIST_ITEM,
          status: 'completed',
          instalmentsPaid: 11,
          nextDueDate: null,
        },
      ],
      { role, params: { dueStatus: 'matured' } },
    );

  test('opens its settlement from the row', async () => {
    await openMaturedList('owner');

    await pressButton('Settle');

    expect(getCurrentRoute().name).toBe('CloseMembership');
  });

  test('has no "Settle" for a collector', async () => {
    await openMaturedList('collector');

    await screen.findByText('11/11');
    expect(screen.queryByText('Settle')).toBeNull();
  });
});

describe('a join request', () => {
  const openRequestList = role =>
    openList(
      [
        {
          ...MEMBERSHIP_LIST_ITEM,
          status: 'pending',
          startDate: null,
          nextDueDate: null,
        },
      ],
      { role, params: { status: 'pending' } },
    );

  test("shows the customer's phone number", async () => {
    await openRequestList('manager');

    expect(await screen.findByText('90000 00004')).toBeOnTheScreen();
  });

  test('is approved from its row', async () => {
    await openRequestList('manager');

    await pressButton('Approve');
    await pressDialogButton('Approve');

    expect(
      await screen.findByText("Meena's passbook is open"),
    ).toBeOnTheScreen();
  });

  test('has no "Approve" for a collector', async () => {
    await openRequestList('collector');

    await screen.findByText('Meena');
    expect(screen.queryByText('Approve')).toBeNull();
  });
});

describe('reopened with no signal after a payment', () => {
  beforeEach(async () => {
    const { fakeApi } = await openList([OVERDUE_MEMBERSHIP]);
    Object.assign(fakeApi.responses, paymentResponses);
    await screen.findByText('Collect');
    await pressButton('Back');
    await navigateTo(RECORD_PAYMENT_ROUTE.name, RECORD_PAYMENT_ROUTE.params);
    await pressButton('Record ₹1,000');
    await screen.findByText(/^₹1,000 recorded/);
    fakeApi.responses['GET /memberships'] = failWithNetworkError;
    await navigateTo('MembershipList', { dueStatus: 'overdue' });
  });

  test('the list shows its stored rows', async () => {
    expect(await screen.findByText('Collect')).toBeOnTheScreen();
  });

  test('the list says when it was last updated', async () => {
    expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
  });
});
