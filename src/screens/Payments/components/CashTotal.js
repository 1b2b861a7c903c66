import { formatRupees } from '@ponthuli/domain/money.js';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row } from '../../../components/common';
import { colors, radii, spacing } from '../../../constants';

export const CashTotal = ({ label, amount }) =>
  amount > 0 && (
    <Row
      accessible
      aria-label={`${label}: ${formatRupees(amount)}`}
      style={styles.strip}
    >
      <Column fill>
        <AppText color={colors.goldText}>{label}</AppText>
      </Column>
      <AppText variant="title" color={colors.goldText}>
        {formatRupees(amount)}
      </AppText>
    </Row>
  );

const styles = StyleSheet.create({
  strip: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.goldTint,
  },
});
