import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Inline, Stack } from '../../../components/ui';
import { type ChartScale, getChartScale } from '../../../core/chartScale';
import type { LocalDate } from '../../../core/dates';
import { toUnits } from '../../../core/money';
import { type BucketUnit, getQuarterNumber } from '../../../core/periods';
import type { CashFlowStatistics } from '../../../db/statistics/cashFlow';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../hooks/useTheme';
import type { Localization } from '../../../i18n';
import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';
import { ChartFrame } from './ChartFrame';
import { ValueAxis } from './ValueAxis';

type ChartData = Pick<CashFlowStatistics, 'buckets' | 'bucketUnit'>;

const PLOT_HEIGHT = 132;
const MAX_BAR_WIDTH = 16;
const MIN_LABEL_WIDTH = 44;

function formatBucketLabel({ t, formatter }: Localization, unit: BucketUnit, date: LocalDate): string {
  if (unit === 'year') return date.slice(0, 4);
  if (unit === 'quarter')
    return t('statistics.quarterLabel', { quarter: getQuarterNumber(date), year: date.slice(2, 4) });
  return formatter.formatDate(date, unit === 'week' ? 'dayMonth' : 'shortMonth');
}

/** Labels every nth bucket, so that labels never overlap. */
function BucketLabels({ buckets, bucketUnit, bucketWidth }: ChartData & { bucketWidth: number }): ReactNode {
  const localization = useLocalization();
  const interval = Math.ceil(MIN_LABEL_WIDTH / bucketWidth);
  const width = bucketWidth * interval;
  return (
    <View style={styles.bucketLabels}>
      {buckets.map(
        ({ startDate }, index) =>
          index % interval === Math.floor((interval - 1) / 2) && (
            <AxisLabel
              key={startDate}
              text={formatBucketLabel(localization, bucketUnit, startDate)}
              style={[styles.bucketLabel, { width, left: bucketWidth * (index + 0.5) - width / 2 }]}
            />
          ),
      )}
    </View>
  );
}

function BarPlot({
  buckets,
  scale,
  bucketWidth,
}: Pick<ChartData, 'buckets'> & { scale: ChartScale; bucketWidth: number }): ReactNode {
  const { colors } = useTheme();
  const { stepValue, positiveStepCount, negativeStepCount } = scale;
  const stepHeight = PLOT_HEIGHT / (positiveStepCount + negativeStepCount);
  const barWidth = Math.min(MAX_BAR_WIDTH, bucketWidth * 0.32);
  const barGap = barWidth / 5;
  const bucketGap = bucketWidth - 2 * barWidth - barGap;
  return (
    <View style={[styles.plot, { marginLeft: bucketGap / 2 }]}>
      <BarChart
        data={buckets.flatMap(({ income, expenses }) => [
          { value: toUnits(income), frontColor: colors.primary, spacing: barGap },
          { value: toUnits(expenses), frontColor: colors.accent, spacing: bucketGap },
        ])}
        width={bucketWidth * buckets.length}
        height={stepHeight * positiveStepCount}
        stepHeight={stepHeight}
        stepValue={stepValue}
        maxValue={stepValue * positiveStepCount}
        noOfSections={positiveStepCount}
        negativeStepHeight={stepHeight}
        negativeStepValue={stepValue}
        mostNegativeValue={-stepValue * negativeStepCount}
        noOfSectionsBelowXAxis={negativeStepCount}
        barWidth={barWidth}
        barBorderTopLeftRadius={barWidth / 4}
        barBorderTopRightRadius={barWidth / 4}
        initialSpacing={0}
        endSpacing={0}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisColor={colors.border}
        rulesColor={colors.border}
        hideYAxisText
        disablePress
        disableScroll
      />
    </View>
  );
}

export function CashFlowChart({ buckets, bucketUnit }: ChartData): ReactNode {
  const { t } = useLocalization();
  const scale = getChartScale(
    buckets.flatMap(({ income, expenses }) => [toUnits(income), toUnits(expenses)]),
  );
  return (
    <Inline align="flex-start">
      <ValueAxis scale={scale} plotHeight={PLOT_HEIGHT} />
      <Stack fill>
        <ChartFrame
          label={t('statistics.moneyChart')}
          minHeight={PLOT_HEIGHT + 2 * AXIS_LABEL_HEIGHT}
          renderChart={(width) => (
            <>
              <BarPlot buckets={buckets} scale={scale} bucketWidth={width / buckets.length} />
              <BucketLabels buckets={buckets} bucketUnit={bucketUnit} bucketWidth={width / buckets.length} />
            </>
          )}
        />
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT, paddingTop: AXIS_LABEL_HEIGHT / 2 },
  bucketLabels: { height: AXIS_LABEL_HEIGHT },
  bucketLabel: { position: 'absolute', textAlign: 'center' },
});
