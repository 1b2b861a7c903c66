import { isMobilePhone } from '@ponthuli/domain/shopPhone.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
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
        style={styles.button}
        icon="phone-outline"
        label={t('shops.call')}
        onPress={() => callPhone(phone)}
      />
      {isMobilePhone(phone) && (
        <Button
          fill
          variant="outline"
          style={styles.button}
          icon="whatsapp"
          label={t('shops.whatsApp')}
          onPress={() => openWhatsAppChat(phone, message)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm },
});
