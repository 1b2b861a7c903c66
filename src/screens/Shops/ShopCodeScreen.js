import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ShareButtons } from '../../components/cards/ShareButtons';
import { Card, Screen } from '../../components/common';
import { useDocumentSharing } from '../../features/bills/useDocumentSharing';
import { useStaffRole } from '../../features/session/sessionHooks';
import { ShopCodePoster } from './components/ShopCodePoster';

export const ShopCodeScreen = () => {
  const { t } = useTranslation();
  const { shopName, shopCode } = useStaffRole();
  const { shareImage, shareImageToWhatsApp } = useDocumentSharing();
  const posterRef = useRef(null);
  const baseName = `Ponthuli-${shopCode}`;

  return (
    <Screen
      title={t('settings.menu.ShopCode')}
      footer={
        <ShareButtons
          shareLabel={t('common.share')}
          onShare={() => shareImage(posterRef, baseName)}
          onShareToWhatsApp={() => shareImageToWhatsApp(posterRef, baseName)}
        />
      }
    >
      <Card style={styles.card}>
        <ShopCodePoster
          ref={posterRef}
          shopName={shopName}
          shopCode={shopCode}
        />
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
