import { absences, absencesConsequences, absencesErrors } from './absences';
import { backups, backupsConsequences, backupsErrors } from './backups';
import { calendar, calendarConsequences, calendarErrors } from './calendar';
import { classes, classesConsequences, classesErrors } from './classes';
import { common } from './common';
import { consequences } from './consequences';
import { csvExports, csvExportsConsequences, csvExportsErrors } from './csvExports';
import { dashboard, dashboardConsequences, dashboardErrors } from './dashboard';
import { documents, documentsConsequences, documentsErrors } from './documents';
import { errors } from './errors';
import { expenses, expensesConsequences, expensesErrors } from './expenses';
import { families, familiesConsequences, familiesErrors } from './families';
import { firstRun, firstRunConsequences, firstRunErrors } from './firstRun';
import { invoices, invoicesConsequences, invoicesErrors } from './invoices';
import { lock, lockConsequences, lockErrors } from './lock';
import { monthEnd, monthEndConsequences, monthEndErrors } from './monthEnd';
import { packages, packagesConsequences, packagesErrors } from './packages';
import { payments, paymentsConsequences, paymentsErrors } from './payments';
import { planner, plannerConsequences, plannerErrors } from './planner';
import { reminders, remindersConsequences, remindersErrors } from './reminders';
import { sessions, sessionsConsequences, sessionsErrors } from './sessions';
import { settings, settingsConsequences, settingsErrors } from './settings';
import { statistics, statisticsConsequences, statisticsErrors } from './statistics';
import { studentImport, studentImportConsequences, studentImportErrors } from './studentImport';
import { students, studentsConsequences, studentsErrors } from './students';
import { teachers, teachersConsequences, teachersErrors } from './teachers';

export const en = {
  common,
  absences,
  backups,
  calendar,
  classes,
  dashboard,
  documents,
  expenses,
  csvExports,
  families,
  firstRun,
  invoices,
  lock,
  monthEnd,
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
  errors: {
    ...errors,
    ...absencesErrors,
    ...backupsErrors,
    ...calendarErrors,
    ...classesErrors,
    ...dashboardErrors,
    ...documentsErrors,
    ...expensesErrors,
    ...csvExportsErrors,
    ...familiesErrors,
    ...firstRunErrors,
    ...invoicesErrors,
    ...lockErrors,
    ...monthEndErrors,
    ...packagesErrors,
    ...paymentsErrors,
    ...plannerErrors,
    ...remindersErrors,
    ...sessionsErrors,
    ...settingsErrors,
    ...statisticsErrors,
    ...studentImportErrors,
    ...studentsErrors,
    ...teachersErrors,
  },
  consequences: {
    ...consequences,
    ...absencesConsequences,
    ...backupsConsequences,
    ...calendarConsequences,
    ...classesConsequences,
    ...dashboardConsequences,
    ...documentsConsequences,
    ...expensesConsequences,
    ...csvExportsConsequences,
    ...familiesConsequences,
    ...firstRunConsequences,
    ...invoicesConsequences,
    ...lockConsequences,
    ...monthEndConsequences,
    ...packagesConsequences,
    ...paymentsConsequences,
    ...plannerConsequences,
    ...remindersConsequences,
    ...sessionsConsequences,
    ...settingsConsequences,
    ...statisticsConsequences,
    ...studentImportConsequences,
    ...studentsConsequences,
    ...teachersConsequences,
  },
};
