import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { Card, EmptySection, Inline, Row, Stack, Text } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { type ChartScale, getChartScale } from '../../../core/chartScale';
import type { SessionStatistics } from '../../../db/statistics/teaching';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../hooks/useTheme';
import { formatPeriod } from '../../../i18n/periods';
import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';
import { ChartFrame } from './ChartFrame';
import { FiguresButton } from './FiguresButton';
import { ValueAxis } from './ValueAxis';

const PLOT_HEIGHT = 88;
const PLOT_INSET = 4;

function SessionCountPlot({
  heldCounts,
  scale,
  width,
}: {
  heldCounts: number[];
  scale: ChartScale;
  width: number;
}): ReactNode {
  const { colors } = useTheme();
  // A line needs two points.
  const values = heldCounts.length === 1 ? [...heldCounts, ...heldCounts] : heldCounts;
  return (
    <View style={styles.plot}>
      <LineChart
        areaChart
        data={values.map((value) => ({ value }))}
        width={width}
        height={PLOT_HEIGHT}
        maxValue={scale.stepValue * scale.positiveStepCount}
        noOfSections={scale.positiveStepCount}
        spacing={(width - 2 * PLOT_INSET) / (values.length - 1)}
        initialSpacing={PLOT_INSET}
        endSpacing={0}
        thickness={2.5}
        color={colors.secondary}
        startFillColor={colors.secondary}
        endFillColor={colors.secondary}
        startOpacity={0.14}
        endOpacity={0.14}
        yAxisExtraHeight={AXIS_LABEL_HEIGHT / 2}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisColor={colors.border}
        rulesColor={colors.border}
        hideYAxisText
        hideDataPoints
        disableScroll
      />
    </View>
  );
}

function WeeksChart({ weeks }: Pick<SessionStatistics, 'weeks'>): ReactNode {
  const { t, formatter } = useLocalization();
  const middleWeek =
    weeks.length % 2 === 1 || weeks.length > 12 ? weeks[Math.floor(weeks.length / 2)] : undefined;
  const labeledWeeks = [...new Set([weeks[0], middleWeek, weeks[weeks.length - 1]])].filter(
    (week) => week !== undefined,
  );
  const heldCounts = weeks.map(({ heldCount }) => heldCount);
  const scale = getChartScale(heldCounts);
  return (
    <Inline align="flex-start">
      <ValueAxis scale={scale} plotHeight={PLOT_HEIGHT} />
      <Stack fill>
        <ChartFrame
          label={t('statistics.sessions.title')}
          minHeight={PLOT_HEIGHT}
          renderChart={(width) => (
            <>
              <SessionCountPlot heldCounts={heldCounts} scale={scale} width={width} />
              <Inline justify="space-between">
                {labeledWeeks.map(({ startDate }) => (
                  <AxisLabel key={startDate} text={formatter.formatDate(startDate, 'dayMonth')} />
                ))}
              </Inline>
            </>
          )}
        />
      </Stack>
    </Inline>
  );
}

export function SessionsCard({
  sessions: { heldCount, weeklyAverage, weeks },
}: {
  sessions: SessionStatistics;
}): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const title = t('statistics.sessions.title');
  if (heldCount === 0) {
    return (
      <Card>
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <EmptySection icon="calendar-outline" hint={t('statistics.sessions.empty')} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Inline wrap justify="space-between">
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text variant="caption" tone="textSecondary">
          {t('statistics.sessions.average', { average: formatter.formatNumber(weeklyAverage, 1) })}
        </Text>
      </Inline>
      <Stack gap="none">
        <WeeksChart weeks={weeks} />
        <Inline wrap justify="space-between">
          <Text variant="caption" tone="textSecondary">
            {t('statistics.sessions.held', { count: heldCount })}
          </Text>
          <FiguresButton
            label={t('statistics.sessions.showWeeks')}
            title={title}
            buckets={weeks}
            renderBucket={(week) => (
              <Row
                title={formatPeriod(localization, week)}
                trailing={<Text>{t('common.sessionCount', { count: week.heldCount })}</Text>}
              />
            )}
          />
        </Inline>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  plot: { height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT },
});
