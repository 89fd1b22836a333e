import { AppError } from '../../core/errors';
import { BACKUP_TABLES } from '../../db/backups/backupTables';
import {
  findLedgerViolation,
  LEDGER_INVARIANTS,
  listForeignKeyViolations,
} from '../../db/backups/verifyLedger';
import type { DatabaseContext } from '../../db/context';
import { findProfile } from '../../db/profile/profile';
import type { ProgressReporter } from './progress';

/** Rejects unless the database has a profile, no dangling reference and a consistent ledger. */
export async function verifyRecords(
  context: DatabaseContext,
  reportProgress: ProgressReporter,
): Promise<void> {
  const stepCount = BACKUP_TABLES.length + LEDGER_INVARIANTS.length;
  if (findProfile(context) === undefined) throw new AppError('backupIncomplete');

  for (const [index, { name }] of BACKUP_TABLES.entries()) {
    const [violation] = listForeignKeyViolations(context, name);
    if (violation) throw new AppError('backupMissingRecord', { cause: new Error(violation) });
    await reportProgress(index / stepCount);
  }
  for (const [index, invariant] of LEDGER_INVARIANTS.entries()) {
    const violation = findLedgerViolation(context, invariant);
    if (violation) throw new AppError('backupInconsistent', { cause: new Error(violation) });
    await reportProgress((BACKUP_TABLES.length + index) / stepCount);
  }
}
