import { formatDate } from '@ponthuli/domain/format.js';
import { formatRupees } from '@ponthuli/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PaymentStatusBadge } from '../../../components/cards/PaymentStatusBadge';
import {
  AppText,
  Caption,
  ListCard,
  ListRow,
  Row,
  SectionHeading,
  Touchable,
} from '../../../components/common';
import { colors, spacing } from '../../../constants';
import { useLocale } from '../../../hooks/useLocale';

const PaymentRow = ({ payment, onPress }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { amount, grams, rateAtPayment, paymentDate, mode, status } = payment;
  const reason = {
    rejected: payment.rejectReason,
    reversed: payment.reverseReason,
  }[status];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row spread wrap style={styles.line}>
        <AppText weight="bold">{formatRupees(amount)}</AppText>
        <PaymentStatusBadge payment={payment} />
      </Row>
      <Row spread wrap style={styles.line}>
        <Caption>{`${formatDate(paymentDate, locale)} · ${t(`terms.paymentMode.${mode}`)}`}</Caption>
        {grams !== null && (
          <Caption color={colors.goldText}>
            {t('savings.gramsAtRate', { grams, rate: rateAtPayment })}
          </Caption>
        )}
      </Row>
      {reason && (
        <AppText variant="caption" color={colors.error}>
          {reason}
        </AppText>
      )}
    </Touchable>
  );
};

export const PaymentHistory = ({ membership, isStaffView }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    id: membershipId,
    payments,
    openingInstalments,
    openingPaidTotal,
  } = membership;

  const openPayment = ({ id: paymentId, bill }) => {
    if (isStaffView) {
      navigation.navigate('PaymentDetail', { paymentId });
    } else if (bill) {
      navigation.navigate('Bill', { membershipId, paymentId });
    } else {
      navigation.navigate('PaymentResult', { membershipId, paymentId });
    }
  };

  return (
    <>
      <SectionHeading>{t('savings.payments')}</SectionHeading>
      <ListCard>
        {payments.map(payment => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            onPress={() => openPayment(payment)}
          />
        ))}
        {openingPaidTotal > 0 && (
          <ListRow
            title={formatRupees(openingPaidTotal)}
            subtitle={t('savings.openingBalance', {
              count: openingInstalments,
            })}
          />
        )}
        {payments.length === 0 && openingPaidTotal === 0 && (
          <ListRow
            icon="receipt-text-outline"
            title={t('savings.noPayments')}
            subtitle={t('savings.noPaymentsHelp')}
          />
        )}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  line: { rowGap: 0 },
});
