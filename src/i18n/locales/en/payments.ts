export const payments = {
  kinds: {
    payment: 'Payment',
    refund: 'Refund',
  },
  method: 'Method',
  invoice: 'For invoice',
  noInvoice: 'Oldest debt first',
  note: 'Note',
  receipt: 'Receipt',
  payment: {
    createTitle: 'Record payment',
    saved: 'Payment of {{amount}} saved',
    deleteTitle: 'Delete this payment?',
    deleteMessage: 'It no longer counts as income, and what it paid for is owed again.',
    deleted: 'Payment deleted',
  },
  refund: {
    createTitle: 'Record refund',
    saved: 'Refund of {{amount}} saved',
    deleteTitle: 'Delete this refund?',
    deleteMessage: 'Its amount returns to the student’s balance and to your income.',
    deleted: 'Refund deleted',
  },
  effect: {
    issuesDraft: 'Saving marks this draft as sent.',
    invoicePaid: 'The invoice will be paid in full.',
    invoiceOutstanding: '{{amount}} will be left to pay on the invoice.',
    debt: '{{name}} will still owe {{amount}}.',
    settled: '{{name}}’s balance will be zero.',
    credit: '{{name}} will have {{amount}} credit.',
  },
} as const;
