export const settings = {
  title: 'Settings',
  notSet: 'Not set',
  sections: {
    business: 'Your business',
    invoices: 'Invoices',
    app: 'This phone',
    data: 'Privacy and data',
  },
  privacyNote:
    'Everything stays on this phone. There is no account, and nothing is sent unless you share it.',
  text: {
    businessName: {
      title: 'Business name',
      label: 'Name',
      hint: 'Shown on the documents that you share.',
    },
    displayName: {
      title: 'Display name',
      label: 'The name that families know you by',
      hint: 'It heads your documents and signs your messages. Leave it empty to use the business name.',
    },
    contactDetails: {
      title: 'Contact details',
      label: 'Phone, email or address',
      hint: 'Printed below your name.',
    },
    paymentDetails: {
      title: 'Payment details',
      label: 'How families can pay you',
      hint: 'Printed beside the QR code, and added to invoices and reminders sent as text.',
    },
    billingPolicy: {
      title: 'Billing policy',
      label: 'When and how you are paid',
      hint: 'Printed at the foot of every document, above the diary policy.',
    },
    diaryPolicy: {
      title: 'Diary policy',
      label: 'Cancellations, absences and make-ups',
      hint: 'Printed at the foot of every document, below the billing policy.',
    },
  },
  paymentTerm: {
    title: 'Payment term',
    label: 'Days until an invoice is due',
    hint: 'Invoices that are already issued keep their due date.',
    sameDay: 'Due on the day of issue',
    dayCount_one: '{{count}} day',
    dayCount_other: '{{count}} days',
  },
  invoiceNumber: {
    title: 'Next invoice number',
    label: 'Number',
    hint: 'It can only go up, so that no number is used twice.',
  },
  currency: {
    title: 'Currency',
    confirmTitle: 'Change the currency to {{currency}}?',
    confirmMessage:
      'Amounts are not converted. Only their symbol changes, on past invoices too: {{before}} becomes {{after}}.',
    confirm: 'Change currency',
  },
  language: 'Language',
  theme: {
    title: 'Theme',
    system: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
  },
  lock: {
    hint: 'Passcode and biometrics',
  },
  backups: {
    title: 'Backups',
    hint: 'Back up, restore or change phone',
  },
  branding: {
    title: 'Branding',
    hint: 'Your name, logo and payment QR',
    letterhead: 'At the top of each document',
    payment: 'Getting paid',
    preview: 'Preview a sample invoice',
  },
  logo: {
    add: 'Add a logo',
    addHint: 'Choose a picture from your photos',
    changeHint: 'Change or remove it',
    change: 'Change logo',
    remove: 'Remove logo',
  },
  account: {
    removeTitle: 'Remove the bank account?',
    removeMessage: 'Your documents will no longer show this account or its QR code.',
    title: 'Bank account',
    edit: 'Edit bank account',
    remove: 'Remove bank account',
    holderName: 'Account holder',
    holderHint: 'Exactly as your bank has it.',
    iban: 'IBAN',
    bic: 'BIC (optional)',
    bank: 'Bank',
    number: 'Account number',
  },
  qr: {
    sources: {
      image: 'My own image',
      generated: 'Bank account',
    },
    imageHint: 'Use a picture of the QR code from your bank or payment app.',
    addImage: 'Add a QR image',
    changeImage: 'Change QR image',
    removeImage: 'Remove QR image',
    schemeHints: {
      sepa: 'Each invoice gets a SEPA code with its amount due and number. The IBAN is printed too.',
      vietQr: 'Each invoice gets a VietQR code with its amount due and number. The account is printed too.',
    },
  },
} as const;
