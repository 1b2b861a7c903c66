import { screen, waitFor } from '@testing-library/react-native';
import responses, {
  CUSTOMER_DETAIL,
  CUSTOMER_LIST_ITEM,
} from '../../../dev/fakes/responses/customers';
import {
  MEMBERSHIP_DETAIL,
  SCHEME,
  SHOP,
  USER,
} from '../../../dev/fakes/responses/entities';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressTab,
  waitForRequest,
} from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

describe('the customer list', () => {
  const openList = async ({
    role = 'owner',
    items = [CUSTOMER_LIST_ITEM],
  } = {}) => {
    const listCustomers = ({ params }) => ({
      items: params.search ? [] : items,
      nextCursor: null,
    });
    await renderApp({
      role,
      responses: { ...responses, 'GET /customers': listCustomers },
    });
    await pressTab('Customers');
  };

  const addCustomer = async (phone, name) => {
    await openList();
    await pressButton('Add customer');
    await fillField('Mobile number', phone);
    await fillField('Name', name);
    await pressButton('Save');
  };

  test.each([
    ['Up to date', {}],
    ['Due today', { nextDueDate: '2027-01-08' }],
    ['Overdue', { nextDueDate: '2027-01-07' }],
    ['Wants to join', { hasJoinRequest: true }],
    ['No open passbook', { nextDueDate: null, passbookNumbers: [] }],
  ])('shows "%s" for %j', async (expectedStatus, fields) => {
    await openList({ items: [{ ...CUSTOMER_LIST_ITEM, ...fields }] });

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  test('"Show all" clears a search with no match', async () => {
    await openList();
    await fillField('Search', 'Zubin');

    await pressButton('Show all');

    expect(await screen.findByText('90000 00004 · No. 1042')).toBeOnTheScreen();
  });

  test('has no "Add customer" for a collector', async () => {
    await openList({ role: 'collector' });

    await screen.findByText('Meena S');
    expect(screen.queryByText('Add customer')).toBeNull();
  });

  test('opens a customer after adding them', async () => {
    await addCustomer('90000 00004', 'Meena S');

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'Customer',
        params: { customerId: USER.id },
      }),
    );
  });

  test('says that an added number already has another name', async () => {
    await addCustomer('9000000004', 'Uma');

    expect(
      await screen.findByText('This number is already in your list as Meena S'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['+91 98400 12345', 'Mobile number', '9840012345'],
    ['Zubin', 'Name', 'Zubin'],
    ['2345', 'Mobile number', ''],
    ['A-12', 'Name', ''],
  ])(
    'after a search for "%s", a new customer\'s %s is "%s"',
    async (search, label, expectedValue) => {
      await openList();
      await fillField('Search', search);
      await screen.findByText('Nobody found');

      await pressButton('Add customer');

      expect(await screen.findByLabelText(label)).toHaveDisplayValue(
        expectedValue,
      );
    },
  );

  test('rejects an invalid mobile number', async () => {
    await addCustomer('12345', 'Uma');

    expect(
      await screen.findByText(/^Enter a 10-digit mobile number/),
    ).toBeOnTheScreen();
  });
});

describe('a customer', () => {
  const openCustomer = (role, fields) =>
    renderApp({
      role,
      responses: {
        ...responses,
        'GET /customers/:id': { ...CUSTOMER_DETAIL, ...fields },
      },
      route: 'Customer',
      params: { customerId: USER.id },
    });

  test('can be renamed', async () => {
    const { fakeApi } = await openCustomer('manager');

    await pressButton('Edit customer');
    await fillField('Name', 'Meenakshi');
    await pressButton('Save');

    expect(
      (await waitForRequest(fakeApi, 'PATCH /customers/:id')).body,
    ).toEqual({
      shopId: SHOP.id,
      name: 'Meenakshi',
      address: '4 North Street, Madurai',
    });
  });

  test("is enrolled with their name, today's day and the only scheme by default", async () => {
    const { fakeApi } = await openCustomer('manager');

    await pressButton('Enrol in a scheme');
    await pressButton('Open passbook');

    expect((await waitForRequest(fakeApi, 'POST /memberships')).body).toEqual({
      schemeId: SCHEME.id,
      customerId: USER.id,
      holderName: 'Meena S',
      nomineeName: null,
      dueDay: 8,
    });
  });

  test.each([
    ['for a collector', 'collector', {}],
    ['after erasure', 'owner', { phone: null }],
  ])('is read-only %s', async (_description, role, fields) => {
    await openCustomer(role, fields);

    await screen.findByText('Passbooks');
    expect(
      screen.queryByRole('button', { name: /Edit customer|Enrol/ }),
    ).toBeNull();
  });
});

describe('a join request', () => {
  const openRequest = () =>
    renderApp({
      role: 'manager',
      responses: {
        ...responses,
        'GET /memberships/:id': {
          ...MEMBERSHIP_DETAIL,
          status: 'pending',
          startDate: null,
          dueDay: null,
        },
      },
      route: 'Membership',
      params: { membershipId: MEMBERSHIP_DETAIL.id },
    });

  test('is approved with the chosen due day', async () => {
    const { fakeApi } = await openRequest();

    await pressButton('Approve');
    await fillField('Due day', '5');
    await pressDialogButton('Approve');

    expect(
      (await waitForRequest(fakeApi, 'POST /memberships/:id/approve')).body,
    ).toEqual({ dueDay: 5 });
  });

  test('is rejected with the typed reason', async () => {
    const { fakeApi } = await openRequest();

    await pressButton('Reject');
    await fillField('Reason', 'Visit the shop');
    await pressDialogButton('Reject');

    expect(
      (await waitForRequest(fakeApi, 'POST /memberships/:id/reject')).body,
    ).toEqual({ reason: 'Visit the shop' });
  });
});
