import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

const THUMB_OFFSET = 20;

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: ANIMATION_DURATION_MS }) }],
  }));
  const track = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
    </View>
  );
  return (
    <Row {...rowProps} role="switch" aria-checked={value} trailing={track} onPress={() => onChange(!value)} />
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { width: 50, padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.textSecondary },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
