export const planner = {
  title: 'Planner',
  add: 'New plan',
  filters: {
    open: 'To do',
    done: 'Done',
  },
  sections: {
    overdue: 'Past their date',
    today: 'Today',
    upcoming: 'Coming up',
    undated: 'No date',
  },
  empty: {
    open: {
      title: 'Nothing planned',
      hint: 'Keep lesson plans and notes here.',
    },
    done: {
      title: 'Nothing done yet',
      hint: 'Plans you tick off will appear here.',
    },
  },
  doneLabel: 'Done: {{title}}',
  completed: 'Plan done',
  reopened: 'Back on your list',
  linked: {
    title: 'Plans',
    empty: 'No plans yet.',
  },
  editor: {
    editTitle: 'Edit plan',
    title: 'Title',
    titlePlaceholder: 'Prepare the mock exam',
    whenSection: 'When',
    time: 'Time',
    none: 'None',
    linkSection: 'Linked to',
    reminder: 'Remind me',
    reminderAt: '{{date}} at {{time}}',
    reminderPassed: 'The time for this reminder has passed.',
    reminderNeedsDate: 'Choose a date to be reminded.',
    delete: 'Delete plan',
    deleteTitle: 'Delete this plan?',
    deleteMessage: 'Its notes and its reminder are deleted too.',
    deleted: 'Plan deleted',
  },
} as const;
