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
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Students" component={StudentsScreen} />
      <Tabs.Screen name="Invoices" component={InvoicesScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
