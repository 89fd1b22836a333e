import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../hooks/useRuntime';
import { useTheme } from '../hooks/useTheme';
import { FirstRunScreen } from '../screens/FirstRun';
import { RecoveryScreen } from '../screens/Recovery';
import type { AppParamList } from './params';
import { ReminderSync } from './ReminderSync';
import { STACK_SCREENS } from './routes';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator<AppParamList>();

// ScreenMap has already matched each component to its route's parameters.
const STACK_SCREEN_ENTRIES = Object.entries(STACK_SCREENS) as [keyof AppParamList, () => ComponentType][];

export function RootNavigator(): ReactNode {
  const { notebookStore } = useRuntime();
  const notebookId = useStore(notebookStore, ({ notebook }) => notebook?.id);
  const hasProfile = useStore(notebookStore, ({ profile }) => profile !== undefined);
  const { colorScheme, colors } = useTheme();
  if (notebookId === undefined) return <RecoveryScreen />;

  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  // Screens are never presented as native modals, which iOS would draw above the lock screen.
  return (
    <>
      {hasProfile && <ReminderSync />}
      <NavigationContainer
        key={notebookId}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      >
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          {hasProfile ? (
            <>
              <RootStack.Screen name="Tabs" component={TabNavigator} />
              {STACK_SCREEN_ENTRIES.map(([name, getComponent]) => (
                <RootStack.Screen key={name} name={name} getComponent={getComponent} />
              ))}
            </>
          ) : (
            <RootStack.Screen name="FirstRun" component={FirstRunScreen} />
          )}
        </RootStack.Navigator>
      </NavigationContainer>
    </>
  );
}
