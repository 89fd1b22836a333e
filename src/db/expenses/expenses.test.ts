import { createTestContext } from '../../../tests/support/context';
import { getExpenseEditorData } from './getExpenseEditorData';
import { listExpenses } from './listExpenses';
import { deleteExpense, saveExpense } from './saveExpense';

const RENT = { amount: 50_000, date: '2027-01-05', category: 'Rent' };

test('a month lists its own expenses, newest first', () => {
  const context = createTestContext();
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'])
    saveExpense(context, { ...RENT, date });

  expect(listExpenses(context, '2027-01', 40).items.map(({ date }) => date)).toEqual([
    '2027-01-31',
    '2027-01-01',
  ]);
});

test('the total covers the month beyond the loaded page', () => {
  const context = createTestContext();
  for (const amount of [16_100, 16_100, 16_100]) saveExpense(context, { ...RENT, amount });

  expect(listExpenses(context, '2027-01', 2)).toMatchObject({
    hasMore: true,
    totalAmount: 48_300,
    expenseCount: 3,
  });
});

test('saving with an id edits the expense', () => {
  const context = createTestContext();
  const id = saveExpense(context, RENT);

  saveExpense(context, { ...RENT, id, amount: 60_000 });

  expect(listExpenses(context, '2027-01', 40).items).toMatchObject([{ id, amount: 60_000 }]);
});

test.each([
  [{ category: '  ' }, 'required'],
  [{ amount: -1 }, 'invalidAmount'],
  [{ date: '2027-02-30' }, 'invalidDate'],
])('%j is rejected as %s', (fields, expectedCode) => {
  expect(() => saveExpense(createTestContext(), { ...RENT, ...fields })).toThrow(expectedCode);
});

test('a deleted expense cannot be edited', () => {
  const context = createTestContext();
  const id = saveExpense(context, RENT);
  deleteExpense(context, id);

  expect(() => saveExpense(context, { ...RENT, id })).toThrow('recordNotFound');
});

test('each recent category is suggested once, latest first', () => {
  const context = createTestContext();
  saveExpense(context, { ...RENT, category: 'rent', date: '2027-01-01' });
  saveExpense(context, { ...RENT, category: 'Rent', date: '2027-01-02' });
  saveExpense(context, { ...RENT, category: 'Books', date: '2027-01-03' });

  expect(getExpenseEditorData(context, null).recentCategories).toEqual(['Books', 'Rent']);
});
