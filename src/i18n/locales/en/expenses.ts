export const expenses = {
  title: 'Expenses',
  add: 'Add an expense',
  total: 'Spent',
  count_one: '{{count}} expense',
  count_other: '{{count}} expenses',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  hasReceipt: 'Receipt',
  empty: {
    title: 'Nothing spent this month',
    hint: 'Note rent, books or travel to see what you really earn.',
  },
  editor: {
    createTitle: 'New expense',
    editTitle: 'Edit expense',
    category: 'Category',
    categoryPlaceholder: 'Type your own or tap one below',
    suggestions: 'Suggested categories',
    note: 'Note',
    delete: 'Delete expense',
    deleteTitle: 'Delete this expense?',
    deleteMessage: '{{amount}} is taken out of your expenses and statistics, with any receipt photo.',
    deleted: 'Expense deleted',
  },
  receipt: {
    title: 'Receipt',
    hint: 'Keep a photo of the receipt for your records.',
    add: 'Add a photo',
    replace: 'Replace',
    view: 'View the receipt',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  categories: {
    materials: 'Materials',
    rent: 'Rent',
    travel: 'Travel',
    software: 'Software',
    advertising: 'Advertising',
    utilities: 'Utilities',
  },
} as const;

export const expensesErrors = {
  photoAccessDenied:
    'Chalkbook is not allowed to see your photos. Allow it in the phone’s settings to add an image.',
  imagePickFailed: 'That image could not be added. Try another one, and check that the phone has free space.',
} as const;

export const expensesConsequences = {} as const;
