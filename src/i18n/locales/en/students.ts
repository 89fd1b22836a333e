export const students = {
  list: {
    title: 'Students',
    add: 'Add a student',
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
} as const;

export const studentsErrors = {} as const;

export const studentsConsequences = {} as const;
