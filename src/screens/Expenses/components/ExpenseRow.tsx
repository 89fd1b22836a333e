import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Chip, DateTile, Row, Text } from '../../../components/ui';
import type { Expense } from '../../../db/expenses/getExpense';
import { useLocalization } from '../../../hooks/useLocalization';

export function ExpenseRow({ expense }: { expense: Expense }): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const { id, amount, date, category, note, receiptFileName } = expense;
  return (
    <Row
      title={category}
      subtitle={note}
      leading={<DateTile date={date} tone="accent" />}
      trailing={
        <>
          <Text variant="rowTitle" align="right">
            {formatter.formatAmount(amount)}
          </Text>
          {receiptFileName !== null && <Chip icon="attach" label={t('expenses.hasReceipt')} />}
        </>
      }
      onPress={() => navigation.navigate('ExpenseEditor', { expenseId: id })}
    />
  );
}
