export const teachers = {
  title: 'Teachers',
  add: 'Add a teacher',
  empty: {
    title: 'No teachers yet',
    hint: 'Add the people who teach with you, then assign them to classes.',
  },
  classCount_one: '{{count}} class',
  classCount_other: '{{count}} classes',
  noClasses: 'No classes',
  editor: {
    createTitle: 'New teacher',
    editTitle: 'Edit teacher',
    addPayRate: 'Add a pay rate',
    payRate: 'Pay rate',
    payRateHint: 'Leave it empty if you do not pay this teacher.',
    payRateUnit: 'Paid',
    units: {
      hour: 'Per hour',
      session: 'Per session',
    },
  },
  rate: {
    hour: '{{amount}} per hour',
    session: '{{amount}} per session',
  },
  classes: 'Classes',
  classesHint: 'Choose this teacher when you create or edit a class.',
  openClasses: 'See classes',
  taught: 'Sessions taught',
  taughtHint: 'A session counts once someone is marked present or late.',
  recentSessions: 'Latest sessions',
  hours: '{{hours}} h',
  pay: {
    section: 'Pay',
    record: 'Record',
    recorded: 'Recorded',
    recordTitle: 'Record as an expense?',
    recordMessage: '{{amount}} for {{name}} goes into the expenses of {{month}}.',
    recordConfirm: 'Record expense',
    recordedToast: '{{amount}} recorded as an expense',
    currentAmount: '{{amount}} at today’s rate',
    update: 'Change the expense to {{amount}}',
    openExpense: 'Open the expense',
    category: 'Teacher pay',
  },
  archivedMessage: 'This teacher is no longer offered for classes.',
  archivedToast: 'Teacher archived',
  restoredToast: 'Teacher restored',
  deletedToast: 'Teacher deleted',
  deleteTitle: 'Delete this teacher?',
  archiveInsteadTitle: 'Archive instead?',
} as const;

export const teachersErrors = {
  teacherHasTaught: '{{name}} has taught sessions, so the record can be archived but not deleted.',
  teacherPayIsZero: 'There is no pay to record for this month.',
} as const;

export const teachersConsequences = {
  teacherDeleted:
    'The contacts and notes of {{name}} are erased. Their classes and sessions stay, without a teacher.',
} as const;
