export const monthEnd = {
  title: 'Send drafts',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  toSend: 'To send',
  sent: 'Sent',
  allSent: 'Everything is sent',
  progress_one: 'Sent to {{sent}} of {{count}} family',
  progress_other: 'Sent to {{sent}} of {{count}} families',
  position: 'Family {{position}} of {{total}}',
  laterLines_one: '{{count}} later charge moves to the next draft',
  laterLines_other: '{{count}} later charges move to the next draft',
  start: 'Start sending',
  resume: 'Continue sending',
  skip: 'Skip',
  stop: 'Stop for now',
  unmarked: {
    title_one: '{{count}} past session is not marked',
    title_other: '{{count}} past sessions are not marked',
    message: 'Take attendance first, so that the totals are complete.',
  },
  unbilled: {
    message: 'The monthly fees for {{month}} were never billed.',
    action: 'Review that month',
  },
  fees: {
    add_one: 'Add {{count}} monthly fee',
    add_other: 'Add {{count}} monthly fees',
    added_one: '{{count}} monthly fee added',
    added_other: '{{count}} monthly fees added',
    waive: 'Don’t bill this month’s fees',
    waiveConfirm: 'Don’t bill',
  },
  empty: {
    title: 'Nothing to send',
    hint: 'There are no drafts or monthly fees for this month.',
  },
} as const;

export const monthEndErrors = {} as const;

export const monthEndConsequences = {
  monthlyFeesWaived_one: '{{count}} monthly fee of {{amount}} will never be billed.',
  monthlyFeesWaived_other: '{{count}} monthly fees worth {{amount}} will never be billed.',
} as const;
