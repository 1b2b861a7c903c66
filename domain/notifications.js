import { getTranslator } from './i18n.js';

/**
 * Returns the title and body of a notification in locale. parameters.context selects a
 * variant of the type's message. A broadcast keeps the shop's own text.
 */
export const renderNotification = (notification, locale) => {
  const { type, parameters, shopName } = notification;
  if (type === 'broadcast') {
    return { title: parameters.title, body: parameters.body };
  }
  const t = getTranslator(locale);
  const roleName = parameters.role && t(`terms.role.${parameters.role}`);
  const renderField = field =>
    t(`messages.${type}.${field}`, {
      context: parameters.context,
      replace: { ...parameters, shopName, roleName },
      // An app older than the server shows the server's text for a type that it lacks.
      defaultValue: notification[field],
    });
  return { title: renderField('title'), body: renderField('body') };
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
