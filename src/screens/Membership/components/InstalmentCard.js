import { formatMonth } from '@ponthuli/domain/format.js';
import { listDueDates } from '@ponthuli/domain/schedule.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DueBadge } from '../../../components/cards/DueBadge';
import {
  AppText,
  Caption,
  Card,
  Icon,
  ProgressBar,
  Row,
} from '../../../components/common';
import { colors, radii, spacing } from '../../../constants';
import { getPaidFraction } from '../../../features/savings/membershipState';
import { useLocale } from '../../../hooks/useLocale';
import { getToday } from '../../../utils/today';

// Six Tamil month names need this width at the default font size.
const MIN_SIX_COLUMN_WIDTH = 360;

const MARKER_STYLES = {
  paid: { icon: 'check', color: colors.teal, backgroundColor: colors.gold },
  pending: {
    icon: 'clock-outline',
    color: colors.warning,
    backgroundColor: colors.warningTint,
  },
  overdue: {
    icon: 'exclamation-thick',
    color: colors.error,
    backgroundColor: colors.errorTint,
  },
  next: { color: colors.teal, borderColor: colors.teal, borderWidth: 2 },
  unpaid: {
    color: colors.textSecondary,
    borderColor: colors.border,
    borderWidth: 1,
  },
};

const getMarkerState = (membership, index, dueDate) => {
  const { status, instalmentsPaid, instalmentsPending, nextDueDate } =
    membership;
  if (index < instalmentsPaid || status === 'completed') {
    return 'paid';
  }
  if (index < instalmentsPaid + instalmentsPending) {
    return 'pending';
  }
  if (status === 'active' && dueDate < getToday()) {
    return 'overdue';
  }
  return dueDate === nextDueDate ? 'next' : 'unpaid';
};

const InstalmentMarker = ({ instalmentNumber, dueDate, state }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { icon, color, ...circleStyle } = MARKER_STYLES[state];
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SIX_COLUMN_WIDTH;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`savings.marker.${state}`, { instalmentNumber, dueDate })}
      style={[styles.marker, isNarrow && styles.wideMarker]}
    >
      <View style={[styles.circle, circleStyle]}>
        {icon ? (
          <Icon name={icon} size={20} color={color} />
        ) : (
          <AppText
            variant="caption"
            weight="semiBold"
            color={color}
            maxFontSizeMultiplier={1.4}
          >
            {instalmentNumber}
          </AppText>
        )}
      </View>
      <Caption maxFontSizeMultiplier={1.2} align="center" style={styles.month}>
        {formatMonth(dueDate, locale)}
      </Caption>
    </View>
  );
};

export const InstalmentCard = ({ membership }) => {
  const { t } = useTranslation();
  const { instalmentsPaid, months } = membership;
  return (
    <Card>
      <Row spread wrap>
        <AppText variant="heading">
          {t('savings.paidCount', { instalmentsPaid, months })}
        </AppText>
        <DueBadge membership={membership} />
      </Row>
      <ProgressBar fraction={getPaidFraction(membership)} />
      <View style={styles.markers}>
        {listDueDates(membership).map((dueDate, index) => (
          <InstalmentMarker
            key={dueDate}
            instalmentNumber={index + 1}
            dueDate={dueDate}
            state={getMarkerState(membership, index, dueDate)}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  markers: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  marker: {
    width: '16.6%',
    gap: spacing.xs / 2,
    alignItems: 'center',
  },
  wideMarker: { width: '25%' },
  // The longest Tamil month is slightly wider than its marker.
  month: { width: 64, maxWidth: 64 },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
