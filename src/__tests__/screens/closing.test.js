import { screen } from '@testing-library/react-native';
import { CUSTOMER_LIST_ITEM } from '../../../dev/fakes/responses/customers';
import {
  createFakeId,
  createStaffUser,
  MEMBERSHIP,
  MEMBERSHIP_DETAIL,
} from '../../../dev/fakes/responses/entities';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressRadio,
  waitForRequest,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const MATURED = {
  status: 'completed',
  instalmentsPaid: 11,
  paidTotal: 11000,
  nextDueDate: null,
  maturityDate: '2027-01-08',
};
const CHANGE_ROUTES = [
  'POST /memberships/:id/close',
  'POST /memberships/:id/reopen',
  'PATCH /memberships/:id',
  'PUT /memberships/:id/opening-balance',
];

const renderRoute = (route, membershipFields, role = 'owner') =>
  renderApp({
    role,
    route,
    params: { membershipId: MEMBERSHIP.id },
    responses: {
      ...Object.fromEntries(
        CHANGE_ROUTES.map(changeRoute => [changeRoute, MEMBERSHIP_DETAIL]),
      ),
      'GET /memberships/:id': { ...MEMBERSHIP_DETAIL, ...membershipFields },
    },
  });

test('the preview of a matured redemption includes the bonus', async () => {
  await renderRoute('CloseMembership', MATURED);

  expect(await screen.findByText('₹12,000')).toBeOnTheScreen();
});

test('choosing a refund removes the bonus', async () => {
  await renderRoute('CloseMembership', MATURED);

  await pressRadio('Refund');

  expect(screen.getByLabelText('Bonus')).toHaveDisplayValue('0');
});

test('closing sends the previewed total', async () => {
  const { fakeApi } = await renderRoute('CloseMembership', MATURED);

  await pressButton('Close passbook');
  await pressDialogButton('Close passbook');

  const { body } = await waitForRequest(fakeApi, 'POST /memberships/:id/close');
  expect(body).toMatchObject({
    settlementType: 'redemption',
    expectedPaidTotal: 11000,
    bonusAmount: 1000,
  });
});

test('leaving after a cancelled confirmation asks about the typed input', async () => {
  await renderRoute('CloseMembership', MATURED);
  await fillField('Sale invoice no.', 'S-77');
  await pressButton('Close passbook');
  await pressDialogButton('Cancel');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('the customer sees the settlement of a closed passbook', async () => {
  const settlement = {
    settlementType: 'redemption',
    paidTotal: 55000,
    gramsAccrued: 4.4,
    rate22k: 13000,
    bonusAmount: 500,
    invoiceNumber: 'S-77',
    note: null,
    closedAt: '2027-01-07T06:00:00Z',
  };

  await renderRoute(
    'Membership',
    { ...MATURED, status: 'closed', settlement },
    'customer',
  );

  expect(await screen.findByText('4.400 g + ₹500')).toBeOnTheScreen();
});

test('a due day above 28 shows an error beside the field', async () => {
  await renderRoute('EditMembership');

  await fillField('Due day', '31');
  await pressButton('Save');

  expect(await screen.findByText('Enter a day from 1 to 28')).toBeOnTheScreen();
});

test('an opening balance accepts Indian digit grouping', async () => {
  const { fakeApi } = await renderRoute('OpeningBalance');

  await fillField('Instalments paid', '5');
  await fillField('Amount paid', '1,00,000');
  await fillField('Reason', 'Register typo');
  await pressButton('Save');

  expect(
    (await waitForRequest(fakeApi, 'PUT /memberships/:id/opening-balance')).body
      .openingPaidTotal,
  ).toBe(100000);
});

test('the owner reopens a closed passbook from its menu', async () => {
  const { fakeApi } = await renderRoute('Membership', { status: 'closed' });

  await pressButton('Passbook actions');
  await pressButton('Reopen passbook');
  await fillField('Reason', 'Wrong passbook');
  await pressButton('Reopen passbook');

  expect(
    (await waitForRequest(fakeApi, 'POST /memberships/:id/reopen')).body,
  ).toEqual({ reason: 'Wrong passbook' });
});

test("a manager's own passbook has no corrections in its menu", async () => {
  await renderRoute(
    'Membership',
    { customerId: createStaffUser('manager').id },
    'manager',
  );

  await pressButton('Passbook actions');

  await screen.findByText('Open customer');
  expect(screen.queryByText('Close passbook')).toBeNull();
});

describe('moving a passbook', () => {
  const TRANSFER_ROUTE = 'POST /memberships/:id/transfer';
  const recipient = {
    ...CUSTOMER_LIST_ITEM,
    id: createFakeId(77),
    name: 'Uma',
  };
  let fakeApi;

  beforeEach(async () => {
    ({ fakeApi } = await renderRoute('Membership'));
    fakeApi.responses[TRANSFER_ROUTE] = MEMBERSHIP_DETAIL;
    fakeApi.responses['GET /customers'] = {
      items: [CUSTOMER_LIST_ITEM, recipient],
      nextCursor: null,
    };
    await pressButton('Passbook actions');
    await pressButton('Move to another customer');
  });

  test('sends the chosen customer and the reason', async () => {
    await pressButton('Uma');
    await fillField('Reason', 'New number');
    await pressDialogButton('Move');

    expect((await waitForRequest(fakeApi, TRANSFER_ROUTE)).body).toEqual({
      customerId: recipient.id,
      reason: 'New number',
    });
  });

  test('to its own customer opens no dialog', async () => {
    await pressButton('Meena S');

    expect(screen.queryByTestId('dialog')).toBeNull();
  });
});
