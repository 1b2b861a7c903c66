import { getDayOfMonth } from '@ponthuli/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import {
  chartTheme,
  useChartWidth,
} from '../../../components/charts/chartConfig';
import { colors, spacing } from '../../../constants';

const CHART_HEIGHT = 156;
const MIN_BAR_HEIGHT = 2;
// The chart pads its own plot, so it extends into the card's padding by this much.
const CHART_OVERFLOW = spacing.lg;

// The chart reserves width for y-axis labels even when it hides them.
const formatEmptyLabel = () => '';

/** The last of dailyTotals is the report's date, and its bar is gold. */
export const DailyTotalsChart = ({ dailyTotals }) => {
  const { t } = useTranslation();
  const width = useChartWidth() + 2 * CHART_OVERFLOW;

  const renderBar = ({ bar }) => {
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const isReportDate = bar.dataIndex === dailyTotals.length - 1;
    return (
      <Rect
        x={bar.x}
        y={bar.baselineY - height}
        width={bar.width}
        height={height}
        rx={spacing.xs}
        fill={isReportDate ? colors.gold : colors.tealLight}
      />
    );
  };

  return (
    <View style={styles.chart}>
      <BarChart
        data={dailyTotals}
        xKey="date"
        yKey="total"
        yDomain={[0, Math.max(1, ...dailyTotals.map(day => day.total))]}
        width={width}
        height={CHART_HEIGHT}
        theme={chartTheme}
        barWidthRatio={0.82}
        renderBar={renderBar}
        labelStrategy="show"
        formatXLabel={date => String(getDayOfMonth(date))}
        formatYLabel={formatEmptyLabel}
        showYAxisLabels={false}
        showHorizontalGridLines={false}
        accessibilityLabel={dailyTotals
          .map(day => t('reports.dailyTotal', { ...day }))
          .join(', ')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { marginHorizontal: -CHART_OVERFLOW, marginVertical: -spacing.sm },
});
