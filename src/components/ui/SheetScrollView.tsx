import { type ReactNode, useRef } from 'react';
import {
  type FocusEvent,
  type HostInstance,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
} from 'react-native';

import { SPACING } from '../../constants/theme';

/** The keyboard shortens a sheet, so this scrolls the focused field back into view after each resize. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollView = useRef<ScrollViewInstance>(null);
  const focusedInput = useRef<HostInstance>(null);

  function revealFocusedInput(): void {
    if (scrollView.current === null || focusedInput.current === null) return;
    const hiddenHeight =
      focusedInput.current.getBoundingClientRect().bottom +
      SPACING.xl -
      scrollView.current.getBoundingClientRect().bottom;
    if (hiddenHeight > 0)
      scrollView.current.scrollTo({ y: scrollView.current.scrollTop + hiddenHeight, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onFocus={({ target }: FocusEvent) => (focusedInput.current = target as HostInstance)}
      onBlur={() => (focusedInput.current = null)}
      onLayout={revealFocusedInput}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
