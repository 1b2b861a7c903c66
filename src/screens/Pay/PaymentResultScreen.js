import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Column,
  IconCircle,
  QueryScreen,
} from '../../components/common';
import { colors, spacing } from '../../constants';
import { getPaymentOutcome } from '../../features/pay/paymentOutcome';
import { usePolledPayment } from '../../features/pay/usePolledPayment';
import { canPayFromApp } from '../../features/savings/membershipState';
import { callPhone } from '../../utils/contactLinks';
import { PaymentFacts } from './components/PaymentFacts';

const OUTCOME_ICONS = {
  verified: { name: 'check-bold', tone: 'success' },
  failed: { name: 'close-thick', tone: 'error' },
  rejected: { name: 'close-thick', tone: 'error' },
  reversed: { name: 'cancel', tone: 'error' },
  awaitingGateway: { name: 'timer-sand', tone: 'warning' },
  gatewayUnreachable: { name: 'bank-off-outline', tone: 'warning' },
  awaitingShop: { name: 'clock-outline', tone: 'warning' },
  refundDue: { name: 'cash-refund', tone: 'warning' },
  refunded: { name: 'cash-refund', tone: 'neutral' },
};

const OutcomeSummary = ({ outcome }) => {
  const { t } = useTranslation();
  return (
    <Column gap="sm" aria-live="polite" style={styles.summary}>
      <IconCircle size={72} {...OUTCOME_ICONS[outcome]} />
      <AppText role="heading" variant="figure" align="center">
        {t(`pay.outcome.${outcome}.title`)}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {t(`pay.outcome.${outcome}.message`)}
      </AppText>
    </Column>
  );
};

/** Tells a customer where a payment stands, and updates while it is pending. */
export const PaymentResultScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const query = usePolledPayment(params);

  const getSecondaryAction = payment => {
    const { membership } = query;
    const { shop } = membership;
    if (payment.bill) {
      return {
        label: t('pay.result.viewBill'),
        onPress: () => navigation.navigate('Bill', params),
      };
    }
    if (
      getPaymentOutcome(payment) === 'awaitingGateway' &&
      canPayFromApp(membership, shop)
    ) {
      return {
        label: t('pay.result.resumeCheckout'),
        requiresNetwork: true,
        onPress: () => navigation.replace('Checkout', params),
      };
    }
    return (
      shop.phone && {
        label: t('pay.result.callShop'),
        onPress: () => callPhone(shop.phone),
      }
    );
  };

  const renderFooter = payment => {
    const secondaryAction = getSecondaryAction(payment);
    return (
      <>
        {secondaryAction && <Button variant="outline" {...secondaryAction} />}
        <Button
          label={t('pay.backToPassbook')}
          onPress={() =>
            navigation.popTo('Membership', {
              membershipId: params.membershipId,
            })
          }
        />
      </>
    );
  };

  return (
    <QueryScreen
      query={query}
      title={t('pay.result.title')}
      renderFooter={renderFooter}
    >
      {payment => (
        <>
          <OutcomeSummary outcome={getPaymentOutcome(payment)} />
          <PaymentFacts payment={payment} />
        </>
      )}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.md },
});
