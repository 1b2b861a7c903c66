import { getTranslator } from './i18n.js';

/**
 * Returns the title and body of a notification in locale. parameters.context selects a
 * variant of the type's message. A broadcast keeps the shop's own text.
 */
export const renderNotification = ({ type, parameters, shopName }, locale) => {
  if (type === 'broadcast') {
    return { title: parameters.title, body: parameters.body };
  }
  const t = getTranslator(locale);
  const roleName = parameters.role && t(`terms.role.${parameters.role}`);
  const options = {
    context: parameters.context,
    replace: { ...parameters, shopName, roleName },
  };
  return {
    title: t(`messages.${type}.title`, options),
    body: t(`messages.${type}.body`, options),
  };
};

/**
 * Builds what a push or a poll shows outside the app. The title also names the shop, and data
 * holds what a tap needs to open the related screen.
 */
export const buildSystemNotification = (notification, locale) => {
  const { id, userId, shopId, shopName, type, parameters } = notification;
  const { membershipId, paymentId, customerId } = parameters;
  const { title, body } = renderNotification(notification, locale);
  return {
    id,
    title: `${title} · ${shopName}`,
    body,
    data: {
      id,
      userId,
      shopId,
      type,
      parameters: { membershipId, paymentId, customerId },
    },
  };
};
