import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PillOption<Value> {
  value: Value;
  label: string;
}

interface PillProps {
  label: string;
  role: 'tab' | 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

/** A tab sits on the screen's background. A radio or checkbox is outlined, so that it also works on a card. */
export function Pill({ label, role, isSelected, onPress }: PillProps): ReactNode {
  const styles = useStyles();
  const stateProps = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable role={role} aria-label={label} onPress={onPress} style={styles.target} {...stateProps}>
      <View style={[styles.pill, role !== 'tab' && styles.outlined, isSelected && styles.selected]}>
        <Text variant="bodyStrong" tone={isSelected ? 'onPrimary' : 'textSecondary'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface PillTabsProps<Value> {
  options: PillOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Filters or tabs in one scrolling line that extends to the screen's edges. */
export function PillTabs<Value>({ options, value, onChange }: PillTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.tabsContent}
    >
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  outlined: { borderColor: colors.border },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { fontSize: 14, lineHeight: 20 },
  tabs: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  tabsContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
