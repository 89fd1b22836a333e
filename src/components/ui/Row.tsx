import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '../../constants/theme';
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
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="rowTitle" tone={titleTone} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="textSecondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailingContent ? <View style={styles.trailing}>{trailingContent}</View> : null}
      </View>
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
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  trailing: { alignItems: 'flex-end', gap: SPACING.xs, maxWidth: '100%' },
});
