export const families = {
  title: 'Family',
  balance: 'Family balance',
  members: 'Siblings',
  siblingNames_one: 'Sibling: {{names}}',
  siblingNames_other: 'Siblings: {{names}}',
  link: 'Link a sibling',
  linkHint: 'See one balance and take one payment.',
  linked: 'Siblings linked',
  unlink: 'Unlink {{name}}',
  unlinkMessage: 'Their invoices, packages and balance stay with them.',
  unlinkConfirm: 'Unlink',
  unlinked: '{{name}} is no longer in this family',
  rename: 'Rename family',
  renameHint: 'Statements are addressed to this name.',
  payment: {
    title: 'Family payment',
    method: 'Method',
    split: 'Split, oldest debt first',
    creditStudent: 'Keep the extra {{amount}} as credit for',
    stillOwes: 'Will still owe {{amount}}',
    willHaveCredit: 'Will have {{amount}} credit',
    issuesDraft: 'Draft will be marked as sent',
    willBeSettled: 'Will be paid up',
    saved: 'Payment of {{amount}} recorded',
  },
} as const;

export const familiesErrors = {
  siblingRequired: 'Choose another student as the sibling.',
} as const;

export const familiesConsequences = {} as const;
