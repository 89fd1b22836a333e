export const firstRun = {
  welcome: 'Welcome to Chalkbook',
  tagline: 'Classes, attendance and billing. No account, and everything stays on your phone.',
  language: 'Language',
  businessTitle: 'Name your notebook',
  businessHint: 'You can change both later in Settings.',
  businessName: 'Business name',
  businessNameHint: 'Your own name works too. Families see it on invoices.',
  currency: 'Currency',
  start: 'Start my notebook',
  defaultBillingPolicy:
    'Please pay by the due date on the invoice. A package can be used until its expiry date. Anything paid in excess counts towards the next invoice.',
  defaultDiaryPolicy:
    'If you cannot come, tell me in advance and we will arrange a make-up class. A class missed without notice is charged. A class that I cancel is not.',
  currencies: {
    EUR: 'Euro',
    USD: 'US dollar',
    GBP: 'Pound sterling',
    VND: 'Vietnamese dong',
    JPY: 'Japanese yen',
    KRW: 'South Korean won',
    MXN: 'Mexican peso',
    ARS: 'Argentine peso',
    CLP: 'Chilean peso',
    COP: 'Colombian peso',
    PEN: 'Peruvian sol',
    CAD: 'Canadian dollar',
    AUD: 'Australian dollar',
  },
  more: {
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
  },
} as const;
