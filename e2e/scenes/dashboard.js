import { addDays } from '@ponthuli/domain/dates.js';
import { createJoinRequest } from '../../dev/testing/enrolmentFixtures.js';
import {
  createTestMembership,
  createVerifiedPayment,
  setTestGoldRate,
} from '../../dev/testing/fixtures.js';
import { signInToNewShop } from '../support/sceneData.js';

const createShopWithTasks = async ({ server }) => {
  const login = await signInToNewShop({ server });
  const yesterday = addDays(server.context.clock.getToday(), -1);
  await setTestGoldRate(login.shop, 12680, yesterday);
  await createJoinRequest(server, login.shop);
  await createVerifiedPayment(
    login.shop,
    await createTestMembership(server, login.shop),
  );
  return login;
};

export default [
  { name: 'dashboard', role: 'owner' },
  { name: 'dashboard-collector', role: 'collector' },
  { name: 'dashboard-new-shop', prepareData: signInToNewShop },
  { name: 'dashboard-tasks', prepareData: createShopWithTasks },
];
