export const errors = {
  required: 'This is required.',
  invalidValue: 'Check this value.',
  nameTooLong: 'Use 120 characters or fewer.',
  textTooLong: 'Use 10,000 characters or fewer.',
  invalidPhone: 'Enter a phone number of 6 to 15 digits.',
  invalidEmail: 'Enter an address like name@example.com.',
  invalidAmount: 'Enter an amount from 0 to 9,999,999,999, with no more decimals than your currency has.',
  amountIsZero: 'Enter an amount above zero.',
  invalidDuration: 'Enter 15 to 480 minutes.',
  invalidSessionCount: 'Enter 1 to 200 sessions.',
  invalidQuantity: 'Enter a quantity from 1 to 999.',
  invalidValidity: 'Enter 1 to 3,650 days, or leave it empty.',
  invalidDate: 'Choose a date between 2000 and 2100.',
  endBeforeStart: 'The end cannot be before the start.',
  dueBeforeIssue: 'The due date cannot be before the issue date.',
  recordNotFound: 'This record has been deleted.',
  storageFailed:
    'The phone’s storage could not be used, so nothing was changed. Check that there is free space and try again.',
  databaseTooNew: 'Your notebook was saved by a newer version of Chalkbook. Update the app to open it.',
  linkFailed: 'No app on this phone can open that.',
  shareFailed: 'That could not be shared. Nothing was sent.',
  printFailed: 'That could not be printed.',
  totalTooLarge: 'An invoice cannot exceed 9,999,999,999.',
  invoiceEmpty: 'Add a line to the invoice first.',
  invoiceVoid: 'This invoice is void.',
  invoiceNotDraft: 'This invoice is no longer a draft. Correct it to change its lines.',
  invoiceNotIssued: 'Only an issued invoice can be corrected.',
  invoiceNumbered: 'An invoice with a number can be voided, but not deleted.',
  invoiceNotNumbered: 'This draft has no number yet. Delete it instead.',
  refundExceedsCredit: 'You can refund up to {{amount}}, the credit available.',
  refundsExceedPayments: 'Refunds would then exceed payments. Change the refund first.',
  sessionCancelled: 'This session is cancelled. Reinstate it to take attendance.',
  studentNotOnRoster: 'That student is no longer in this session.',
  makeupNotReinstatable: 'Schedule the make-up again from the absence.',
  makeupAlreadyMarked: 'Its make-up has been marked. Clear that mark first.',
  makeupUnavailable: 'That make-up has been cancelled.',
  studentAlreadyInMakeup: 'This student is already in that make-up.',

  backupEmpty: 'That file is empty. Export the backup again and choose the new file.',
  backupForeign: 'That file is not a Chalkbook backup. Choose the file that “Back up and export” made.',
  backupTooNew: 'That backup was made by a newer version of Chalkbook. Update the app to restore it.',
  backupIncomplete: 'Part of that backup is missing. It may not have finished copying or downloading.',
  backupCorrupt: 'That backup is damaged and cannot be read. Try another one.',
  backupDuplicateRecord: 'That backup is damaged: it holds the same record twice. Try another one.',
  backupMissingRecord:
    'That backup is damaged: it refers to a student or another record that it does not hold. Try another one.',
  backupInconsistent:
    'That backup is damaged: its attendance, invoices and payments do not add up. Try another one.',
  backupInvalidImage: 'That backup is damaged: one of its images is not valid. Try another one.',
  backupTooLarge: 'That file is over 2 GB, which is more than any Chalkbook backup.',
  backupSizeExceeded: 'The backup would be over 2 GB. Remove some old receipt photos and try again.',
  backupNotVerified:
    'The new backup failed its check, so it was not kept. Your earlier backups are unchanged.',
  backupInterrupted: 'Your notebook kept changing during the backup. Try again.',
  backupUnreadable: 'That file could not be opened. Save it on this phone first, then choose it again.',
  backupFileMissing: 'That backup’s file is no longer on this phone.',

  sessionNeedsStudent: 'Choose at least one student.',
  markedSessionMoved: 'A marked session cannot move to another day. Clear its marks first.',
  markedSessionRepriced: 'The price of a marked session cannot change. Clear its marks first.',
  markedStudentRemoved: '{{name}} has been marked. Clear that mark first.',
  markedSessionDeleted: 'A marked session cannot be deleted. Cancel it first.',
  recurringSessionDeleted: 'A weekly session can be cancelled, but not deleted.',

  classHasHistory: 'This class has attendance, fees or packages, so it cannot be deleted.',
  monthBilledPerSession:
    'Sessions have already been billed one by one. Start the fee on {{date}} or later, or clear those marks first.',
  monthBilledByFee: 'The monthly fee already covers that month. This can start on {{date}} or later.',

  receiptNeedsPaidInvoice: 'This invoice is not fully paid yet. Each payment has its own receipt.',
  reminderNeedsAmountDue: 'Nothing is due on this invoice.',
  brandingImageUnreadable:
    'Your logo or QR image could not be read. Choose it again in Settings, under Branding.',

  photoAccessDenied:
    'Chalkbook is not allowed to see your photos. Allow it in the phone’s settings to add an image.',
  imagePickFailed: 'That image could not be added. Try another one, and check that the phone has free space.',

  siblingRequired: 'Choose another student as the sibling.',

  expiryTooEarly: 'Choose {{date}} or later. The package was bought or last used that day.',

  planDateRequired: 'A time or a reminder needs a date.',

  notificationsFailed: 'The phone’s notification settings could not be opened.',

  invalidPaymentTerm: 'Enter 0 to 365 days.',
  invalidInvoiceNumber: 'Enter a number from 1 to 99,999,999, in digits only.',
  invoiceNumberTooLow: 'The number can only go up. Enter {{number}} or more.',
  invalidIban: 'This is not a valid IBAN. Check it for a typing mistake.',
  ibanOutsideSepa: 'This IBAN is from a country outside SEPA. Use your own QR image instead.',
  invalidBic: 'Enter a BIC of 8 or 11 characters, or leave it empty.',
  invalidBankAccountNumber: 'Enter the account number: 4 to 19 digits or letters.',
  accountHolderTooLong: 'Use 70 characters or fewer.',

  csvFileTooLarge: 'This file is larger than 5 MB. Split the list into smaller files.',
  csvTooManyRows: 'This file has more than 5,000 rows. Split the list into smaller files.',
  csvNotUtf8:
    'This is not a UTF-8 CSV file. In Excel, choose File, Save As, then “CSV UTF-8”, and pick that file.',
  csvEmpty: 'This file has no students in it.',
  csvReadFailed: 'That file could not be opened. Save a copy on the phone and try again.',

  studentHasDebt: '{{name}} still owes {{amount}}, so cannot be deleted.',
  studentHasCredit: '{{name}} has {{amount}} of credit, so cannot be deleted until it is refunded.',
  studentHasDraft: '{{name}} has a draft invoice, so cannot be deleted until it is settled or removed.',

  teacherHasTaught: '{{name}} has taught sessions, so the record can be archived but not deleted.',
  teacherPayIsZero: 'There is no pay to record for this month.',
} as const;
