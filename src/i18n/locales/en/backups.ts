export const backups = {
  title: 'Backups',
  restoreBackup: 'Restore a backup',
  backUpAndExport: 'Back up and export',
  backUpOnly: 'Back up on this phone only',
  created: 'Backup created',
  dateTime: '{{date}}, {{time}}',
  invoiceCount_one: '{{count}} invoice',
  invoiceCount_other: '{{count}} invoices',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  status: {
    exported: 'Everything is exported',
    exportedHint: 'Nothing has changed since your last export.',
    unexported: 'New changes to export',
    due: 'Time to export a backup',
    unexportedHint: 'Changes since {{date}} are only on this phone.',
    advice:
      'A lost phone takes its backups with it. Export one to a computer or a private drive: anyone who has the file can read it.',
  },
  list: {
    title: 'On this phone',
    empty: 'No backups yet. The latest five are kept here.',
    rotation: 'The latest five are kept. A sixth replaces the oldest.',
    exported: 'Exported',
  },
  export: {
    action: 'Export',
    title: 'Did you save the file?',
    message: 'It counts as exported once it is stored somewhere other than this phone.',
    confirm: 'Yes, it is saved',
    cancel: 'Not yet',
    done: 'Backup exported',
  },
  delete: {
    title: 'Delete this backup?',
    message: 'It is removed from this phone. Your notebook and any exported files stay as they are.',
    done: 'Backup deleted',
  },
  restore: {
    action: 'Restore',
    fromFile: 'Restore from a file',
    fromFileHint: 'A backup exported from this or another phone',
    title: 'Restore this backup?',
    warning: 'It replaces everything in your notebook. You can undo this afterwards in Backups.',
    recoveryNote: 'The notebook that could not be opened stays on this phone, untouched.',
    done: 'Backup restored',
  },
  counts: {
    studentCount: 'Students',
    classCount: 'Classes',
    sessionCount: 'Sessions',
    invoiceCount: 'Invoices',
    paymentCount: 'Payments',
    imageCount: 'Images',
  },
  safetyCopy: {
    undo: 'Undo restore',
    redo: 'Redo restore',
    hint: 'Back to your notebook as it was on {{dateTime}}',
    message:
      'Your notebook goes back to how it was on {{dateTime}}. What it holds now becomes the safety copy.',
    done: 'Your notebook is back',
    delete: 'Delete the safety copy',
    deleteMessage: 'You will no longer be able to go back to your notebook as it was on {{dateTime}}.',
    deleted: 'Safety copy deleted',
  },
  progress: {
    backingUp: 'Backing up…',
    checking: 'Checking the backup…',
    hint: 'Keep Chalkbook open.',
    percent: '{{percent}}%',
  },
  failure: {
    backup: 'No backup was made',
    restore: 'Nothing was restored',
    other: 'That did not work',
  },
  recovery: {
    title: 'Your notebook could not be opened',
    hint: 'It has been left untouched. Check that the phone has free space and try again, or restore a backup.',
    tooNewTitle: 'Update Chalkbook',
    tooNewHint:
      'Your notebook was saved by a newer version and has been left untouched. Update the app to open it, or restore a backup.',
    retryFailed: 'It still could not be opened.',
  },
} as const;

export const backupsErrors = {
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
} as const;

export const backupsConsequences = {} as const;
