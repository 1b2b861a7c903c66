import { parseShopQrText } from '@ponthuli/domain/shopQrCode.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Notice } from '../../../components/common';
import { colors, radii, spacing } from '../../../constants';
import { useAdapters } from '../../../context/AdaptersContext';

/** Calls onCode with a scanned shop code. After any other QR code it keeps scanning. */
export const ShopScanner = ({ onCode, onUnavailable }) => {
  const { t } = useTranslation();
  const { QrScanner } = useAdapters();
  const [hasScannedForeignCode, setHasScannedForeignCode] = useState(false);

  const handleScan = text => {
    const code = parseShopQrText(text);
    if (code) {
      onCode(code);
    } else {
      setHasScannedForeignCode(true);
    }
  };

  return (
    <>
      <View style={styles.viewfinder}>
        <QrScanner
          onScan={handleScan}
          onUnavailable={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.frame} />
      </View>
      <AppText variant="heading" align="center">
        {t('shops.add.scanHelp')}
      </AppText>
      {hasScannedForeignCode && (
        <Notice tone="warning" message={t('shops.add.foreignQrCode')} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.tealDark,
  },
  frame: {
    flex: 1,
    margin: spacing.xxl,
    borderWidth: 3,
    borderColor: colors.gold,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
