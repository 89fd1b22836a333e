import type { DateRange, LocalDate, LocalMonth } from '../../core/dates';
import { CsvExportsScreen } from '../../screens/CsvExports';
import { ExpenseEditorScreen } from '../../screens/ExpenseEditor';
import { ExpensesScreen } from '../../screens/Expenses';
import { ReceiptViewerScreen } from '../../screens/ReceiptViewer';
import { StatisticsScreen } from '../../screens/Statistics';
import { StudentImportScreen } from '../../screens/StudentImport';
import type { ScreenMap } from '../params';

export type FinanceParamList = {
  Expenses: { month: LocalMonth } | undefined;
  ExpenseEditor: {
    expenseId?: string;
    /** The default date of a new expense. */
    date?: LocalDate;
    /** A photo from usePendingImageRecovery, not yet saved. */
    receiptFileName?: string;
  };
  ReceiptViewer: { fileName: string };
  Statistics: undefined;
  CsvExports: { range: DateRange } | undefined;
  StudentImport: undefined;
};

export const FINANCE_SCREENS: ScreenMap<FinanceParamList> = {
  Expenses: () => ExpensesScreen,
  ExpenseEditor: () => ExpenseEditorScreen,
  ReceiptViewer: () => ReceiptViewerScreen,
  Statistics: () => StatisticsScreen,
  CsvExports: () => CsvExportsScreen,
  StudentImport: () => StudentImportScreen,
};
