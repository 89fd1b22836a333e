import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { createStyleHook } from '../../../hooks/useTheme';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { FieldError } from './FieldError';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a field, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="captionStrong" tone="textSecondary">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" tone="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function FieldBox({
  isFocused,
  hasError,
  children,
}: {
  isFocused?: boolean;
  hasError: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>{children}</View>
  );
}

const MIN_CELL_WIDTH = 140;

/** Places short fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const cellStyle = [styles.cell, { flexBasis: MIN_CELL_WIDTH * useFontScale() }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
}));
