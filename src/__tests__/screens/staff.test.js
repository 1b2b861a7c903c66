import { screen } from '@testing-library/react-native';
import { failWithCode } from '../../../dev/fakes/fakeApi';
import { createStaffUser, SHOP } from '../../../dev/fakes/responses/entities';
import shopResponses, {
  INVITED_ROLE,
  MANAGER_ROLE,
} from '../../../dev/fakes/responses/shops';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressRadio,
  waitForRequest,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const renderStaff = responses =>
  renderApp({
    role: 'owner',
    route: 'Staff',
    responses: { ...shopResponses, ...responses },
  });

const inviteManager = async () => {
  await pressButton('Invite staff');
  await fillField('Mobile number', '90000 00009');
  await pressRadio('Manager');
  await pressButton('Send invitation');
};

test('an invitation has the normalized number and the chosen role', async () => {
  const { fakeApi } = await renderStaff();

  await inviteManager();

  expect((await waitForRequest(fakeApi, 'POST /staff')).body).toEqual({
    shopId: SHOP.id,
    phone: '+919000000009',
    role: 'manager',
  });
});

test('inviting an existing member shows an error', async () => {
  await renderStaff({ 'POST /staff': failWithCode('STAFF_ALREADY_EXISTS') });

  await inviteManager();

  expect(
    await screen.findByText('This number is already on your staff or invited.'),
  ).toBeOnTheScreen();
});

test("the owner changes a member's role", async () => {
  const { fakeApi } = await renderStaff();
  await pressButton('Divya');

  await pressRadio('Collector');
  await pressButton('Save');

  expect(await waitForRequest(fakeApi, 'PATCH /staff/:id')).toMatchObject({
    url: `/staff/${MANAGER_ROLE.id}`,
    body: { role: 'collector' },
  });
});

test('cancelling the confirmation revokes nothing', async () => {
  const { fakeApi } = await renderStaff();
  await pressButton('Divya');
  await pressButton('Revoke access');

  await pressDialogButton('Cancel');

  expect(fakeApi.listRequests('POST /staff/:id/revoke')).toEqual([]);
});

test('revoking after an unsaved role change returns to the list', async () => {
  await renderStaff();
  await pressButton('Divya');
  await pressRadio('Collector');

  await pressButton('Revoke access');
  await pressDialogButton('Revoke');

  expect(await screen.findByText('Invite staff')).toBeOnTheScreen();
});

test('the owner withdraws an invitation', async () => {
  const { fakeApi } = await renderStaff();
  await pressButton('90000 00005');

  await pressButton('Withdraw invitation');
  await pressDialogButton('Withdraw');

  expect((await waitForRequest(fakeApi, 'POST /staff/:id/revoke')).url).toBe(
    `/staff/${INVITED_ROLE.id}/revoke`,
  );
});

test('an ownership transfer closes the owner-only screens', async () => {
  await renderStaff();
  await pressButton('Divya');

  await pressButton('Make owner');
  await pressDialogButton('Hand over');

  await screen.findByText('Divya now owns the shop');
  expect(
    await screen.findByRole('tab', { name: 'Dashboard' }),
  ).toBeOnTheScreen();
});

test.each([
  ['a collector', 'Selvam'],
  ['an invited manager', '90000 00005'],
])('%s cannot be made the owner', async (_description, rowName) => {
  await renderStaff();

  await pressButton(rowName);

  await screen.findByText('Staff member');
  expect(screen.queryByText('Make owner')).toBeNull();
});

describe('an invitation on Home', () => {
  const acceptedUser = createStaffUser('collector');

  const renderInvitation = async () => {
    const staffRoles = [{ ...acceptedUser.staffRoles[0], status: 'invited' }];
    const { fakeApi } = await renderApp({
      user: { ...acceptedUser, staffRoles },
      responses: shopResponses,
    });
    await screen.findByText('Invites you to join as a collector');
    return fakeApi;
  };

  test("accepting it opens the shop's staff tabs", async () => {
    const fakeApi = await renderInvitation();
    fakeApi.responses['GET /me'] = acceptedUser;

    await pressButton('Accept');

    expect(
      await screen.findByRole('tab', { name: 'Dashboard' }),
    ).toBeOnTheScreen();
  });

  test('declining it sends one request after confirmation', async () => {
    const fakeApi = await renderInvitation();

    await pressButton('Decline');
    await pressDialogButton('Decline');

    expect(fakeApi.listRequests('POST /staff/:id/decline')).toHaveLength(1);
  });
});
