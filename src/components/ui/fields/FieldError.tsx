import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, type TextStyle } from 'react-native';

import { Text } from '../Text';

/** It announces itself, because phones do not speak an alert role when it appears. */
export function FieldError({ message, style }: { message: string; style?: StyleProp<TextStyle> }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Text role="alert" variant="caption" tone="danger" style={style}>
      {message}
    </Text>
  );
}
