import { LockSettingsScreen } from '../../screens/LockSettings';
import type { ScreenMap } from '../params';

export type LockParamList = {
  LockSettings: undefined;
};

export const LOCK_SCREENS: ScreenMap<LockParamList> = {
  LockSettings: () => LockSettingsScreen,
};
