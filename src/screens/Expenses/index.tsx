import type { ReactNode } from 'react';

import { AmountCard } from '../../components/AmountCard';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { Button, Chip, EmptyState, ErrorScreen, ListScreen } from '../../components/ui';
import { addMonths, getMonthPart, getMonthRange } from '../../core/dates';
import { listExpenses } from '../../db/expenses/listExpenses';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { ExpenseRow } from './components/ExpenseRow';

export function ExpensesScreen({ navigation, route }: RouteProps<'Expenses'>): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const month = route.params?.month ?? getMonthPart(today);
  const { limit, loadMore } = usePageLimit(month);
  const query = useQuery(listExpenses, month, limit);
  if (query.status === 'error') return <ErrorScreen title={t('expenses.title')} query={query} />;

  const { items, hasMore, totalAmount, expenseCount } = query.data;
  const defaultDate = month === getMonthPart(today) ? today : getMonthRange(month).startDate;
  const addAction = {
    label: t('expenses.add'),
    onPress: () => navigation.navigate('ExpenseEditor', { date: defaultDate }),
  };

  return (
    <ListScreen
      title={t('expenses.title')}
      toolbar={
        <PeriodNavigator
          title={formatter.formatDate(month, 'monthYear')}
          previousLabel={t('expenses.previousMonth')}
          nextLabel={t('expenses.nextMonth')}
          onShift={(stepCount) => navigation.setParams({ month: addMonths(month, stepCount) })}
        />
      }
      header={
        expenseCount > 0 && (
          <AmountCard
            label={t('expenses.total')}
            amount={totalAmount}
            trailing={<Chip tone="accent" label={t('expenses.count', { count: expenseCount })} />}
          />
        )
      }
      items={items}
      getKey={({ id }) => id}
      renderItem={(expense) => <ExpenseRow expense={expense} />}
      onEndReached={hasMore ? loadMore : undefined}
      emptyState={
        <EmptyState icon="wallet-outline" title={t('expenses.empty.title')} hint={t('expenses.empty.hint')}>
          <Button variant="filled" icon="add" {...addAction} />
        </EmptyState>
      }
      addAction={expenseCount > 0 ? addAction : undefined}
    />
  );
}
