import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import {
  ANIMATION_DURATION_MS,
  MAX_DISPLAY_FONT_SCALE,
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../../constants/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { createStyleHook } from '../../hooks/useTheme';
import { ADD_BUTTON_SIZE } from './AddButton';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { toastStore, lockStore, overlayStore } = useRuntime();
  const { toast, hideToast } = useStore(toastStore);
  const isLocked = useStore(lockStore, (state) => state.isLocked);
  const isSheetOpen = useStore(overlayStore, ({ sheetIds }) => sheetIds.length > 0);
  const hasAddButton = useStore(overlayStore, ({ addButtonCount }) => addButtonCount > 0);

  useEffect(() => {
    if (toast === null || isLocked) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      hideToast,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, hideToast, isLocked]);

  if (toast === null) return null;
  const { message, isError, action } = toast;
  const bottomOffset =
    bottom + TAB_BAR_HEIGHT + SPACING.lg + (hasAddButton ? ADD_BUTTON_SIZE + SPACING.sm : 0);
  const position = isSheetOpen ? { top: top + SPACING.sm } : { bottom: bottomOffset };

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView enabled={!isSheetOpen} style={[styles.container, position]}>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={[styles.toast, isError && styles.errorToast]}
      >
        <View role="alert" accessible style={styles.content}>
          <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} tone="onPrimary" />
          <Text variant="bodyStrong" tone="onPrimary" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text
              variant="bodyStrong"
              tone="onPrimary"
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Only the action takes touches, so that a toast never blocks the screen under it.
  container: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  errorToast: { backgroundColor: colors.danger },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  action: { justifyContent: 'center', maxWidth: '45%', paddingLeft: SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
