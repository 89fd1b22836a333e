export const reminders = {
  title: 'Reminders',
  leadTime: 'Before classes and plans',
  lead: {
    atStart: 'At the start',
    minutes_one: '{{count}} minute before',
    minutes_other: '{{count}} minutes before',
    hours_one: '{{count}} hour before',
    hours_other: '{{count}} hours before',
  },
  undetermined: {
    title: 'Never miss a class',
    message: 'Chalkbook can remind you before each class and plan.',
    action: 'Turn on reminders',
  },
  denied: {
    title: 'Notifications are off',
    message: 'Chalkbook cannot remind you until you allow notifications. Everything else works as usual.',
    action: 'Open phone settings',
  },
  inexact: {
    title: 'Reminders may arrive late',
    message: 'Allow alarms and reminders so that they arrive on time.',
    action: 'Allow',
  },
  renewal: {
    title: 'Open Chalkbook to keep your reminders',
    body: 'Your next reminders are set when you open the app.',
  },
} as const;
