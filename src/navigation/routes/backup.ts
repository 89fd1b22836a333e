import { BackupsScreen } from '../../screens/Backups';
import type { ScreenMap } from '../params';

export type BackupParamList = {
  Backups: undefined;
};

export const BACKUP_SCREENS: ScreenMap<BackupParamList> = {
  Backups: () => BackupsScreen,
};
