import { sumPaymentAmounts } from '@ponthuli/domain/paymentRules.js';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, Screen } from '../../components/common';
import {
  useVerifyAction,
  useVerifyAndOpenBills,
} from '../../features/payments/verificationHooks';
import { translateError } from '../../utils/messages';

/** Replaces Record payment when "Save and verify" saved the payments but could not verify them. */
export const UnverifiedPaymentScreen = ({ navigation, route }) => {
  const { payments, error } = route.params;
  const isRateMissing = error?.code === 'GOLD_RATE_REQUIRED';
  const { t } = useTranslation();
  const verifyAndOpenBills = useVerifyAndOpenBills();
  const [retryVerification, isVerifying] = useVerifyAction(() =>
    verifyAndOpenBills(payments),
  );

  const openRateEditor = () => {
    navigation.setParams({ error: null });
    navigation.navigate('GoldRateEditor', { date: error.details.date });
  };

  return (
    <Screen
      title={t('savings.recordPayment')}
      footer={
        <>
          <Button
            requiresNetwork
            isLoading={isVerifying}
            label={t(
              isRateMissing
                ? 'payments.rateRequired.action'
                : 'payments.unverified.verifyNow',
            )}
            onPress={isRateMissing ? openRateEditor : retryVerification}
          />
          <Button
            variant="text"
            label={t('payments.unverified.verifyLater')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState
        icon="clock-check-outline"
        tone="warning"
        title={t('payments.unverified.title', {
          amount: sumPaymentAmounts(payments),
        })}
        message={t('payments.unverified.message')}
      >
        {error && <Notice tone="warning" message={translateError(error)} />}
      </EmptyState>
    </Screen>
  );
};
