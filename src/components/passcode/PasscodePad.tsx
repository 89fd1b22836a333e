import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { MAX_PASSCODE_LENGTH } from '../../core/lock';
import { useLocalization } from '../../hooks/useLocalization';
import { useRuntime } from '../../hooks/useRuntime';
import { createStyleHook } from '../../hooks/useTheme';
import { AnnouncedText } from '../AnnouncedText';
import { Icon, type IconName, Inline, Stack, Text, Touchable } from '../ui';

interface PasscodePadProps {
  message: string;
  isError: boolean;
  digits: string;
  dotCount: number;
  isDisabled?: boolean;
  onChange: (digits: string) => void;
  /** The key to the left of zero. */
  cornerKey?: { icon: IconName; label: string; onPress: () => unknown };
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_SIZE = 74;

export function PasscodePad({
  message,
  isError,
  digits,
  dotCount,
  isDisabled,
  onChange,
  cornerKey,
}: PasscodePadProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { haptics } = useRuntime().device;

  function appendDigit(digit: string): void {
    haptics.play('selection');
    if (digits.length < MAX_PASSCODE_LENGTH) onChange(digits + digit);
  }

  const renderDigit = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => appendDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <Text variant="title">{digit}</Text>
    </Touchable>
  );

  return (
    <Stack gap="xl" align="center">
      {/* While the pad is disabled, the message is a countdown, which is announced only once. */}
      <AnnouncedText
        role={isError ? 'alert' : undefined}
        changeKey={isDisabled ? 'disabled' : message}
        tone={isError ? 'danger' : 'textSecondary'}
        align="center"
      >
        {message}
      </AnnouncedText>
      <Inline
        gap="lg"
        accessible
        role="img"
        aria-label={t('lock.digitCount', { number: digits.length })}
        style={styles.dots}
      >
        {Array.from({ length: dotCount }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </Inline>
      <Stack gap="lg">
        {DIGIT_ROWS.map((row) => (
          <Inline key={row.join()} gap="xl">
            {row.map(renderDigit)}
          </Inline>
        ))}
        <Inline gap="xl">
          {cornerKey ? (
            <Touchable
              aria-label={cornerKey.label}
              disabled={isDisabled}
              onPress={() => void cornerKey.onPress()}
              style={styles.key}
            >
              <Icon name={cornerKey.icon} size={32} />
            </Touchable>
          ) : (
            <View style={styles.key} />
          )}
          {renderDigit('0')}
          <Touchable
            aria-label={t('lock.deleteDigit')}
            disabled={isDisabled}
            onPress={() => onChange(digits.slice(0, -1))}
            style={styles.key}
          >
            <Icon name="backspace-outline" size={26} tone="textSecondary" />
          </Touchable>
        </Inline>
      </Stack>
    </Stack>
  );
}

const useStyles = createStyleHook((colors) => ({
  dots: { marginBottom: SPACING.lg },
  dot: { width: 16, height: 16, borderRadius: RADIUS.pill, borderWidth: 1.5, borderColor: colors.primary },
  filledDot: { backgroundColor: colors.primary },
  key: { width: KEY_SIZE, height: KEY_SIZE, alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));
