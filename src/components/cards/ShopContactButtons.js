import { isMobilePhone } from '@ponthuli/domain/shopPhone.js';
import { useTranslation } from 'react-i18next';
import { callPhone, openWhatsAppChat } from '../../utils/contactLinks';
import { Button, Row } from '../common';

/** message prefills the WhatsApp chat. */
export const ShopContactButtons = ({ shop: { phone }, message }) => {
  const { t } = useTranslation();

  if (!phone) {
    return null;
  }
  return (
    <Row gap="sm" wrap>
      <Button
        fill
        variant="outline"
        icon="phone-outline"
        label={t('shops.call')}
        onPress={() => callPhone(phone)}
      />
      {isMobilePhone(phone) && (
        <Button
          fill
          variant="outline"
          icon="whatsapp"
          label={t('shops.whatsApp')}
          onPress={() => openWhatsAppChat(phone, message)}
        />
      )}
    </Row>
  );
};
