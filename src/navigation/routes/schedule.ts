import type { LocalDateTime } from '../../core/dates';
import { ClassDetailScreen } from '../../screens/ClassDetail';
import { ClassEditorScreen } from '../../screens/ClassEditor';
import { ClassesScreen } from '../../screens/Classes';
import { DaysOffScreen } from '../../screens/DaysOff';
import { SessionEditorScreen } from '../../screens/SessionEditor';
import type { ScreenMap } from '../params';

export type ScheduleParamList = {
  SessionEditor: { sessionId?: string; startsAt?: LocalDateTime };
  DaysOff: undefined;
  Classes: undefined;
  ClassDetail: { classId: string };
  ClassEditor: { classId?: string };
};

export const SCHEDULE_SCREENS: ScreenMap<ScheduleParamList> = {
  SessionEditor: () => SessionEditorScreen,
  DaysOff: () => DaysOffScreen,
  Classes: () => ClassesScreen,
  ClassDetail: () => ClassDetailScreen,
  ClassEditor: () => ClassEditorScreen,
};
