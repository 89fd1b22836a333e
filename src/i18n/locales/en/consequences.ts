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
} as const;
