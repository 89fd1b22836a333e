import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, Text, Touchable } from '../components/ui';
import { ANIMATION_DURATION_MS, DASHED_OUTLINE, SPACING, TAB_BAR_HEIGHT } from '../constants/theme';
import { useLocalization } from '../hooks/useLocalization';
import { createStyleHook, useTheme } from '../hooks/useTheme';
import type { TabParamList } from './params';
import { useTabPreloading } from './useTabPreloading';

type TabName = keyof TabParamList;

const TAB_ICONS = {
  Dashboard: 'home',
  Calendar: 'calendar',
  Students: 'people',
  Invoices: 'receipt',
  More: 'grid',
} as const;
const MAX_LABEL_WIDTH = 110;

function Tab({
  name,
  isActive,
  onPress,
}: {
  name: TabName;
  isActive: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const label = useLocalization().t(`common.tabs.${name}`);
  const labelStyle = useAnimatedStyle(() => ({
    maxWidth: withTiming(isActive ? MAX_LABEL_WIDTH : 0, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      <Icon
        name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        tone={isActive ? 'primary' : 'textSecondary'}
      />
      <Animated.View style={[styles.labelClip, labelStyle]}>
        {isActive && (
          <Text
            variant="bodyStrong"
            tone="primary"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </Text>
        )}
      </Animated.View>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { background } = useTheme().colors;
  useTabPreloading({ state, navigation });

  function selectTab(route: (typeof state.routes)[number]): void {
    const { defaultPrevented } = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }]}>
      <LinearGradient
        colors={[`${background}00`, background, background]}
        locations={[0, 0.25, 1]}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabName}
            isActive={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  gradient: { top: -SPACING.lg, pointerEvents: 'none' },
  tabs: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  tab: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', height: 46, borderRadius: 23 },
  activeTab: { ...DASHED_OUTLINE, paddingHorizontal: SPACING.md, borderColor: colors.primary },
  labelClip: { overflow: 'hidden' },
  label: { paddingLeft: SPACING.sm, fontSize: 14 },
}));
