import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { LARGE_FONT_SCALE, SPACING, type Tone } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  /** An Avatar, IconTile or DateTile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not be a control itself if the row is. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

const MAX_LINE_COUNT = 3;

export function Row({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const fontScale = useFontScale();
  const isLargeText = fontScale >= LARGE_FONT_SCALE;
  const lineCount = Math.round(MAX_LINE_COUNT * fontScale);
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, isLargeText && styles.largeText]}>
          <Text variant="rowTitle" tone={titleTone} numberOfLines={lineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="textSecondary" numberOfLines={lineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? (
          <View style={[styles.trailing, isLargeText && styles.largeTrailing]}>{trailing}</View>
        ) : null}
      </View>
      {onPress && trailing === undefined && <Icon name="chevron-forward" size={18} tone="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => void onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.md,
  },
  // The trailing content moves below the text when large type leaves too little room beside it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 84 },
  largeText: { flexBasis: 164 },
  trailing: { alignItems: 'flex-end', gap: SPACING.xs, maxWidth: '100%' },
  largeTrailing: { alignItems: 'flex-start' },
});
