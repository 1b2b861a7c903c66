import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ShopContactCard } from '../../components/cards/ShopContactCard';
import {
  AppText,
  Column,
  IconCircle,
  QueryScreen,
} from '../../components/common';
import { colors, spacing } from '../../constants';
import { getPaymentOutcome } from '../../features/pay/paymentOutcome';
import { usePolledPayment } from '../../features/pay/usePolledPayment';
import { OutcomeActions } from './components/OutcomeActions';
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
export const PaymentResultScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const query = usePolledPayment(params);

  const renderFooter = payment => (
    <OutcomeActions payment={payment} membership={query.membership} />
  );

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
          {payment.status !== 'verified' && (
            <ShopContactCard
              shop={query.membership.shop}
              message={t('savings.enquiry', {
                passbookNumber: payment.passbookNumber,
              })}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.md },
});
