import { and, eq, min } from 'drizzle-orm';
import { z } from 'zod';

import { MAX_PACKAGE_SESSION_COUNT } from '../../constants/limits';
import { getCreditAmount, getDebtAmount } from '../../core/allocation';
import { getEarlierDate } from '../../core/dates';
import { negateAmount, ZERO_AMOUNT } from '../../core/money';
import { createIntegerSchema, idSchema, optionalAmountSchema, parseInput } from '../../core/validation';
import { settleAccount } from '../accounts/settleAccount';
import { rebillMarks } from '../attendance/billMark';
import { coverChargedLessons } from '../attendance/draftCharges';
import { type DatabaseContext, getToday, runCommand, type Transaction } from '../context';
import { displaceExcessMarks, revokePackages } from '../packages/linePackages';
import { type StudentPackage, studentPackages, students } from '../schema';
import { getStudent } from './getStudent';

export const OPENING_BALANCE_KINDS = ['debt', 'credit'] as const;

/** Sold packages count from 1, so the opening package precedes one bought on the same day. */
const OPENING_PACKAGE_SEQUENCE = 0;

export const openingPositionSchema = z.object({
  studentId: idSchema,
  /** Includes the sessions that have been used since. */
  sessionCount: createIntegerSchema(0, MAX_PACKAGE_SESSION_COUNT, 'invalidSessionCount')
    .nullish()
    .transform((count) => count ?? 0),
  balanceKind: z.enum(OPENING_BALANCE_KINDS).default('debt'),
  amount: optionalAmountSchema,
  /** Added sessions pay for lessons that are charged on a draft. */
  coversChargedLessons: z.boolean().default(true),
});

export type OpeningPositionInput = z.input<typeof openingPositionSchema>;

function findOpeningPackage({ db }: DatabaseContext, studentId: string): StudentPackage | undefined {
  return db
    .select()
    .from(studentPackages)
    .where(and(eq(studentPackages.studentId, studentId), eq(studentPackages.kind, 'opening')))
    .get();
}

function createOpeningPackage(transaction: Transaction, studentId: string, sessionCount: number): void {
  const { db } = transaction;
  const today = getToday(transaction);
  const firstPurchase = db
    .select({ date: min(studentPackages.purchaseDate) })
    .from(studentPackages)
    .where(eq(studentPackages.studentId, studentId))
    .get();
  db.insert(studentPackages)
    .values({
      id: transaction.createId(),
      studentId,
      sessionCount,
      kind: 'opening',
      price: ZERO_AMOUNT,
      sequence: OPENING_PACKAGE_SEQUENCE,
      // It predates every sale, so it is used first.
      purchaseDate: getEarlierDate(firstPurchase?.date ?? today, today),
    })
    .run();
}

function resizeOpeningPackage(
  transaction: Transaction,
  openingPackage: StudentPackage,
  sessionCount: number,
): void {
  if (sessionCount === 0) {
    rebillMarks(transaction, revokePackages(transaction, [openingPackage]));
    return;
  }
  const displacedMarks = displaceExcessMarks(transaction, openingPackage, sessionCount);
  transaction.db
    .update(studentPackages)
    .set({ sessionCount })
    .where(eq(studentPackages.id, openingPackage.id))
    .run();
  rebillMarks(transaction, displacedMarks);
}

/** Returns the input that reproduces the saved position. Null stands for none. */
export function getOpeningPosition(context: DatabaseContext, studentId: string): OpeningPositionInput {
  const { openingBalance } = getStudent(context, studentId);
  return {
    studentId,
    sessionCount: findOpeningPackage(context, studentId)?.sessionCount ?? null,
    balanceKind: openingBalance > 0 ? 'credit' : 'debt',
    amount: getCreditAmount(openingBalance) || getDebtAmount(openingBalance) || null,
  };
}

/** Replaces what the student had paid for, owed or held as credit before the app was used. It records no payment. */
export function saveOpeningPosition(context: DatabaseContext, input: OpeningPositionInput): void {
  const { studentId, sessionCount, balanceKind, amount, coversChargedLessons } = parseInput(
    openingPositionSchema,
    input,
  );
  const openingBalance = balanceKind === 'debt' ? negateAmount(amount) : amount;

  runCommand(context, (transaction) => {
    getStudent(transaction, studentId);
    transaction.db.update(students).set({ openingBalance }).where(eq(students.id, studentId)).run();
    settleAccount(transaction, studentId);

    const openingPackage = findOpeningPackage(transaction, studentId);
    if (openingPackage) resizeOpeningPackage(transaction, openingPackage, sessionCount);
    else if (sessionCount > 0) createOpeningPackage(transaction, studentId, sessionCount);
    if (coversChargedLessons && sessionCount > (openingPackage?.sessionCount ?? 0))
      coverChargedLessons(transaction, studentId);
  });
}
