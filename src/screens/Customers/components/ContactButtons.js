import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common';
import { callPhone, openWhatsAppChat } from '../../../utils/contactLinks';

/** Call and WhatsApp buttons for a Row. buildMessage returns the text that prefills the chat. */
export const ContactButtons = ({ name, phone, buildMessage = () => '' }) => {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="phone-outline"
        variant="tint"
        label={t('customers.call', { name })}
        onPress={() => callPhone(phone)}
      />
      <IconButton
        icon="whatsapp"
        variant="tint"
        label={t('customers.whatsApp', { name })}
        onPress={() => openWhatsAppChat(phone, buildMessage())}
      />
    </>
  );
};
