export const students = {
  list: {
    title: 'Students',
    add: 'Add a student',
    import: 'Import from a spreadsheet',
    search: 'Name, parent, phone or email',
    filters: {
      active: 'All',
      owing: 'Owes money',
      archived: 'Archived',
    },
    empty: {
      active: {
        title: 'No students yet',
        hint: 'Add the people you teach.',
      },
      owing: {
        title: 'Everyone is paid up',
        hint: 'Students who owe money will appear here.',
      },
      archived: {
        title: 'Nobody is archived',
        hint: 'Students you archive will appear here.',
      },
    },
  },
  editor: {
    createTitle: 'New student',
    editTitle: 'Edit student',
    contactSection: 'Contact',
    guardianName: 'Parent or guardian',
    guardianHint: 'Invoices are addressed to this person.',
  },
  account: {
    balance: 'Balance',
    owing: 'Owes money',
    inCredit: 'In credit',
    settled: 'Paid up',
    uninvoiced: '{{amount}} not yet invoiced',
    openingDebt: 'Includes {{amount}} owed from before Chalkbook',
    recordPayment: 'Record payment',
    createInvoice: 'Create invoice',
    refund: 'Refund credit',
    shareStatement: 'Share statement',
    statement: 'Statement',
  },
  detail: {
    packages: 'Packages',
    showAll: 'Show all',
    morePackages_one: 'and {{count}} more package',
    morePackages_other: 'and {{count}} more packages',
    classes: 'Classes',
    noClasses: 'Not in any class yet.',
    openClasses: 'Choose a class',
    noContacts: 'No phone or email yet.',
    addContacts: 'Add contact details',
    noNotes: 'Keep their level, goals or exam dates here.',
    addNotes: 'Add notes',
    archivedHint: 'Hidden from your lists. History and balance are kept.',
    tabs: {
      attendance: 'Attendance',
      profile: 'Profile',
      invoices: 'Invoices',
      payments: 'Payments',
      absences: 'Absences',
      notes: 'Notes',
    },
    empty: {
      attendance: 'Lessons appear here once you take attendance.',
      invoices: 'No invoices yet.',
      payments: 'No payments yet.',
      absences: 'No excused absences.',
    },
  },
  removal: {
    archiveTitle: 'Archive {{name}}?',
    archived: '{{name}} is archived',
    restored: '{{name}} is back in your list',
    deleteTitle: 'Delete {{name}}?',
    deleted: '{{name}} was deleted',
    blockedTitle: 'Archive instead?',
    blockedHint:
      'Archiving ends their classes and hides them from your lists. Their history and balance are kept.',
  },
  opening: {
    title: 'Opening position',
    summary: 'Sessions and money from before Chalkbook',
    hint: 'Where things stood before Chalkbook. None of it counts as income until you record a payment.',
    sessionCount: 'Sessions already paid for',
    balanceKind: 'Balance at the start',
    kinds: {
      debt: 'They owed',
      credit: 'They had credit',
    },
  },
} as const;

export const studentsErrors = {
  studentHasDebt: '{{name}} still owes {{amount}}, so cannot be deleted.',
  studentHasCredit: '{{name}} has {{amount}} of credit, so cannot be deleted until it is refunded.',
  studentHasDraft: '{{name}} has a draft invoice, so cannot be deleted until it is settled or removed.',
} as const;

export const studentsConsequences = {
  studentLeavesClasses_one: '{{name}} leaves {{count}} class from today. Their history and balance are kept.',
  studentLeavesClasses_other:
    '{{name}} leaves {{count}} classes from today. Their history and balance are kept.',
  studentErased:
    'The contacts and notes of {{name}} are erased for good. Issued invoices, payments and statistics stay.',
  studentFeesDropped: '{{amount}} in monthly fees has not been invoiced, and will not be charged.',
  studentSessionsForfeited_one: '{{count}} paid session has not been used, and is lost.',
  studentSessionsForfeited_other: '{{count}} paid sessions have not been used, and are lost.',
} as const;
