import { type LocalDate, type LocalDateTime, toLocalDate, toLocalDateTime } from '../core/dates';
import { ConfirmationRequiredError, type Consequence } from '../core/errors';
import { recordUnexportedChange } from './backups/unexportedChanges';
import { type Database, withStorageErrors } from './database';
import { createRecordIdGenerator } from './recordIds';

export interface DatabaseContext {
  db: Database;
  getCurrentInstant: () => Date;
  /** Returns a random UUID or, in a Transaction, a record id. */
  createId: () => string;
  /** The user has accepted the command's consequences. */
  isConfirmed?: boolean;
}

/** A function that takes a Transaction is a step of a command and is not called by screens. */
export interface Transaction extends DatabaseContext {
  consequences: Consequence[];
}

/** An async callback would commit at its first `await`, even if it later throws. */
type SynchronousBody<Result> = (transaction: Transaction) => Result extends Promise<unknown> ? never : Result;

function isTransaction(context: DatabaseContext): context is Transaction {
  return 'consequences' in context;
}

export function getToday(context: DatabaseContext): LocalDate {
  return toLocalDate(context.getCurrentInstant());
}

export function getNow(context: DatabaseContext): LocalDateTime {
  return toLocalDateTime(context.getCurrentInstant());
}

export function getTimestamp(context: DatabaseContext): string {
  return context.getCurrentInstant().toISOString();
}

export function withConfirmation(context: DatabaseContext): DatabaseContext {
  return { ...context, isConfirmed: true };
}

/** The caller begins and ends the SQL transaction. */
export function createTransaction(context: DatabaseContext): Transaction {
  const createId = createRecordIdGenerator(context.getCurrentInstant(), context.createId());
  return { ...context, createId, consequences: [] };
}

/**
 * Runs `body` atomically, joining the caller's transaction if there is one. If `body` reports
 * consequences that are not confirmed, it is rolled back with a ConfirmationRequiredError.
 */
export function runTransaction<Result>(context: DatabaseContext, body: SynchronousBody<Result>): Result {
  if (isTransaction(context)) return body(context);
  return withStorageErrors(() =>
    context.db.transaction(() => {
      const transaction = createTransaction(context);
      const result = body(transaction);
      if (transaction.consequences.length > 0 && !context.isConfirmed) {
        throw new ConfirmationRequiredError(transaction.consequences);
      }
      return result;
    }),
  );
}

/** Runs a change made by the user: a transaction that also counts towards the backup reminder. */
export function runCommand<Result>(context: DatabaseContext, body: SynchronousBody<Result>): Result {
  if (isTransaction(context)) return body(context);
  return runTransaction<Result>(context, (transaction) => {
    recordUnexportedChange(transaction, getToday(transaction));
    return body(transaction);
  });
}
