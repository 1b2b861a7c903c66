import { buildBillContent } from '@ponthuli/domain/documents/billContent.js';
import { renderBillHtml } from '@ponthuli/domain/documents/billHtml.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ShareButtons } from '../../components/cards/ShareButtons';
import { QueryScreen } from '../../components/common';
import { colors, spacing } from '../../constants';
import { useDocumentSharing } from '../../features/bills/useDocumentSharing';
import { usePassbookPayment } from '../../features/pay/usePassbookPayment';
import { useLocale } from '../../hooks/useLocale';
import { BillCard } from './components/BillCard';

export const BillScreen = ({ route }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = usePassbookPayment(route.params, { requiresBill: true });
  const captureViewRef = useRef(null);
  const { sharePdf, shareImageToWhatsApp } = useDocumentSharing();

  // WhatsApp gets the image, which a chat shows without a PDF viewer.
  const renderFooter = payment => (
    <ShareButtons
      shareLabel={t('bills.sharePdf')}
      onShare={() =>
        sharePdf(
          renderBillHtml(buildBillContent(payment, locale)),
          payment.bill.number,
        )
      }
      onShareToWhatsApp={() =>
        shareImageToWhatsApp(captureViewRef, payment.bill.number)
      }
    />
  );

  return (
    <QueryScreen
      query={query}
      title={t('bills.bill')}
      renderFooter={renderFooter}
    >
      {payment => (
        <View
          ref={captureViewRef}
          collapsable={false}
          style={styles.captureView}
        >
          <BillCard content={buildBillContent(payment, locale)} />
        </View>
      )}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({
  // Gives the image an opaque margin: WhatsApp turns transparent pixels black.
  captureView: {
    margin: -spacing.lg,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
});
