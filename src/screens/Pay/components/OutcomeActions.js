import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { PayNowButton } from '../../../components/pay/PayNowButton';
import { getPaymentOutcome } from '../../../features/pay/paymentOutcome';
import { canPayFromApp } from '../../../features/savings/membershipState';

const RETRYABLE_OUTCOMES = ['failed', 'gatewayUnreachable'];

export const OutcomeActions = ({ payment, membership }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: membershipId, shop } = membership;
  const params = { membershipId, paymentId: payment.id };
  const outcome = getPaymentOutcome(payment);
  const canPay = canPayFromApp(membership, shop);
  const canRetry = canPay && RETRYABLE_OUTCOMES.includes(outcome);

  return (
    <>
      <PayNowButton
        replacesScreen
        membership={membership}
        shop={shop}
        isHidden={!canRetry}
      />
      <Button
        variant={canRetry ? 'outline' : 'primary'}
        label={t('pay.backToPassbook')}
        onPress={() => navigation.popTo('Membership', { membershipId })}
      />
      {payment.bill && (
        <Button
          variant="outline"
          label={t('pay.result.viewBill')}
          onPress={() => navigation.navigate('Bill', params)}
        />
      )}
      {canPay && outcome === 'awaitingGateway' && (
        <Button
          requiresNetwork
          variant="outline"
          label={t('pay.result.resumeCheckout')}
          onPress={() => navigation.replace('Checkout', params)}
        />
      )}
    </>
  );
};
