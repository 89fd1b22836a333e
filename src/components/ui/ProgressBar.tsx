import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, type Tone } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../hooks/useTheme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
  tone = 'primary',
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: 6, borderRadius: RADIUS.pill },
}));
