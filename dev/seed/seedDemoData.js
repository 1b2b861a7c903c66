import { addDays } from '@ponthuli/domain/dates.js';
import { calculateRate24k } from '@ponthuli/domain/goldRate.js';
import { normalizePhone } from '@ponthuli/domain/phone.js';
import { setGoldRate } from '../../server/src/features/goldRates/setGoldRate.js';
import { createScheme } from '../../server/src/features/schemes/saveScheme.js';
import { createShop } from '../../server/src/features/shops/saveShop.js';
import {
  acceptInvitation,
  inviteStaff,
} from '../../server/src/features/staff/invitations.js';
import { updateAccount } from '../../server/src/features/users/account.js';
import { findOrCreateUserId } from '../../server/src/features/users/userQueries.js';
import { DEMO_LOGINS } from './demoLogins.js';
import { DEMO_SHOPS } from './demoShops.js';
import { seedCatalogue } from './seedCatalogue.js';
import { createContextOnDate } from './seedClock.js';
import { seedNotifications } from './seedNotifications.js';
import { seedPassbooks } from './seedPassbooks.js';

const RATE_HISTORY_DAYS = 345;
const RATE_22K_TODAY = 12680;

const seedUsers = async context => {
  const users = {};
  for (const [role, { phone, name }] of Object.entries(DEMO_LOGINS)) {
    const userId = await findOrCreateUserId(
      context.pool,
      normalizePhone(phone),
      context.clock.getNow(),
    );
    users[role] = await updateAccount(context, userId, { name });
  }
  return users;
};

const seedStaffMember = async (context, owner, user, role) => {
  const invitation = await inviteStaff(context, owner, {
    phone: user.phone,
    role,
  });
  return acceptInvitation(context, user.id, invitation.id);
};

const seedGoldRates = async (context, actor) => {
  for (let daysAgo = RATE_HISTORY_DAYS; daysAgo >= 0; daysAgo -= 1) {
    const date = addDays(context.clock.getToday(), -daysAgo);
    const rate22k =
      RATE_22K_TODAY - daysAgo * 5 + Math.round(Math.sin(daysAgo / 2) * 9) * 5;
    const rate24k = calculateRate24k(rate22k);
    await setGoldRate(createContextOnDate(context, date), actor, {
      rate22k,
      rate24k,
    });
  }
};

const seedShop = async (context, users, demoShop) => {
  const openingContext = createContextOnDate(
    context,
    addDays(context.clock.getToday(), -RATE_HISTORY_DAYS),
  );
  const { id } = await createShop(
    openingContext,
    users.owner.id,
    demoShop.settings,
  );
  const owner = { userId: users.owner.id, shopId: id, role: 'owner' };
  const actors = {
    owner,
    manager: await seedStaffMember(
      openingContext,
      owner,
      users.manager,
      'manager',
    ),
    collector: await seedStaffMember(
      openingContext,
      owner,
      users.collector,
      'collector',
    ),
  };
  const schemes = {};
  for (const [key, scheme] of Object.entries(demoShop.schemes)) {
    schemes[key] = await createScheme(openingContext, owner, scheme);
  }
  await seedGoldRates(context, owner);
  await seedPassbooks(context, { actors, schemes }, demoShop.passbooks);
  return { id, actors, schemes };
};

export const isDatabaseEmpty = async pool => {
  const { rowCount } = await pool.query('SELECT FROM users LIMIT 1');
  return rowCount === 0;
};

/** Creates the demo data through the real use cases, with dates relative to today. */
export const seedDemoData = async context => {
  const users = await seedUsers(context);
  const shops = [];
  for (const demoShop of DEMO_SHOPS) {
    shops.push(await seedShop(context, users, demoShop));
  }
  await seedCatalogue(context, { users, shops });
  await seedNotifications(context, { users, shops });
};
