import type { AttentionKind } from '../../core/attention';
import { AttentionScreen } from '../../screens/Attention';
import { PlanEditorScreen } from '../../screens/PlanEditor';
import { PlannerScreen } from '../../screens/Planner';
import type { ScreenMap } from '../params';

export type PlanningParamList = {
  Attention: { kind?: AttentionKind };
  Planner: undefined;
  PlanEditor: { planId?: string; classId?: string; studentId?: string };
};

export const PLANNING_SCREENS: ScreenMap<PlanningParamList> = {
  Attention: () => AttentionScreen,
  Planner: () => PlannerScreen,
  PlanEditor: () => PlanEditorScreen,
};
