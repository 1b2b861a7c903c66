import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, Row, Screen } from '../../components/common';
import { useDocumentSharing } from '../../features/bills/useDocumentSharing';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useAction } from '../../hooks/useAction';
import { ShopCodePoster } from './components/ShopCodePoster';

export const ShopCodeScreen = () => {
  const { t } = useTranslation();
  const { shopName, shopCode } = useStaffRole();
  const { shareImage, shareImageToWhatsApp } = useDocumentSharing();
  const posterRef = useRef(null);
  const [sharePoster, isSharing] = useAction(shareView =>
    shareView(posterRef, `Ponthuli-${shopCode}`),
  );

  return (
    <Screen
      title={t('settings.menu.ShopCode')}
      footer={
        <Row gap="sm">
          <IconButton
            icon="share-variant"
            variant="outline"
            label={t('common.share')}
            disabled={isSharing}
            onPress={() => sharePoster(shareImage)}
          />
          <Button
            fill
            icon="whatsapp"
            label={t('bills.shareToWhatsApp')}
            isLoading={isSharing}
            onPress={() => sharePoster(shareImageToWhatsApp)}
          />
        </Row>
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
