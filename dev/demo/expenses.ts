import { addMonths, getMonthPart } from '../../src/core/dates';
import { fromUnits } from '../../src/core/money';
import { type DatabaseContext, getToday } from '../../src/db/context';
import { saveExpense } from '../../src/db/expenses/saveExpense';

type DemoExpense = [dayOfMonth: string, category: string, units: number, note: string];

const MONTHLY_EXPENSES: DemoExpense[] = [
  ['01', 'Rent', 180, 'Study room'],
  ['03', 'Travel', 32.5, 'Monthly metro pass'],
  ['05', 'Software', 13.99, 'Online whiteboard'],
];

/** Oldest month first; the last is the current month. */
const ONE_OFF_EXPENSES: DemoExpense[][] = [
  [
    ['02', 'Advertising', 45, 'Flyers for the new term'],
    ['08', 'Materials', 96.4, 'B2 coursebooks'],
  ],
  [
    ['14', 'Materials', 18.75, 'Markers and paper'],
    ['22', 'Utilities', 41.2, 'Electricity'],
  ],
  [
    ['09', 'Piano tuning', 70, ''],
    ['17', 'Materials', 24.9, 'Past exam papers'],
  ],
  [
    ['12', 'Materials', 15.6, 'Sheet music'],
    ['21', 'Utilities', 58.35, 'Electricity and heating'],
  ],
  [['08', 'Materials', 27.8, 'Printer ink']],
];

export function seedExpenses(context: DatabaseContext): void {
  const today = getToday(context);
  ONE_OFF_EXPENSES.forEach((oneOffExpenses, index) => {
    const month = addMonths(getMonthPart(today), index + 1 - ONE_OFF_EXPENSES.length);
    for (const [dayOfMonth, category, units, note] of [...MONTHLY_EXPENSES, ...oneOffExpenses]) {
      const date = `${month}-${dayOfMonth}`;
      if (date <= today) saveExpense(context, { date, category, note, amount: fromUnits(units) });
    }
  });
}
