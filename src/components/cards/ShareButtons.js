import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Button, IconButton, Row } from '../common';

/** A WhatsApp button beside a general share button. Both callbacks are async. */
export const ShareButtons = ({ shareLabel, onShare, onShareToWhatsApp }) => {
  const { t } = useTranslation();
  const [shareFile, isSharingFile] = useAction(onShare);
  const [shareToWhatsApp, isSharingToWhatsApp] = useAction(onShareToWhatsApp);
  return (
    <Row gap="sm">
      <IconButton
        icon="share-variant"
        variant="outline"
        label={shareLabel}
        disabled={isSharingFile || isSharingToWhatsApp}
        onPress={shareFile}
      />
      <Button
        fill
        icon="whatsapp"
        label={t('bills.shareToWhatsApp')}
        isLoading={isSharingToWhatsApp}
        disabled={isSharingFile}
        onPress={shareToWhatsApp}
      />
    </Row>
  );
};
