import { type ReactNode, useRef } from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  type ScrollViewInstance,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PillOption<Value> {
  value: Value;
  label: string;
}

interface PillProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  role: 'tab' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

/** A tab sits on the screen's background. A radio is outlined, so that it also works on a card. */
function Pill({ label, role, isSelected, ...touchableProps }: PillProps): ReactNode {
  const styles = useStyles();
  const stateProps = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable role={role} aria-label={label} style={styles.target} {...stateProps} {...touchableProps}>
      <View style={[styles.pill, role !== 'tab' && styles.outlined, isSelected && styles.selected]}>
        <Text variant="bodyStrong" tone={isSelected ? 'onPrimary' : 'textSecondary'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface PillsProps<Value> {
  options: PillOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A few mutually exclusive options that wrap onto further lines. */
export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
}: PillsProps<Value> & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** Filters or tabs in one scrolling line that extends to the screen's edges. */
export function PillTabs<Value>({ options, value, onChange }: PillsProps<Value>): ReactNode {
  const styles = useStyles();
  const screenWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollViewInstance>(null);
  const layouts = useRef(new Map<Value, LayoutRectangle>());

  /** Centres the tab, which also reveals its neighbours. */
  function selectTab(selectedValue: Value): void {
    const { x = 0, width = 0 } = layouts.current.get(selectedValue) ?? {};
    scrollView.current?.scrollTo({
      x: Math.max(0, x + (width - screenWidth) / 2),
      animated: !isMotionReduced,
    });
    onChange(selectedValue);
  }

  return (
    <ScrollView
      ref={scrollView}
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
          onLayout={({ nativeEvent }) => layouts.current.set(option.value, nativeEvent.layout)}
          onPress={() => selectTab(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { justifyContent: 'center', paddingVertical: 3 },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  outlined: { paddingHorizontal: 11, borderColor: colors.border },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { fontSize: 14, lineHeight: 20 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  tabs: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  tabsContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
