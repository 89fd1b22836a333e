import { AbsencesScreen } from '../../screens/Absences';
import { MakeupEditorScreen } from '../../screens/MakeupEditor';
import { SessionDetailScreen } from '../../screens/SessionDetail';
import { TeacherDetailScreen } from '../../screens/TeacherDetail';
import { TeacherEditorScreen } from '../../screens/TeacherEditor';
import { TeachersScreen } from '../../screens/Teachers';
import type { ScreenMap } from '../params';

export type TeachingParamList = {
  SessionDetail: { sessionId: string };
  Absences: undefined;
  MakeupEditor: { absenceId: string };
  Teachers: undefined;
  TeacherDetail: { teacherId: string };
  TeacherEditor: { teacherId?: string };
};

export const TEACHING_SCREENS: ScreenMap<TeachingParamList> = {
  SessionDetail: () => SessionDetailScreen,
  Absences: () => AbsencesScreen,
  MakeupEditor: () => MakeupEditorScreen,
  Teachers: () => TeachersScreen,
  TeacherDetail: () => TeacherDetailScreen,
  TeacherEditor: () => TeacherEditorScreen,
};
