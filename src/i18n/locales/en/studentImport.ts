export const studentImport = {
  title: 'Import students',
  intro: {
    title: 'Bring your student list',
    hint: 'Choose a CSV file from Excel, Google Sheets, Google Contacts, TutorBird or My Music Staff. You check it before anyone is added.',
    limits: 'Saved as “CSV UTF-8”, up to 5 MB or 5,000 rows.',
  },
  chooseFile: 'Choose a file',
  chooseOtherFile: 'Choose another file',
  columns: {
    title: 'Columns',
    change: 'Change columns',
    summary: '{{used}} of {{total}} columns used',
    unnamed: 'Column {{number}}',
    hasHeader: 'The list has a heading row',
    skipped: 'Not imported',
    nameMissing: 'Choose the column that holds the students’ names.',
  },
  roles: {
    name: 'Full name',
    firstName: 'First name',
    middleName: 'Middle name',
    lastName: 'Last name',
    leadingLastName: 'Last name, written first',
    guardianName: 'Parent’s name',
    guardianLastName: 'Parent’s last name',
    phone: 'Phone',
    guardianPhone: 'Parent’s phone',
    email: 'Email',
    guardianEmail: 'Parent’s email',
    notes: 'Notes',
    status: 'Status',
    familyId: 'Family number',
    familyName: 'Family',
  },
  tabs: {
    new: 'New ({{number}})',
    duplicates: 'Duplicates ({{number}})',
    unreadable: 'Unreadable ({{number}})',
  },
  empty: {
    new: 'Nobody in this file is new.',
    duplicates: 'No duplicates were found.',
    unreadable: 'Every row could be read.',
  },
  sibling: 'Sibling',
  duplicateReasons: {
    stored: 'Already in your notebook',
    repeated: 'Repeated in this file',
  },
  rowNumber: 'Row {{number}}',
  reasons: {
    missingName: 'It has no name.',
    invalidPhone: '“{{value}}” is not a phone number.',
    invalidEmail: '“{{value}}” is not an email address.',
    nameTooLong: 'A name is longer than 120 characters.',
    textTooLong: 'The notes are longer than 10,000 characters.',
    extraCells: 'It has more cells than there are headings.',
    brokenQuotes: 'A quotation mark is not closed, so rows after it may be missing too.',
  },
  unreadableWarning_one: '{{count}} row cannot be read and will be left out.',
  unreadableWarning_other: '{{count}} rows cannot be read and will be left out.',
  submit_one: 'Import {{count}} student',
  submit_other: 'Import {{count}} students',
  imported_one: '{{count}} student imported',
  imported_other: '{{count}} students imported',
} as const;

export const studentImportErrors = {
  csvFileTooLarge: 'This file is larger than 5 MB. Split the list into smaller files.',
  csvTooManyRows: 'This file has more than 5,000 rows. Split the list into smaller files.',
  csvNotUtf8:
    'This is not a UTF-8 CSV file. In Excel, choose File, Save As, then “CSV UTF-8”, and pick that file.',
  csvEmpty: 'This file has no students in it.',
  csvReadFailed: 'That file could not be opened. Save a copy on the phone and try again.',
} as const;

export const studentImportConsequences = {} as const;
