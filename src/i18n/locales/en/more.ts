export const more = {
  teaching: 'Teaching',
  money: 'Money',
  notebook: 'Notebook',
  Classes: {
    title: 'Classes',
    detail: 'Schedules, prices and rosters',
  },
  Absences: {
    title: 'Absences and make-ups',
    detail: 'Who is owed a lesson',
  },
  Planner: {
    title: 'Planner',
    detail: 'Lesson plans and reminders',
  },
  Teachers: {
    title: 'Teachers',
    detail: 'Contacts, sessions and pay',
  },
  DaysOff: {
    title: 'Days off',
    detail: 'Holidays and breaks',
  },
  PackageTemplates: {
    title: 'Packages',
    detail: 'The bundles you sell',
  },
  Expenses: {
    title: 'Expenses',
    detail: 'Costs and receipts',
  },
  Statistics: {
    title: 'Statistics',
    detail: 'Income, sessions and attendance',
  },
  CsvExports: {
    title: 'Export for an accountant',
    detail: 'Spreadsheets of your records',
  },
  Backups: {
    detail: 'Keep a copy off this phone',
  },
  Settings: {
    detail: 'Branding, policies, language and lock',
  },
} as const;
