import { fetchBody } from '../../dev/testing/apiClient.js';
import {
  createTestMembership,
  createTestShop,
  createVerifiedPayment,
  GOLD_SCHEME,
  setTestGoldRate,
} from '../../dev/testing/fixtures.js';

const createGoldPassbook = async ({ server }) => {
  const shop = await createTestShop(server);
  await setTestGoldRate(shop, 12680);
  const membership = await createTestMembership(server, shop, {
    terms: GOLD_SCHEME,
  });
  await createVerifiedPayment(shop, membership, { amount: 125000 });
  return { user: shop.owner, shop, membership };
};

const createSettledPassbook = async demo => {
  const { shop, membership } = await createGoldPassbook(demo);
  const settlement = {
    settlementType: 'redemption',
    invoiceNumber: 'S-2041',
    bonusAmount: 500,
    note: 'Festival bonus',
  };
  await fetchBody(
    shop.owner.post(`/memberships/${membership.id}/close`, settlement),
  );
  return { user: membership.customer, membership };
};

const createOpener =
  route =>
  ({ navigateTo, membership }) =>
    navigateTo(route, {
      membershipId: membership.id,
      customerId: membership.customerId,
      passbookNumber: membership.passbookNumber,
    });

const createStaffScene = (name, route) => ({
  name,
  prepareData: createGoldPassbook,
  openScreen: createOpener(route),
});

export default [
  createStaffScene('closing-preview', 'CloseMembership'),
  createStaffScene('closing-edit', 'EditMembership'),
  createStaffScene('closing-opening-balance', 'OpeningBalance'),
  createStaffScene('closing-transfer', 'TransferMembership'),
  createStaffScene('closing-reopen', 'ReopenMembership'),
  {
    name: 'closing-settlement',
    prepareData: createSettledPassbook,
    openScreen: createOpener('Membership'),
  },
  {
    name: 'closing-menu',
    prepareData: createGoldPassbook,
    openScreen: async actions => {
      await createOpener('Membership')(actions);
      await actions.pressButton(actions.t('closing.menu'));
    },
  },
];
