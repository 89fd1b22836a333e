import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../constants/theme';
import { mapValues } from '../../core/collections';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the free space of its parent. */
  fill?: boolean;
}

/** A column. */
export function Stack({ gap = 'md', align, justify, fill, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[
        gap !== 'none' && gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

/** A row, centred vertically. */
export function Inline({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
const gapStyles = StyleSheet.create(mapValues(SPACING, (gap) => ({ gap })));
const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});
const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});
