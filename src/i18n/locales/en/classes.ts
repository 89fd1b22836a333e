export const classes = {
  title: 'Classes',
  count_one: '{{count}} class',
  count_other: '{{count}} classes',
  add: 'Create a class',
  search: 'Search classes',
  filters: {
    active: 'Active',
    archived: 'Archived',
  },
  empty: {
    active: {
      title: 'No classes yet',
      hint: 'Set the days and time once, and the calendar fills itself.',
    },
    archived: {
      title: 'Nothing archived',
      hint: 'Classes that you archive keep their history here.',
    },
  },
  noWeekdays: 'No fixed days',
  ended: 'Ended',
  perSession: '{{amount}} a session',
  perMonth: '{{amount}} a month',
  editor: {
    createTitle: 'New class',
    editTitle: 'Edit class',
    subject: 'Subject',
    color: 'Colour',
    scheduleSection: 'Schedule',
    weekdays: 'Repeats on',
    weekdaysHint: 'With no days chosen, you add each session from the calendar.',
    startDate: 'Start date',
    endDate: 'End date',
    noEndDate: 'No end',
    location: 'Location',
    peopleSection: 'People and price',
    price: 'Price per session',
    priceHint: 'Charged to a student who has no package.',
    editHint: 'Changes apply to future sessions. Past and marked sessions stay as they are.',
    past: {
      title: 'Add the past sessions?',
      message_one:
        '{{count}} session falls between {{date}} and today. Add it if you want to mark and bill it here.',
      message_other:
        '{{count}} sessions fall between {{date}} and today. Add them if you want to mark and bill them here.',
      confirm: 'Add past sessions',
      decline: 'Skip them',
    },
  },
  colors: {
    blue: 'Blue',
    violet: 'Violet',
    green: 'Green',
    orange: 'Orange',
    pink: 'Pink',
    teal: 'Teal',
    gold: 'Gold',
    red: 'Red',
    olive: 'Olive',
    slate: 'Slate',
  },
  detail: {
    since: 'From {{date}}',
    archivedHint: 'This class is archived, so it gets no new sessions.',
    sessions: 'Sessions',
    periods: {
      upcoming: 'Upcoming',
      past: 'Past',
    },
    empty: {
      upcoming: 'No sessions are coming up.',
      past: 'No session has taken place yet.',
    },
    archiveTitle: 'Archive this class?',
    deleteTitle: 'Delete this class?',
    archiveInstead: 'Archive instead?',
    archived: 'Class archived',
    restored: 'Class restored',
    deleted: 'Class deleted',
  },
  roster: {
    add: 'Add a student',
    empty: 'Nobody is in this class yet.',
    joinDate: 'First day',
    joinHint: 'They appear in every session from this day.',
    leave: 'Leave the class',
    leaveDate: 'Last day',
    leaveHint: 'Their attendance and invoices stay.',
    stay: 'Keep in the class',
    joins: 'Joins {{date}}',
    leaves: 'Last day {{date}}',
    openStudent: 'Open student',
  },
  rate: {
    change: 'Change price or monthly fee',
    mode: 'How they pay',
    modes: {
      class_price: 'Class price',
      own_price: 'Own price',
      free: 'Free',
      monthly_fee: 'Monthly fee',
    },
    hints: {
      class_price: 'Each session comes off a package, or costs {{amount}}.',
      own_price: 'Each session comes off a package, or costs this price.',
      free: 'Sessions cost nothing and use no package.',
      monthly_fee: 'One fee covers the month. It is added when you send the month’s drafts.',
    },
    fee: 'Fee per month',
    startMonth: 'From the start of',
    startHint: 'Sessions already marked and fees already billed do not change.',
    scheduled: 'From {{month}}: {{rate}}',
  },
} as const;

export const classesErrors = {
  classHasHistory: 'This class has attendance, fees or packages, so it cannot be deleted.',
  monthBilledPerSession:
    'Sessions have already been billed one by one. A monthly fee can start on {{date}} or later.',
  monthBilledByFee: 'The monthly fee already covers that month. This can start on {{date}} or later.',
} as const;

export const classesConsequences = {
  classArchived: 'The class keeps its history, and you can restore it at any time.',
  classSessionsRemoved_one: '{{count}} upcoming session comes off the calendar.',
  classSessionsRemoved_other: '{{count}} upcoming sessions come off the calendar.',
  classDeleted: '{{name}} is deleted with all its sessions and their notes. This cannot be undone.',
} as const;
