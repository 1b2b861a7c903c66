import { formatRupees } from '@ponthuli/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HolderAndAmount } from '../../../components/cards/PaymentSummaryRow';
import {
  Badge,
  Caption,
  Chevron,
  Column,
  Row,
  Touchable,
} from '../../../components/common';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../../constants';
import {
  describePaymentTime,
  describeRecorder,
  listPaymentWarnings,
} from '../../../features/payments/describePayment';
import { useLocale } from '../../../hooks/useLocale';
import { Checkbox } from './Checkbox';

const QueueEntry = ({ payment, isRecorderShown }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const warnings = listPaymentWarnings(payment);
  const details = [
    t('payments.passbookNumber', { passbookNumber: payment.passbookNumber }),
    t(`terms.paymentMode.${payment.mode}`),
    isRecorderShown && describeRecorder(t, payment),
    describePaymentTime(payment, locale),
    payment.reference,
  ];

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('PaymentDetail', { paymentId: payment.id })
      }
      style={styles.entry}
    >
      <Row gap="xs">
        <Column fill>
          <HolderAndAmount payment={payment} />
        </Column>
        <Chevron />
      </Row>
      <Caption>{details.filter(Boolean).join(' · ')}</Caption>
      {warnings.length > 0 && (
        <Row gap="xs" wrap style={styles.warnings}>
          {warnings.map(name => (
            <Badge
              key={name}
              tone="warning"
              label={t(`payments.warnings.${name}.label`)}
            />
          ))}
        </Row>
      )}
    </Touchable>
  );
};

/** Consecutive rows form one card, so the first and the last have its rounded corners. */
export const QueueRow = ({
  payment,
  isFirst,
  isLast,
  isVerifier,
  isRecorderShown,
  isSelectable,
  isSelected,
  onSelect,
}) => (
  <View
    style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
  >
    {isSelectable ? (
      <Checkbox
        label={`${payment.holderName}, ${formatRupees(payment.amount)}`}
        isChecked={isSelected}
        onChange={onSelect}
      />
    ) : (
      <View style={{ width: isVerifier ? TOUCH_TARGET_SIZE : spacing.lg }} />
    )}
    <QueueEntry payment={payment} isRecorderShown={isRecorderShown} />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  firstRow: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  entry: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  warnings: { rowGap: spacing.xs },
});
