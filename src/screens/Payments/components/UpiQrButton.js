import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../../components/common';
import { Sheet } from '../../../components/modals/Sheet';
import { UpiQrCode } from '../../../components/pay/UpiQrCode';

/** Opens the shop's UPI QR code for amount, which is null while the form's amount is invalid. */
export const UpiQrButton = ({ shop, amount }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Button
        variant="outline"
        icon="qrcode"
        disabled={amount === null}
        label={t('payments.record.showQr')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('payments.record.scanToPay', { amount })}
          onClose={closeSheet}
        >
          <UpiQrCode shop={shop} amount={amount} />
          <AppText variant="label" align="center">
            {shop.upiId}
          </AppText>
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
};
