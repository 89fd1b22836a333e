import { absences } from './absences';
import { backups } from './backups';
import { calendar } from './calendar';
import { classes } from './classes';
import { common } from './common';
import { consequences } from './consequences';
import { csvExports } from './csvExports';
import { currencies } from './currencies';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { errors } from './errors';
import { expenses } from './expenses';
import { families } from './families';
import { firstRun } from './firstRun';
import { invoices } from './invoices';
import { lock } from './lock';
import { monthEnd } from './monthEnd';
import { more } from './more';
import { packages } from './packages';
import { payments } from './payments';
import { planner } from './planner';
import { reminders } from './reminders';
import { sessions } from './sessions';
import { settings } from './settings';
import { statistics } from './statistics';
import { studentImport } from './studentImport';
import { students } from './students';
import { teachers } from './teachers';

export const en = {
  absences,
  backups,
  calendar,
  classes,
  common,
  consequences,
  csvExports,
  currencies,
  dashboard,
  documents,
  errors,
  expenses,
  families,
  firstRun,
  invoices,
  lock,
  monthEnd,
  more,
  packages,
  payments,
  planner,
  reminders,
  sessions,
  settings,
  statistics,
  studentImport,
  students,
  teachers,
};
