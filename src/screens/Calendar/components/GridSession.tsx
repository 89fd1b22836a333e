import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName, Inline, Text, Touchable } from '../../../components/ui';
import { DASHED_OUTLINE, getTint, resolveClassColor } from '../../../constants/theme';
import type { SessionState } from '../../../core/attendance';
import { containsCjk } from '../../../core/names';
import type { SessionBlock } from '../../../core/weekLayout';
import type { SessionSummary } from '../../../db/sessions/listSessions';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../hooks/useTheme';
import { formatSessionName, formatTimeRange, joinDetails } from '../../../i18n/phrases';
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
}

function getFrame({ block, dayWidth }: Omit<GridSessionProps, 'state'>): ViewStyle & { height: number } {
  const columnWidth = dayWidth / block.columnCount;
  return {
    top: convertMinutesToOffset(block.startMinute) + GAP / 2,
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

export function GridSession({ block, state, dayWidth }: GridSessionProps): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { colors, colorScheme } = useTheme();
  const { session, columnCount } = block;
  const isCancelled = state === 'cancelled';
  const color = isCancelled ? colors.textSecondary : resolveClassColor(session.color, colorScheme);
  const frame = getFrame({ block, dayWidth });
  const lineCount = columnCount > 1 ? 1 : countNameLines(session.name, frame.height);
  const stateIcon = STATE_ICONS[state];
  const appearance = isCancelled
    ? [styles.cancelled, { borderColor: colors.border }]
    : [
        session.isMakeup ? DASHED_OUTLINE : styles.regular,
        { borderColor: color, backgroundColor: getTint(color) },
      ];

  return (
    <Touchable
      aria-label={joinDetails(
        formatSessionName(localization, session),
        formatter.formatDate(session.startsAt, 'longWeekdayDayMonth'),
        formatTimeRange(localization, session),
        t(`common.sessionStates.${state}`),
      )}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      style={[styles.block, frame, appearance]}
    >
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The size of a block represents time. The agenda lists the same sessions with full-size targets.
  block: {
    position: 'absolute',
    minWidth: 0,
    minHeight: 0,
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
