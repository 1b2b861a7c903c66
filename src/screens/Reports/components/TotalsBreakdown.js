import { formatRupees } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Chevron,
  Column,
  ProgressBar,
  Row,
  SegmentedControl,
  Touchable,
} from '../../../components/common';
import { colors, spacing } from '../../../constants';

/** getFilters returns the PaymentList filters that select a row's payments. */
const GROUPINGS = {
  mode: {
    field: 'totalsByMode',
    getLabel: ({ mode }, t) => t(`terms.paymentMode.${mode}`),
    getFilters: ({ mode }) => ({ mode }),
  },
  scheme: {
    field: 'totalsByScheme',
    getLabel: ({ schemeName }) => schemeName,
    getFilters: ({ schemeId }) => ({ schemeId }),
  },
  collector: {
    field: 'totalsByCollector',
    getLabel: ({ recordedBy, recordedByName }, t) =>
      recordedBy ? recordedByName : t('reports.paidByCustomers'),
    getFilters: ({ recordedBy }) =>
      recordedBy
        ? { recordedBy, isPaidByCustomer: false }
        : { isPaidByCustomer: true },
  },
};

export const TotalsBreakdown = ({
  report,
  grouping,
  onGroupingChange,
  onOpenPayments,
}) => {
  const { t } = useTranslation();
  const { field, getLabel, getFilters } = GROUPINGS[grouping];

  const renderRow = row => {
    const label = getLabel(row, t);
    const filters = { status: 'verified', ...getFilters(row) };
    return (
      <Touchable
        key={JSON.stringify(filters)}
        onPress={() => onOpenPayments(label, filters)}
        style={styles.row}
      >
        <Row gap="xs">
          <Column fill>
            <AppText color={colors.textSecondary}>
              {`${label} · ${row.paymentCount}`}
            </AppText>
          </Column>
          <AppText weight="bold">{formatRupees(row.total)}</AppText>
          <Chevron />
        </Row>
        <ProgressBar fraction={row.total / report.collectedTotal} />
      </Touchable>
    );
  };

  return (
    <>
      <SegmentedControl
        options={Object.keys(GROUPINGS).map(value => ({
          value,
          label: t(`reports.groupings.${value}`),
        }))}
        value={grouping}
        onChange={onGroupingChange}
      />
      <Card style={styles.card}>{report[field].map(renderRow)}</Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  row: { justifyContent: 'center', gap: spacing.sm },
});
