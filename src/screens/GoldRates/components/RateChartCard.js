import { formatDayMonth } from '@ponthuli/domain/format.js';
import { formatDecimal, formatRupees } from '@ponthuli/domain/money.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import {
  chartTheme,
  useChartWidth,
} from '../../../components/charts/chartConfig';
import { Card, DetailRow, SectionHeading } from '../../../components/common';
import { colors, getFontStyle, spacing } from '../../../constants';
import { useLocale } from '../../../hooks/useLocale';

const CHART_HEIGHT = 190;
// Keeps the axis labels distinct when the rate barely moves.
const AXIS_MARGIN_RUPEES = 10;
const SERIES = [{ yKey: 'rate22k', color: colors.goldText, strokeWidth: 2 }];
const AREA_FILL = {
  fromColor: colors.gold,
  toColor: colors.gold,
  fromOpacity: 0.4,
  toOpacity: 0.02,
};

/** dailyRates comes from listDailyRates. */
export const RateChartCard = ({ dailyRates }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const width = useChartWidth();
  const rates = dailyRates.map(({ rate22k }) => rate22k);
  const lowestRate = Math.min(...rates);
  const highestRate = Math.max(...rates);
  const points = dailyRates
    .map(({ date, rate22k }) => ({
      label: formatDayMonth(date, locale),
      rate22k,
    }))
    .reverse();
  const { fontFamily } = getFontStyle(points[0].label, 'caption');

  return (
    <Card>
      <SectionHeading>{t('goldRates.history')}</SectionHeading>
      {/* The rows below the chart give screen readers the same figures. */}
      <View aria-hidden>
        <LineChart
          data={points}
          xKey="label"
          series={SERIES}
          width={width}
          height={CHART_HEIGHT}
          theme={{
            ...chartTheme,
            typography: { ...chartTheme.typography, fontFamily },
          }}
          yDomain={{
            min: lowestRate - AXIS_MARGIN_RUPEES,
            max: highestRate + AXIS_MARGIN_RUPEES,
            nice: true,
          }}
          formatYLabel={rate => formatDecimal(rate)}
          labelStrategy="skip"
          labelMinGap={spacing.xl}
          area
          areaFill={AREA_FILL}
          showDots={false}
          showHorizontalGridLines
        />
      </View>
      <DetailRow
        label={t('goldRates.highest')}
        value={formatRupees(highestRate)}
      />
      <DetailRow
        label={t('goldRates.lowest')}
        value={formatRupees(lowestRate)}
      />
    </Card>
  );
};
