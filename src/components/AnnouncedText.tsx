import { type ComponentProps, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './ui';

interface AnnouncedTextProps extends ComponentProps<typeof Text> {
  children: string;
  /** Limits announcements to its changes, for text that changes too often. Defaults to `children`. */
  changeKey?: string;
}

/** Text that screen readers speak when it changes. A native Text ignores `aria-live`, and iOS has no live regions. */
export function AnnouncedText({ children, changeKey = children, ...props }: AnnouncedTextProps): ReactNode {
  const previousKey = useRef(changeKey);
  const announceText = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(children));

  useEffect(() => {
    if (changeKey !== previousKey.current) announceText();
    previousKey.current = changeKey;
  }, [changeKey]);

  return <Text {...props}>{children}</Text>;
}
