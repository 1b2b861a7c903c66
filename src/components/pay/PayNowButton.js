import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canPayFromApp } from '../../features/savings/membershipState';
import { Button } from '../common';
import { PaymentSheet } from './PaymentSheet';

/**
 * Opens the payment sheet, which stays open if a refetch then hides the button. With
 * replacesScreen, Back from the new payment skips the current screen.
 */
export const PayNowButton = ({
  membership,
  shop,
  fill,
  hasAmountLabel = false,
  isHidden = false,
  replacesScreen = false,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id: membershipId, instalment } = membership;

  const openPayment = (routeName, payment) => {
    setIsSheetOpen(false);
    const openRoute = replacesScreen ? navigation.replace : navigation.navigate;
    openRoute(routeName, { membershipId, paymentId: payment.id });
  };

  return (
    <>
      {!isHidden && canPayFromApp(membership, shop) && (
        <Button
          requiresNetwork
          fill={fill}
          label={
            hasAmountLabel && instalment
              ? t('pay.payNowAmount', { amount: instalment })
              : t('pay.payNow')
          }
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <PaymentSheet
          membership={membership}
          shop={shop}
          onOpenPayment={openPayment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
