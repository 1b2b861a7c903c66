import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radii, spacing } from '../../constants';
import { buildUpiUri } from '../../features/pay/upiUri';

/** The QR code that pays amount, in rupees, to shop.upiId. */
export const UpiQrCode = ({ shop, amount, size = 200 }) => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('pay.upi.qrLabel', { amount, upiId: shop.upiId })}
      style={styles.frame}
    >
      <QRCode value={buildUpiUri(shop, amount)} size={size} />
    </View>
  );
};

const styles = StyleSheet.create({
  // The padding is the quiet zone that a scanner needs.
  frame: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
});
