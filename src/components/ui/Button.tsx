import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { DASHED_OUTLINE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** A screen has one filled button, for its main action. */
  variant?: 'filled' | 'outline' | 'text';
  tone?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  /** Aligns a label that wraps with the text above it. */
  isLeftAligned?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'outline',
  tone = 'primary',
  icon,
  isLeftAligned,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const contentTone = variant === 'filled' ? 'onPrimary' : tone;
  const variantStyles = {
    filled: [styles.boxed, { borderColor: colors[tone], backgroundColor: colors[tone] }],
    outline: [styles.boxed, DASHED_OUTLINE, { borderColor: colors[tone] }],
    text: styles.unboxed,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => void onPress()}
      style={[styles.button, variantStyles[variant]]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[contentTone]} />
      ) : (
        icon && <Icon name={icon} tone={contentTone} />
      )}
      <Text
        variant={variant === 'text' ? 'bodyStrong' : 'rowTitle'}
        tone={contentTone}
        align={isLeftAligned ? undefined : 'center'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Places buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  unboxed: { paddingVertical: SPACING.sm },
  boxed: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: DASHED_OUTLINE.borderWidth,
    borderRadius: RADIUS.control,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: '35%', maxWidth: '100%' },
});
