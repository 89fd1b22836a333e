import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useEffectEvent, useId } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeOut, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../../constants/theme';
import { useLocalization } from '../../hooks/useLocalization';
import { useRuntime } from '../../hooks/useRuntime';
import { createStyleHook } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays above the scrolling content. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** Uses the full height, and leaves scrolling to a virtualized list in `children`. */
  isList?: boolean;
  children: ReactNode;
}

const SLIDE_DISTANCE = 80;

/** Registers the sheet as topmost and closes it on Android's back button. Returns false while another covers it. */
function useTopmostSheet(onClose: () => void): boolean {
  const { overlayStore, lockStore, device } = useRuntime();
  const sheetId = useId();
  const handleBack = useEffectEvent(() => {
    // A sheet can open under the lock screen, after the lock has taken the back button.
    if (!lockStore.getState().isLocked) onClose();
  });
  useEffect(() => overlayStore.getState().registerSheet(sheetId), [overlayStore, sheetId]);
  useEffect(() => device.backButton.intercept(() => handleBack()), [device]);
  return useStore(overlayStore, ({ sheetIds }) => sheetIds[sheetIds.length - 1] === sheetId);
}

function SheetContent({ title, onClose, toolbar, footer, isList, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const isTopmost = useTopmostSheet(onClose);
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  useEffect(() => progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS })), [progress]);

  return (
    <Animated.View aria-hidden={!isTopmost} style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isList && styles.fill,
            { paddingBottom: insets.bottom + SPACING.lg },
            slideStyle,
          ]}
        >
          <Inline justify="space-between" style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Inline>
          {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
          {isList ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <SheetScrollView>{children}</SheetScrollView>
          )}
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/**
 * A bottom sheet, open while it is mounted. It renders in OverlayHost instead of a native Modal, which
 * would cover the lock screen. Its content is therefore outside the navigator: pass callbacks in.
 */
export function Sheet(props: SheetProps): ReactNode {
  // The portal host renders its children without keys, so one sheet would inherit another's state.
  const key = useId();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Animated.View
        key={key}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <SheetContent {...props} />
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fill: { flex: 1 },
  header: {
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  toolbar: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg },
}));
