import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '../../constants/theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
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

export function Row({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const chevron = onPress && <Icon name="chevron-forward" size={18} tone="textSecondary" />;
  const trailingContent = trailing === undefined ? chevron : trailing;
  const content = (
    <>
      {leading}
      <Stack gap="none" fill>
        <Text variant="rowTitle" tone={titleTone} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailingContent ? <View style={styles.trailing}>{trailingContent}</View> : null}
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
  trailing: { alignItems: 'flex-end', gap: SPACING.xs, maxWidth: '48%' },
});
