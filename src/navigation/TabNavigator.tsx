import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { usePendingImageRecovery } from '../hooks/usePendingImageRecovery';
import { CalendarScreen } from '../screens/Calendar';
import { DashboardScreen } from '../screens/Dashboard';
import { InvoicesScreen } from '../screens/Invoices';
import { MoreScreen } from '../screens/More';
import { StudentsScreen } from '../screens/Students';
import type { TabParamList } from './params';
import { TabBar } from './TabBar';
import { useReminderTaps } from './useReminderTaps';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useReminderTaps();
  usePendingImageRecovery();
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Dashboard" getComponent={() => DashboardScreen} />
      <Tabs.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Tabs.Screen name="Students" getComponent={() => StudentsScreen} />
      <Tabs.Screen name="Invoices" getComponent={() => InvoicesScreen} />
      <Tabs.Screen name="More" getComponent={() => MoreScreen} />
    </Tabs.Navigator>
  );
}
