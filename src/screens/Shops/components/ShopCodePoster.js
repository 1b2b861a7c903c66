import { formatShopQrText } from '@ponthuli/domain/shopQrCode.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText, Column, Logo } from '../../../components/common';
import { colors, radii, spacing } from '../../../constants';

const QR_CODE_SIZE = 168;

/** ref is the view to capture as an image. */
export const ShopCodePoster = ({ ref, shopName, shopCode }) => {
  const { t } = useTranslation();
  return (
    <View ref={ref} collapsable={false} style={styles.poster}>
      <Column gap="xs" style={styles.header}>
        <Logo size={40} />
        <AppText variant="figure" color={colors.white} align="center">
          {shopName}
        </AppText>
      </Column>
      <Column gap="lg" style={styles.body}>
        <View
          accessible
          role="img"
          aria-label={t('shops.code.qrCode')}
          style={styles.qrCode}
        >
          <QRCode
            value={formatShopQrText(shopCode)}
            size={QR_CODE_SIZE}
            color={colors.tealDark}
          />
        </View>
        <Column style={styles.codeBox}>
          <AppText variant="caption" color={colors.goldText} align="center">
            {t('shops.code.label')}
          </AppText>
          <AppText
            selectable
            variant="hero"
            color={colors.teal}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            aria-label={Array.from(shopCode).join(' ')}
            style={styles.code}
          >
            {shopCode}
          </AppText>
        </Column>
        <AppText color={colors.textSecondary} align="center">
          {t('shops.code.instructions')}
        </AppText>
      </Column>
    </View>
  );
};

const styles = StyleSheet.create({
  poster: { backgroundColor: colors.white },
  header: {
    alignItems: 'center',
    padding: spacing.lg,
    borderBottomWidth: spacing.xs,
    borderColor: colors.gold,
    backgroundColor: colors.teal,
  },
  body: { alignItems: 'center', padding: spacing.xl },
  // Scanners need a blank margin of four modules.
  qrCode: { marginTop: spacing.sm, marginBottom: spacing.lg },
  codeBox: {
    alignSelf: 'stretch',
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.goldTint,
  },
  code: { letterSpacing: spacing.xs },
});
