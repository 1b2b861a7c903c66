import { sumPaymentAmounts } from '@ponthuli/domain/paymentRules.js';
import { hasConflictOfInterest } from '@ponthuli/domain/permissions.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { useAction } from '../../hooks/useAction';
import { showSuccess } from '../../utils/messages';
import { usePermissions, useStaffRole } from '../session/sessionHooks';
import { useVerifyPaymentsMutation } from './paymentsApi';

/** Returns canVerify(paymentOrMembership), which also covers rejecting and reversing. */
export const useCanVerify = () => {
  const staffRole = useStaffRole();
  const isPermitted = usePermissions();
  return ({ customerId }) =>
    isPermitted('payment:verify') &&
    !hasConflictOfInterest(staffRole, customerId);
};

/** Like useAction. On GOLD_RATE_REQUIRED it offers to set the missing rate. */
export const useVerifyAction = verifyPayments => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();

  const offerRateEditor = async ({ date }) => {
    const isConfirmed = await confirmAction({
      icon: 'gold',
      title: t('payments.rateRequired.title'),
      message: t('payments.rateRequired.message', { date }),
      confirmLabel: t('payments.rateRequired.action'),
    });
    if (isConfirmed) {
      navigation.navigate('GoldRateEditor', { date });
    }
  };

  return useAction(async () => {
    try {
      await verifyPayments();
    } catch (error) {
      if (error.code !== 'GOLD_RATE_REQUIRED') {
        throw error;
      }
      await offerRateEditor(error.details);
    }
  });
};

/** Returns a function that verifies one membership's payments and replaces the screen with their bills. */
export const useVerifyAndOpenBills = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [verifyPayments] = useVerifyPaymentsMutation();

  return async payments => {
    const [{ id: paymentId, membershipId, shopId }] = payments;
    await verifyPayments({
      shopId,
      paymentIds: payments.map(payment => payment.id),
    }).unwrap();
    showSuccess(
      t('payments.verified', { amount: sumPaymentAmounts(payments) }),
    );
    if (!navigation.isFocused()) {
      return;
    }
    if (payments.length === 1) {
      navigation.replace('Bill', { membershipId, paymentId });
    } else {
      navigation.replace('Bills', { membershipId });
    }
  };
};
