export const packages = {
  sell: 'Sell package',
  openingName: 'Paid in advance',
  noExpiry: 'No expiry',
  validUntil: 'Valid until {{date}}',
  expiredOn: 'Expired on {{date}}',
  usedUp: 'Used up',
  expired: 'Expired',
  allClasses: 'All classes',
  onlyClasses: 'Only {{names}}',
  noClasses: 'Only classes that were deleted',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  usage: '{{used}} of {{total}} used',
  fields: {
    template: 'Package',
    nameExample: '10 sessions',
    sessionCount: 'Sessions',
    validityDays: 'Valid for (days)',
    classes: 'Can be used for',
    expiryDate: 'Valid until',
  },
  cover: {
    label: 'Cover lessons not yet invoiced',
    hint: 'Lessons charged on a draft use these sessions instead.',
    saleHint_one: '{{count}} lesson worth {{amount}} comes out of the package instead.',
    saleHint_other: '{{count}} lessons worth {{amount}} come out of the package instead.',
  },
  templates: {
    title: 'Package templates',
    add: 'New template',
    edit: 'Edit template',
    editHint: 'Packages already sold keep their terms.',
    emptyTitle: 'No templates yet',
    emptyHint: 'Set up the bundles of sessions you sell.',
    deleteTitle: 'Delete {{name}}?',
    deleted: 'Template deleted',
  },
  sale: {
    preview: 'After saving',
    sessionsLeft: 'Sessions left',
    draftTotal: 'Draft invoice',
    draftHint: 'Ready for you to send',
    saved: 'Package sold. Its invoice is ready to send.',
  },
  detail: {
    renew: 'Renew',
    changeExpiry: 'Change expiry',
    extend: 'Extend',
    purchase: 'Bought on {{date}}',
    lessons: 'Lessons that used it',
    noLessons: 'No lesson has used it yet.',
  },
} as const;

export const packagesErrors = {
  expiryTooEarly: 'Choose {{date}} or later. The package was bought or last used that day.',
} as const;

export const packagesConsequences = {} as const;
