export const firstRun = {
  welcome: 'Welcome to Chalkbook',
  tagline: 'Classes, attendance and billing. No account, and everything stays on your phone.',
  language: 'Language',
  businessTitle: 'Name your notebook',
  businessHint: 'You can change both later in Settings.',
  businessName: 'Business name',
  businessNameHint: 'Your own name works too. Families see it on invoices.',
  currency: 'Currency',
  start: 'Start my notebook',
  defaultBillingPolicy:
    'Please pay by the due date on the invoice. A package can be used until its expiry date. Anything paid in excess counts towards the next invoice.',
  defaultDiaryPolicy:
    'If you cannot come, tell me in advance and we will arrange a make-up class. A class missed without notice is charged. A class that I cancel is not.',
} as const;
