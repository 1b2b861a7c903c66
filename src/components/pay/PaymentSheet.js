import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPaymentOutcome } from '../../features/pay/paymentOutcome';
import { usePaymentForm } from '../../features/pay/usePaymentForm';
import { useGetMembershipQuery } from '../../features/savings/savingsApi';
import { translateError } from '../../utils/messages';
import { getToday } from '../../utils/today';
import { Button, Notice, SegmentedControl } from '../common';
import { Sheet } from '../modals/Sheet';
import { PaymentSummary } from './PaymentSummary';
import { PendingPaymentNotice } from './PendingPaymentNotice';
import { UpiSteps } from './UpiSteps';

const isPendingCustomerUpi = ({ status, mode, isPaidByCustomer }) =>
  status === 'pending' && mode === 'upiManual' && isPaidByCustomer;

/** onOpenPayment(routeName, payment) must close the sheet. */
export const PaymentSheet = ({
  membership,
  shop: cachedShop,
  onOpenPayment,
  onClose,
}) => {
  const { t } = useTranslation();
  // The sheet opens on cached data, and refreshes the rate and the UPI ID before money moves.
  const { shop = cachedShop, payments = [] } =
    useGetMembershipQuery(membership.id).currentData ?? {};
  const [selectedMethod, setSelectedMethod] = useState(
    cachedShop.paymentMethods[0],
  );
  const method =
    shop.paymentMethods.length === 1 ? shop.paymentMethods[0] : selectedMethod;
  const { form, acceptedAmount } = usePaymentForm({
    membership,
    method,
    onCreated: payment =>
      onOpenPayment(
        getPaymentOutcome(payment) === 'awaitingGateway'
          ? 'Checkout'
          : 'PaymentResult',
        payment,
      ),
  });
  const { submitError } = form;
  const { isSubmitting } = form.formState;

  const isUpi = method === 'upi';
  const rate22k =
    shop.goldRate?.date === getToday() ? shop.goldRate.rate22k : null;
  const isRateMissing = membership.type === 'goldWeight' && rate22k === null;
  // A typed reference stays: after a timeout the pending payment may be this form's own.
  const isUpiBlocked =
    form.getValues('reference') === '' && payments.some(isPendingCustomerUpi);

  const footer = (
    <>
      {submitError && (
        <Notice
          tone="error"
          message={
            submitError.code === 'OFFLINE'
              ? t('errors.OFFLINE_payment')
              : translateError(submitError)
          }
        />
      )}
      <Button
        requiresNetwork
        label={t(`pay.submit.${method}`)}
        disabled={isUpi ? isUpiBlocked : isRateMissing}
        isLoading={isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Sheet title={t('pay.sheetTitle')} footer={footer} onClose={onClose}>
      {shop.paymentMethods.length > 1 && (
        <SegmentedControl
          options={shop.paymentMethods.map(value => ({
            value,
            label: t(`pay.method.${value}`),
          }))}
          value={method}
          onChange={setSelectedMethod}
        />
      )}
      <FormProvider {...form}>
        <PaymentSummary
          membership={membership}
          amount={acceptedAmount}
          rate22k={rate22k}
        />
        <PendingPaymentNotice
          payments={payments}
          onOpen={payment => onOpenPayment('PaymentResult', payment)}
        />
        {isRateMissing && (
          <Notice tone="warning" message={t(`pay.rateMissing.${method}`)} />
        )}
        {isUpi && isUpiBlocked && (
          <Notice message={t('errors.UPI_PAYMENT_ALREADY_PENDING')} />
        )}
        {isUpi && !isUpiBlocked && (
          <UpiSteps shop={shop} amount={acceptedAmount} />
        )}
      </FormProvider>
    </Sheet>
  );
};
