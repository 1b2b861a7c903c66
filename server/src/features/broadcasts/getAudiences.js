import {
  countCustomerRecipients,
  listSchemesWithRecipients,
} from './broadcastQueries.js';

/** Counts the recipients of a broadcast to all customers, and to each scheme that has any. */
export const getAudiences = async ({ pool }, shopId) => {
  const [recipientCount, schemes] = await Promise.all([
    countCustomerRecipients(pool, shopId),
    listSchemesWithRecipients(pool, shopId),
  ]);
  return { recipientCount, schemes };
};
