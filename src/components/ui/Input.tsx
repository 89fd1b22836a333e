import { type ComponentProps, type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { FONT_FAMILIES } from './fonts';

export type InputProps = ComponentProps<typeof TextInput>;

export function Input({ style, multiline, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      multiline={multiline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      keyboardAppearance={colorScheme}
      style={[styles.input, multiline && styles.multiline, style]}
      {...props}
    />
  );
}

/**
 * A controlled TextInput interrupts Japanese and Korean composition on iOS. This one never writes
 * typed text back, and remounts only when `value` is changed from outside, keeping the focus.
 */
export function UncontrolledInput({
  value,
  onChangeText,
  onFocus,
  onBlur,
  autoFocus,
  ...props
}: InputProps & { value: string; onChangeText: (text: string) => void }): ReactNode {
  const [mounted, setMounted] = useState({ key: 0, initialText: value, autoFocus });
  const [isFocused, setIsFocused] = useState(false);
  const [previousValue, setPreviousValue] = useState(value);
  // In a sheet, `value` follows the typed text a render late, so several keystrokes can be pending.
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  if (value !== previousValue) {
    const pendingIndex = pendingTexts.indexOf(value);
    setPreviousValue(value);
    setPendingTexts(pendingIndex < 0 ? [] : pendingTexts.slice(pendingIndex + 1));
    if (pendingIndex < 0) setMounted({ key: mounted.key + 1, initialText: value, autoFocus: isFocused });
  }

  function handleChangeText(text: string): void {
    setPendingTexts((texts) => [...texts, text]);
    onChangeText(text);
  }

  return (
    <Input
      key={mounted.key}
      defaultValue={mounted.initialText}
      autoFocus={mounted.autoFocus}
      onChangeText={handleChangeText}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  // No outline: the surrounding frame shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILIES[500],
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
