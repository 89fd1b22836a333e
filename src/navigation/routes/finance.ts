import { CsvExportsScreen } from '../../screens/CsvExports';
import { ExpenseEditorScreen } from '../../screens/ExpenseEditor';
import { ExpensesScreen } from '../../screens/Expenses';
import { StatisticsScreen } from '../../screens/Statistics';
import { StudentImportScreen } from '../../screens/StudentImport';
import type { ScreenMap } from '../params';

export type FinanceParamList = {
  Expenses: undefined;
  ExpenseEditor: { expenseId?: string };
  Statistics: undefined;
  CsvExports: undefined;
  StudentImport: undefined;
};

export const FINANCE_SCREENS: ScreenMap<FinanceParamList> = {
  Expenses: ExpensesScreen,
  ExpenseEditor: ExpenseEditorScreen,
  Statistics: StatisticsScreen,
  CsvExports: CsvExportsScreen,
  StudentImport: StudentImportScreen,
};
