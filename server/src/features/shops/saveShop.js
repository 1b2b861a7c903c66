import { randomInt } from 'node:crypto';
import { stdnum } from 'stdnum';
import { ApiError, createValidationError } from '../../ApiError.js';
import { runInTransaction } from '../../db/transaction.js';
import { insertAuditEvent } from '../audit/auditQueries.js';
import { lockImages } from '../images/imageQueries.js';
import { upsertStaffRole } from '../staff/staffQueries.js';
import { lockOwnedShop } from './lockOwnedShop.js';
import { listPaymentMethods } from './paymentMethods.js';
import { getShopDetail } from './shopDetail.js';
import { insertShop, updateShop } from './shopQueries.js';

// Excludes 0, O, 1 and I, which are easily misread.
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;

const generateShopCode = () =>
  Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');

const assertValidSettings = (context, shop) => {
  if (shop.gstin && !stdnum.IN.gstin.validate(shop.gstin).isValid) {
    throw createValidationError({ gstin: 'INVALID_GSTIN' });
  }
  if (shop.onlinePayEnabled && listPaymentMethods(context, shop).length === 0) {
    throw new ApiError(
      'ONLINE_PAY_UNAVAILABLE',
      'onlinePayEnabled requires a payment gateway or a upiId',
    );
  }
};

const lockLogo = async (client, { logoUrl }) => {
  if (logoUrl && (await lockImages(client, [logoUrl])).length === 0) {
    throw createValidationError({ logoUrl: 'INVALID_VALUE' });
  }
};

export const createShop = async (context, ownerId, settings) => {
  assertValidSettings(context, settings);
  const shopId = await runInTransaction(context.pool, async client => {
    await lockLogo(client, settings);
    const createdAt = context.clock.getNow();
    let shop = null;
    while (!shop) {
      shop = await insertShop(client, {
        ...settings,
        code: generateShopCode(),
        ownerId,
        createdAt,
      });
    }
    const actor = { userId: ownerId, shopId: shop.id, role: 'owner' };
    await upsertStaffRole(client, { ...actor, status: 'active' });
    await insertAuditEvent(client, context, actor, {
      action: 'shop.created',
      entityId: shop.id,
    });
    return shop.id;
  });
  return getShopDetail(context, shopId);
};

export const editShop = async (context, actor, changes) => {
  await runInTransaction(context.pool, async client => {
    const shop = await lockOwnedShop(client, actor);
    const editedShop = { ...shop, ...changes };
    assertValidSettings(context, editedShop);
    await lockLogo(client, changes);
    await updateShop(client, editedShop);
    await insertAuditEvent(client, context, actor, {
      action: 'shop.edited',
      entityId: shop.id,
      details: {
        changedFields: Object.keys(changes).filter(
          field => changes[field] !== shop[field],
        ),
      },
    });
  });
  return getShopDetail(context, actor.shopId);
};
