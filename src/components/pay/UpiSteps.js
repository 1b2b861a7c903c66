import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { useAction } from '../../hooks/useAction';
import { AppText, Caption, Column, IconButton, Row } from '../common';
import { TextField } from '../forms';
import { UpiQrCode } from './UpiQrCode';

const QR_CODE_SIZE = 120;
const MIN_HELP_WIDTH = 116;

const TransferStep = ({ shop, amount }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [shareUpiId] = useAction(() => Share.share({ message: shop.upiId }));
  return (
    <Column gap="sm">
      <AppText variant="label">{t('pay.upi.transferStep', { amount })}</AppText>
      <Row gap="xs" spread style={styles.upiId}>
        <AppText selectable weight="bold" color={colors.teal}>
          {shop.upiId}
        </AppText>
        <IconButton
          icon="share-variant"
          label={t('pay.upi.shareId')}
          onPress={shareUpiId}
        />
      </Row>
      <Row wrap>
        <UpiQrCode shop={shop} amount={amount} size={QR_CODE_SIZE} />
        <Caption style={[styles.help, { width: MIN_HELP_WIDTH * fontScale }]}>
          {t('pay.upi.transferHelp')}
        </Caption>
      </Row>
    </Column>
  );
};

/** The transfer happens outside the app, so its step shows only for an accepted amount. */
export const UpiSteps = ({ shop, amount }) => {
  const { t } = useTranslation();
  return (
    <>
      {amount !== null && shop.paymentMethods.includes('upi') && (
        <TransferStep shop={shop} amount={amount} />
      )}
      <TextField
        name="reference"
        label={t('pay.upi.referenceStep')}
        hint={t('pay.upi.referenceHelp')}
        inputMode="numeric"
        autoComplete="off"
        maxLength={20}
      />
    </>
  );
};

const styles = StyleSheet.create({
  help: { flexGrow: 1 },
  upiId: {
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.tealTint,
  },
});
