import { formatRupees } from '@ponthuli/domain/money.js';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Column, Row } from '../../../components/common';
import { colors, radii, spacing } from '../../../constants';

// At a font scale of 1. The amount moves below a label that would be narrower.
const MIN_LABEL_WIDTH = 100;

export const CashTotal = ({ label, amount }) => {
  const { fontScale } = useWindowDimensions();
  if (amount === 0) {
    return null;
  }
  return (
    <Row
      accessible
      wrap
      aria-label={`${label}: ${formatRupees(amount)}`}
      style={styles.strip}
    >
      <Column fill style={{ minWidth: MIN_LABEL_WIDTH * fontScale }}>
        <AppText color={colors.goldText}>{label}</AppText>
      </Column>
      <AppText variant="title" color={colors.goldText}>
        {formatRupees(amount)}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  strip: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.goldTint,
  },
});
