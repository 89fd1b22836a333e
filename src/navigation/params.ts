import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { BackupParamList } from './routes/backup';
import type { BillingParamList } from './routes/billing';
import type { FinanceParamList } from './routes/finance';
import type { LockParamList } from './routes/lock';
import type { PlanningParamList } from './routes/planning';
import type { ScheduleParamList } from './routes/schedule';
import type { SettingsParamList } from './routes/settings';
import type { StudentParamList } from './routes/student';
import type { TeachingParamList } from './routes/teaching';

export type TabParamList = {
  Dashboard: undefined;
  Calendar: undefined;
  Students: undefined;
  Invoices: undefined;
  More: undefined;
};

export type AppParamList = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & BackupParamList &
  BillingParamList &
  FinanceParamList &
  LockParamList &
  PlanningParamList &
  ScheduleParamList &
  SettingsParamList &
  StudentParamList &
  TeachingParamList;

export type RouteProps<Name extends keyof AppParamList> = NativeStackScreenProps<AppParamList, Name>;

/** Getters, because the bundler loads a screen's modules only when it is first referenced. */
export type ScreenMap<ParamList> = {
  [Name in keyof ParamList & keyof AppParamList]: () => ComponentType<RouteProps<Name>>;
};

// Types useNavigation() everywhere, as React Navigation documents.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
