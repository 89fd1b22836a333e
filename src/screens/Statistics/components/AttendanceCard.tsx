import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Card, Inline, Stack, Text } from '../../../components/ui';
import { countAttendedMarks, getAttendanceRate, type MarkCounts } from '../../../core/statistics';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/phrases';

const RING_RADIUS = 46;
const RING_THICKNESS = 11;
const NO_RATE = '–';

function RateRing({ rate }: { rate: number | null }): ReactNode {
  const { t, formatter } = useLocalization();
  const { colors } = useTheme();
  const slices = [
    { value: rate ?? 0, color: colors.success },
    { value: 1 - (rate ?? 0), color: colors.border },
  ];
  return (
    <View style={styles.ring}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.chart]}>
        <PieChart
          donut
          data={slices.filter(({ value }) => value > 0)}
          radius={RING_RADIUS}
          innerRadius={RING_RADIUS - RING_THICKNESS}
          innerCircleColor={colors.surface}
        />
      </View>
      <Text variant="heading" allowFontScaling={false} style={styles.rate}>
        {rate === null
          ? NO_RATE
          : t('statistics.attendance.rate', { percent: formatter.formatNumber(rate * 100) })}
      </Text>
    </View>
  );
}

export function AttendanceCard({ markCounts }: { markCounts: MarkCounts }): ReactNode {
  const { t, formatter } = useLocalization();
  const rate = getAttendanceRate(markCounts);
  const lines =
    rate === null
      ? [t('statistics.attendance.empty')]
      : [
          t('statistics.attendance.attended', {
            number: formatter.formatNumber(countAttendedMarks(markCounts)),
          }),
          joinDetails(
            t('statistics.attendance.excused', { number: formatter.formatNumber(markCounts.absent_excused) }),
            t('statistics.attendance.unexcused', {
              number: formatter.formatNumber(markCounts.absent_unexcused),
            }),
          ),
        ];
  return (
    <Card>
      <Inline gap="gutter">
        <RateRing rate={rate} />
        <Stack gap="none" fill>
          <Text role="heading" variant="rowTitle">
            {t('statistics.attendance.title')}
          </Text>
          {lines.map((line) => (
            <Text key={line} variant="caption" tone="textSecondary">
              {line}
            </Text>
          ))}
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: 2 * RING_RADIUS, height: 2 * RING_RADIUS, alignItems: 'center', justifyContent: 'center' },
  chart: { pointerEvents: 'none' },
  rate: { fontSize: 20 },
});
