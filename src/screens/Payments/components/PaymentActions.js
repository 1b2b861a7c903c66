import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components/common';
import { useVerifyPaymentMutation } from '../../../features/payments/paymentsApi';
import {
  useCanVerify,
  useVerifyAction,
} from '../../../features/payments/verificationHooks';
import { showSuccess } from '../../../utils/messages';
import {
  BankReferenceDialog,
  RejectDialog,
  ReverseDialog,
} from './PaymentDialogs';

export const PendingPaymentActions = ({ payment }) => {
  const { t } = useTranslation();
  const [sendVerification] = useVerifyPaymentMutation();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  const verifyPayment = async values => {
    await sendVerification({ paymentId: payment.id, ...values }).unwrap();
    showSuccess(t('payments.verified', { amount: payment.amount }));
  };
  const [verifyManualPayment, isVerifying] = useVerifyAction(verifyPayment);

  return (
    <>
      <Row gap="sm" wrap>
        <Button
          fill
          variant="dangerOutline"
          requiresNetwork
          disabled={isVerifying}
          label={t('payments.reject.action')}
          onPress={() => setDialogName('reject')}
        />
        <Button
          fill
          requiresNetwork
          isLoading={isVerifying}
          label={t('payments.verify')}
          onPress={
            payment.mode === 'online'
              ? () => setDialogName('bankReference')
              : verifyManualPayment
          }
        />
      </Row>
      {dialogName === 'reject' && (
        <RejectDialog payment={payment} onClose={closeDialog} />
      )}
      {dialogName === 'bankReference' && (
        <BankReferenceDialog
          payment={payment}
          onSubmit={verifyPayment}
          onClose={closeDialog}
        />
      )}
    </>
  );
};

export const BilledPaymentActions = ({ payment }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canVerify = useCanVerify();
  const [isReversing, setIsReversing] = useState(false);
  const { id: paymentId, membershipId, status } = payment;

  return (
    <>
      <Row gap="sm" wrap>
        {status === 'verified' && canVerify(payment) && (
          <Button
            fill
            variant="dangerOutline"
            requiresNetwork
            label={t('payments.reverse.action')}
            onPress={() => setIsReversing(true)}
          />
        )}
        <Button
          fill
          label={t('payments.detail.viewBill')}
          onPress={() =>
            navigation.navigate('Bill', { membershipId, paymentId })
          }
        />
      </Row>
      {isReversing && (
        <ReverseDialog
          payment={payment}
          onClose={() => setIsReversing(false)}
        />
      )}
    </>
  );
};
