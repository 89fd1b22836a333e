import type { ReactNode } from 'react';

import { ErrorScreen } from '../../components/ui';
import { getMonthPart, type LocalDate } from '../../core/dates';
import { getExpenseEditorData } from '../../db/expenses/getExpenseEditorData';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useToast } from '../../hooks/useToast';
import type { RouteProps } from '../../navigation/params';
import { ExpenseForm } from './components/ExpenseForm';

export function ExpenseEditorScreen({ navigation, route }: RouteProps<'ExpenseEditor'>): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const today = useToday();
  const { expenseId = null, date = today, receiptFileName = null } = route.params;
  const query = useQuery(getExpenseEditorData, expenseId);
  if (query.status === 'error') return <ErrorScreen query={query} />;

  function handleSaved(savedDate: LocalDate): void {
    showToast({ message: t('common.saved') });
    const isAboveList = navigation.getState().routes.some(({ name }) => name === 'Expenses');
    if (isAboveList) navigation.popTo('Expenses', { month: getMonthPart(savedDate) });
    else navigation.goBack();
  }

  return (
    <ExpenseForm
      {...query.data}
      defaultDate={date}
      recoveredReceiptFileName={receiptFileName}
      onSaved={handleSaved}
    />
  );
}
