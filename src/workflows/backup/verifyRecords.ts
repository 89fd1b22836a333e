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

/** Rejects if a reference dangles. Only an import needs it: otherwise SQLite enforces foreign keys. */
export async function verifyReferences(
  context: DatabaseContext,
  reportProgress: ProgressReporter,
): Promise<void> {
  for (const [index, { name }] of BACKUP_TABLES.entries()) {
    const [violation] = listForeignKeyViolations(context, name);
    if (violation) throw new AppError('backupMissingRecord', { cause: new Error(violation) });
    await reportProgress(index / BACKUP_TABLES.length);
  }
}

/** Rejects unless the database has a profile and a consistent ledger. */
export async function verifyRecords(
  context: DatabaseContext,
  reportProgress: ProgressReporter,
): Promise<void> {
  if (findProfile(context) === undefined) throw new AppError('backupIncomplete');
  for (const [index, invariant] of LEDGER_INVARIANTS.entries()) {
    const violation = findLedgerViolation(context, invariant);
    if (violation) throw new AppError('backupInconsistent', { cause: new Error(violation) });
    await reportProgress(index / LEDGER_INVARIANTS.length);
  }
}
