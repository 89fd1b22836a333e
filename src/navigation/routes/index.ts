import { BACKUP_SCREENS } from './backup';
import { BILLING_SCREENS } from './billing';
import { FINANCE_SCREENS } from './finance';
import { LOCK_SCREENS } from './lock';
import { PLANNING_SCREENS } from './planning';
import { SCHEDULE_SCREENS } from './schedule';
import { SETTINGS_SCREENS } from './settings';
import { STUDENT_SCREENS } from './student';
import { TEACHING_SCREENS } from './teaching';

export const STACK_SCREENS = {
  ...BACKUP_SCREENS,
  ...BILLING_SCREENS,
  ...FINANCE_SCREENS,
  ...LOCK_SCREENS,
  ...PLANNING_SCREENS,
  ...SCHEDULE_SCREENS,
  ...SETTINGS_SCREENS,
  ...STUDENT_SCREENS,
  ...TEACHING_SCREENS,
};
