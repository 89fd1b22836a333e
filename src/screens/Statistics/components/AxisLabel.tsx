import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { Text } from '../../../components/ui';

export const AXIS_LABEL_HEIGHT = 16;

/** Its size is fixed, like the chart's. The figures beside each chart follow the text size. */
export function AxisLabel({ text, style }: { text: string; style?: StyleProp<TextStyle> }): ReactNode {
  return (
    <Text
      aria-hidden
      variant="caption"
      tone="textSecondary"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, style]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: AXIS_LABEL_HEIGHT },
});
