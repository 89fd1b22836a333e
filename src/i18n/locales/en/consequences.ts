export const consequences = {
  marksReversed_one: 'Its mark is removed, along with any deduction, charge or absence.',
  marksReversed_other: 'Its {{count}} marks are removed, along with their deductions, charges and absences.',
  chargesWaived_one: '{{count}} lesson worth {{amount}} will not be charged.',
  chargesWaived_other: '{{count}} lessons worth {{amount}} will not be charged.',
  lessonsRebilled_one:
    '{{count}} lesson already taken from the package moves to another package, or is charged on a draft.',
  lessonsRebilled_other:
    '{{count}} lessons already taken from the package move to another package, or are charged on a draft.',
  invoiceVoided: '{{number}} for {{amount}} becomes void, and any package on it is withdrawn.',
  paymentsReleased: 'The {{amount}} paid on it goes towards other invoices, or becomes credit.',
  draftDeleted: 'This draft for {{amount}} is deleted, and any package on it is withdrawn.',
  invoiceReplaced:
    '{{name}} was already invoiced {{amount}} for this lesson. {{number}} is voided and replaced by an invoice without it.',
  makeupKept: '{{name}} has already been marked at the make-up. It stays as an extra lesson.',

  movedSessionReinstated: 'This session is cancelled. Moving it to {{date}} puts it back on the calendar.',
  scheduledMakeupsCancelled_one: '{{count}} make-up is cancelled and will need a new date.',
  scheduledMakeupsCancelled_other: '{{count}} make-ups are cancelled and will need new dates.',
  dayOffSessionsReinstated_one: '{{count}} cancelled session goes back on the calendar.',
  dayOffSessionsReinstated_other: '{{count}} cancelled sessions go back on the calendar.',
  dayOffRemoved: 'Weekly sessions will no longer be cancelled for these days off.',

  classArchived: 'The class keeps its history, and you can restore it at any time.',
  classSessionsRemoved_one: '{{count}} upcoming session comes off the calendar.',
  classSessionsRemoved_other: '{{count}} upcoming sessions come off the calendar.',
  classDeleted: '{{name}} is deleted with all its sessions and their notes. This cannot be undone.',

  monthlyFeesWaived_one: '{{count}} monthly fee of {{amount}} will never be billed.',
  monthlyFeesWaived_other: '{{count}} monthly fees worth {{amount}} will never be billed.',

  invoiceNumberRaised: 'Your next invoice will be {{number}}. You cannot go back to a lower number.',

  studentLeavesClasses_one: '{{name}} leaves {{count}} class from today. Their history and balance are kept.',
  studentLeavesClasses_other:
    '{{name}} leaves {{count}} classes from today. Their history and balance are kept.',
  studentErased:
    'The contacts and notes of {{name}} are erased for good. Issued invoices, payments and statistics stay.',
  studentFeesDropped: '{{amount}} in monthly fees has not been invoiced, and will not be charged.',
  studentSessionsForfeited_one: '{{count}} paid session has not been used, and is lost.',
  studentSessionsForfeited_other: '{{count}} paid sessions have not been used, and are lost.',

  teacherDeleted:
    'The contacts and notes of {{name}} are erased. Their classes and sessions stay, without a teacher.',
} as const;
