export const documents = {
  addressee: '{{name}}',
  forStudent: 'for {{name}}',
  logo: 'Logo',
  billingPolicy: 'Billing policy',
  diaryPolicy: 'Diary policy',
  columns: {
    description: 'Description',
    quantity: 'Qty',
    unitPrice: 'Price',
    amount: 'Amount',
    balance: 'Balance',
  },
  line: {
    daysOfMonth: '{{month}} {{days}}',
    monthlyFee: 'Monthly fee',
    package_one: 'Package of {{count}} session',
    package_other: 'Package of {{count}} sessions',
    prepaidSession: 'Single session',
  },
  totals: {
    subtotal: 'Subtotal',
    discount: 'Discount',
    total: 'Total',
    paid: 'Paid',
    due: 'Amount due',
    earlierUnpaid: 'Also unpaid from earlier',
  },
  payment: {
    scan: 'Scan to pay',
    title: 'Payment details',
    qrCode: 'Payment QR code',
    reference: 'Reference {{number}}',
    iban: 'IBAN {{iban}}',
    bic: 'BIC {{bic}}',
    accountNumber: 'Account {{number}}',
    missingQr: 'Add a payment QR code in Settings, under Branding.',
  },
  invoice: {
    title: 'Invoice',
    billedTo: 'Billed to',
    issueDate: 'Issued',
    dueDate: 'Due',
    voidNotice: 'This invoice is void. Please do not pay it.',
    replaces: 'This invoice replaces {{number}}.',
  },
  receipt: {
    payment: {
      title: 'Receipt',
      party: 'Received from',
      date: 'Paid on',
      purpose: 'Lessons',
      total: 'Amount received',
    },
    refund: {
      title: 'Refund',
      party: 'Refunded to',
      date: 'Refunded on',
      purpose: 'Refund of credit',
      total: 'Amount refunded',
    },
    method: 'Method',
    purposeColumn: 'For',
    paidInFull: 'Paid in full. Thank you.',
  },
  statement: {
    title: 'Statement',
    preparedFor: 'Prepared for',
    startDate: 'From',
    endDate: 'To',
    openingBalance: 'Opening balance',
    closingBalance: 'Closing balance',
    entries: {
      payment: 'Payment',
      refund: 'Refund',
    },
    totals: {
      invoice: 'Invoices',
      payment: 'Payments',
      refund: 'Refunds',
    },
    signNote: 'A negative balance is still to be paid. A positive balance is your credit.',
  },
  text: {
    greeting: 'Hello {{name}},',
    field: '{{label}}: {{value}}',
    closing: 'Thank you,',
  },
  reminder: {
    overdue:
      'Just a friendly reminder that {{amount}} is still unpaid on invoice {{number}} for {{name}}, which was due on {{date}}.',
    upcoming:
      'Just a friendly reminder that {{amount}} is due on {{date}} for {{name}}, on invoice {{number}}.',
    alreadyPaid: 'If you have already paid, please ignore this message.',
  },
  sample: {
    title: 'Sample',
    guardianName: 'Alex Morgan',
    studentName: 'Sam Morgan',
    className: 'Maths',
    itemName: 'Workbook',
  },
} as const;

export const documentsErrors = {
  receiptNeedsPaidInvoice: 'This invoice is not fully paid yet. Each payment has its own receipt.',
  reminderNeedsAmountDue: 'Nothing is due on this invoice.',
  brandingImageUnreadable:
    'Your logo or QR image could not be read. Choose it again in Settings, under Branding.',
} as const;

export const documentsConsequences = {} as const;
