import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import { ScreenFrame, type ScreenFrameProps, useScrollPadding } from './ScreenFrame';

export interface ScreenProps extends ScreenFrameProps {
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function ScreenFooter({
  children,
  onHeightChange,
}: {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** A scrolling screen whose children are stacked with even spacing. */
export function Screen({ footer, children, ...frameProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollPadding = useScrollPadding(frameProps.addAction !== undefined);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACING.xl : scrollPadding }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
