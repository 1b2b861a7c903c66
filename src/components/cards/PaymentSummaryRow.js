import { formatRupees } from '@ponthuli/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import {
  describePaymentTime,
  describeRecorder,
} from '../../features/payments/describePayment';
import { useLocale } from '../../hooks/useLocale';
import { AppText, Caption, Row, Touchable } from '../common';
import { PaymentStatusBadge } from './PaymentStatusBadge';

/** The amount moves below a name that is too long to share the line. */
export const HolderAndAmount = ({ payment }) => (
  <Row gap="sm" wrap style={styles.heading}>
    <AppText weight="bold">{payment.holderName}</AppText>
    <AppText weight="bold" align="right" style={styles.amount}>
      {formatRupees(payment.amount)}
    </AppText>
  </Row>
);

/** A row of a ListCard that opens a payment for staff. */
export const PaymentSummaryRow = ({ payment }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const details = [
    t(`terms.paymentMode.${payment.mode}`),
    describeRecorder(t, payment),
    describePaymentTime(payment, locale),
  ];

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('PaymentDetail', { paymentId: payment.id })
      }
      style={styles.row}
    >
      <HolderAndAmount payment={payment} />
      <Row gap="sm" spread wrap style={styles.details}>
        <Caption>{details.join(' · ')}</Caption>
        <PaymentStatusBadge payment={payment} />
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: { rowGap: 0 },
  amount: { flexGrow: 1 },
  details: { rowGap: spacing.xs },
});
