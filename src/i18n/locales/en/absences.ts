export const absences = {
  title: 'Absences and make-ups',
  filters: {
    open: 'Open',
    scheduled: 'Scheduled',
    history: 'History',
  },
  empty: {
    open: {
      title: 'Nobody needs a make-up',
      hint: 'Mark a student as excused and the absence appears here.',
    },
    scheduled: {
      title: 'No make-ups coming up',
      hint: 'Schedule one from an open absence.',
    },
    history: {
      title: 'No history yet',
      hint: 'Absences that were made up or closed are kept here.',
    },
  },
  openCalendar: 'Open the calendar',
  showOpen: 'See open absences',
  states: {
    open: 'Schedule',
    scheduled: 'Scheduled',
    completed: 'Made up',
    waived: 'Closed',
  },
  missed: 'Missed {{name}} on {{date}}',
  makeupOn: 'Make-up on {{date}}',
  makeupMissed: 'Missed the make-up on {{date}}',
  schedule: 'Schedule make-up',
  waive: 'No make-up needed',
  waived: 'Closed without a make-up',
  openMakeup: 'Open the make-up',
  openMissed: 'Open the missed lesson',
  reopen: 'Offer a make-up after all',
  reopened: 'The absence is open again',
  leave: {
    confirm: 'Take off',
    action: 'Take off this make-up',
    message: 'The absence of {{name}} becomes open again. The make-up is cancelled if nobody else is in it.',
  },
  editor: {
    submit: 'Schedule',
    newSection: 'New make-up',
    joinSection: 'Or join a make-up',
    join: 'Join',
    joinTitle: 'Join this make-up?',
    billingHint: 'It is billed once, when marked, as the missed lesson would have been.',
    scheduled: 'Make-up scheduled for {{date}}',
  },
} as const;
