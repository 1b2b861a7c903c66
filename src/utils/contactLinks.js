import { Linking } from 'react-native';
import { showError } from './messages';

const openUrl = url =>
  Linking.openURL(url).catch(() => showError({ code: 'APP_UNAVAILABLE' }));

export const callPhone = phone => openUrl(`tel:${phone}`);

/** Opens a chat with an E.164 phone number in WhatsApp or WhatsApp Business. */
export const openWhatsAppChat = (phone, text) =>
  openUrl(
    `whatsapp://send?phone=${phone.slice(1)}&text=${encodeURIComponent(text)}`,
  );
