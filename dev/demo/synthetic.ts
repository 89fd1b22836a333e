import { addDays } from '../../src/core/dates';
import { settleAccount } from '../../src/db/accounts/settleAccount';
import {
  type DatabaseContext,
  getTimestamp,
  getToday,
  runCommand,
  type Transaction,
} from '../../src/db/context';
import { insertRows } from '../../src/db/insertRows';
import { createProfile } from '../../src/db/profile/profile';
import { expenses, plans } from '../../src/db/schema';
import { refreshSessionStatuses } from '../../src/db/sessions/roster';
import { seedBilling } from './syntheticBilling';
import { createRandom, type Lesson, PRICE, type Random, seedRoster } from './syntheticRoster';

/** `typical` has about 6,000 sessions, 10,000 marks and 1,400 invoices; `large` has ten times as many. */
export const DATASET_SIZES = {
  typical: { studentCount: 40, classCount: 25, yearCount: 3 },
  large: { studentCount: 200, classCount: 125, yearCount: 6 },
};
export type DatasetSize = (typeof DATASET_SIZES)['typical'];

function seedExpensesAndPlans(transaction: Transaction, random: Random, lessons: Lesson[]): void {
  const sampledLessons = lessons
    .filter(() => random() < 0.04)
    .map((lesson) => ({ ...lesson, id: transaction.createId(), createdAt: getTimestamp(transaction) }));
  insertRows(
    transaction,
    expenses,
    sampledLessons.map(({ id, date, className, createdAt }) => ({
      id,
      date,
      createdAt,
      amount: PRICE,
      category: className.split(' ')[0] ?? className,
    })),
  );
  insertRows(
    transaction,
    plans,
    sampledLessons.map(({ id, date, classId, createdAt }) => ({
      id,
      classId,
      createdAt,
      title: 'Prepare a worksheet',
      dueDate: addDays(date, 14),
      isDone: addDays(date, 14) < getToday(transaction),
    })),
  );
}

/** Fills an empty notebook with years of history. It inserts in bulk: the commands would take minutes. */
export function seedSynthetic(context: DatabaseContext, size: DatasetSize, seed: number): void {
  const random = createRandom(seed);
  runCommand(context, (transaction) => {
    createProfile(transaction, { businessName: 'Synthetic Academy', currency: 'EUR' });
    const { studentIds, lessons } = seedRoster(transaction, random, size);
    seedBilling(transaction, random, lessons);
    seedExpensesAndPlans(transaction, random, lessons);
    refreshSessionStatuses(transaction, undefined);
    for (const studentId of studentIds) settleAccount(transaction, studentId);
  });
}
