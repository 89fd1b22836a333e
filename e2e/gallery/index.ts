import { backupEntries } from './backup';
import { billingEntries } from './billing';
import { financeEntries } from './finance';
import { limitEntries } from './limits';
import { lockEntries } from './lock';
import { planningEntries } from './planning';
import { scheduleEntries } from './schedule';
import { settingsEntries } from './settings';
import { studentEntries } from './student';
import { teachingEntries } from './teaching';

export const GALLERY_ENTRIES = [
  ...planningEntries,
  ...scheduleEntries,
  ...teachingEntries,
  ...studentEntries,
  ...billingEntries,
  ...settingsEntries,
  ...backupEntries,
  ...financeEntries,
  ...lockEntries,
  ...limitEntries,
];
