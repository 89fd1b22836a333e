import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName, Inline, Text } from '../../../components/ui';
import { DASHED_OUTLINE, getTint, resolveClassColor } from '../../../constants/theme';
import type { SessionState } from '../../../core/attendance';
import { containsCjk } from '../../../core/names';
import type { SessionBlock } from '../../../core/weekLayout';
import type { SessionSummary } from '../../../db/sessions/listSessions';
import { useTheme } from '../../../hooks/useTheme';
import { convertMinutesToOffset } from '../gridMetrics';

const GAP = 2;
const LINE_HEIGHT = 13;
const NARROW_DAY_WIDTH = 42;
const ICON_SIZE = 13;
/** Borders, padding and the row of icons. */
const RESERVED_HEIGHT = 20;
const STATE_ICONS: Record<SessionState, IconName | null> = {
  upcoming: null,
  unmarked: 'time-outline',
  done: 'checkmark-circle',
  cancelled: 'ban-outline',
};

interface GridSessionProps {
  block: SessionBlock<SessionSummary>;
  state: SessionState;
  dayWidth: number;
  /** Where the enclosing SessionCluster starts. */
  clusterStartMinute: number;
}

function getFrame({
  block,
  dayWidth,
  clusterStartMinute,
}: Omit<GridSessionProps, 'state'>): ViewStyle & { height: number } {
  const columnWidth = dayWidth / block.columnCount;
  return {
    top: convertMinutesToOffset(block.startMinute - clusterStartMinute) + GAP / 2,
    height: convertMinutesToOffset(block.endMinute - block.startMinute) - GAP / 2,
    left: block.columnIndex * columnWidth,
    width: columnWidth - GAP,
  };
}

/** Allows no more lines than words, so that a long word is truncated instead of split. */
function countNameLines(name: string, height: number): number {
  const fittingCount = Math.max(1, Math.floor((height - RESERVED_HEIGHT) / LINE_HEIGHT));
  return containsCjk(name) ? fittingCount : Math.min(fittingCount, name.split(' ').length);
}

export function GridSession({ block, state, dayWidth, clusterStartMinute }: GridSessionProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { session, columnCount } = block;
  const isCancelled = state === 'cancelled';
  const color = isCancelled ? colors.textSecondary : resolveClassColor(session.color, colorScheme);
  const frame = getFrame({ block, dayWidth, clusterStartMinute });
  const lineCount = columnCount > 1 ? 1 : countNameLines(session.name, frame.height);
  const stateIcon = STATE_ICONS[state];
  const appearance = isCancelled
    ? [styles.cancelled, { borderColor: colors.border }]
    : [
        session.isMakeup ? DASHED_OUTLINE : styles.regular,
        { borderColor: color, backgroundColor: getTint(color) },
      ];

  return (
    <View style={[styles.block, frame, appearance]}>
      <Text
        variant="chip"
        align="center"
        numberOfLines={lineCount}
        allowFontScaling={false}
        style={[
          styles.name,
          dayWidth < NARROW_DAY_WIDTH && styles.narrowName,
          { color },
          isCancelled && styles.cancelledName,
        ]}
      >
        {session.name}
      </Text>
      <Inline gap="none" justify="center" wrap>
        {session.isMakeup && <Icon name="repeat" size={ICON_SIZE} color={color} />}
        {stateIcon && (
          <Icon name={stateIcon} size={ICON_SIZE} color={state === 'unmarked' ? colors.warning : color} />
        )}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    paddingTop: 3,
    borderRadius: 8,
    overflow: 'hidden',
  },
  regular: { borderTopWidth: 3 },
  cancelled: { borderWidth: 1.5 },
  name: { flexShrink: 0, fontSize: 10.5, lineHeight: LINE_HEIGHT },
  narrowName: { fontSize: 9 },
  cancelledName: { textDecorationLine: 'line-through' },
});
