import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';

import {
  AmountField,
  Card,
  DateField,
  FieldRow,
  FormScreen,
  IconButton,
  TextField,
} from '../../../components/ui';
import type { LocalDate } from '../../../core/dates';
import type { Expense } from '../../../db/expenses/getExpense';
import type { ExpenseEditorData } from '../../../db/expenses/getExpenseEditorData';
import { expenseSchema } from '../../../db/expenses/saveExpense';
import { useCommand } from '../../../hooks/useCommand';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';
import { deleteExpenseWithReceipt, saveExpenseWithReceipt } from '../../../workflows/expenses';
import { CategoryField } from './CategoryField';
import { ReceiptField } from './ReceiptField';

interface ExpenseFormProps extends ExpenseEditorData {
  defaultDate: LocalDate;
  recoveredReceiptFileName: string | null;
  onSaved: (date: LocalDate) => void;
}

function DeleteButton({ expense, onDeleted }: { expense: Expense; onDeleted: () => void }): ReactNode {
  const { t, formatter } = useLocalization();
  const { confirm } = useDialogs();
  const runCommand = useCommand();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('expenses.editor.deleteTitle'),
      message: t('expenses.editor.deleteMessage', { amount: formatter.formatShortAmount(expense.amount) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      await runCommand((context) => deleteExpenseWithReceipt(context, expense.id), { onSuccess: onDeleted });
  }

  return <IconButton icon="trash-outline" label={t('expenses.editor.delete')} onPress={confirmAndDelete} />;
}

export function ExpenseForm({
  expense,
  recentCategories,
  defaultDate,
  recoveredReceiptFileName,
  onSaved,
}: ExpenseFormProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const showToast = useToast();
  // Edits to a deleted expense are discarded without asking.
  const isDeleted = useRef(false);
  const form = useCommandForm({
    schema: expenseSchema,
    defaultValues: expense ?? { date: defaultDate, category: '', note: '', receiptFileName: null },
    save: saveExpenseWithReceipt,
    onSaved: (_, { date }) => onSaved(date),
  });
  const { control, setValue } = form;

  useEffect(() => {
    if (recoveredReceiptFileName !== null)
      setValue('receiptFileName', recoveredReceiptFileName, { shouldDirty: true });
  }, [recoveredReceiptFileName, setValue]);

  function handleDeleted(): void {
    isDeleted.current = true;
    showToast({ message: t('expenses.editor.deleted') });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={{ ...form, isJustSaved: () => isDeleted.current || form.isJustSaved() }}
      title={expense ? t('expenses.editor.editTitle') : t('expenses.editor.createTitle')}
      actions={expense && <DeleteButton expense={expense} onDeleted={handleDeleted} />}
    >
      <Card>
        <FieldRow>
          <AmountField
            control={control}
            name="amount"
            label={t('common.fields.amount')}
            autoFocus={expense === null}
          />
          <DateField control={control} name="date" label={t('common.fields.date')} />
        </FieldRow>
        <CategoryField
          control={control}
          name="category"
          label={t('expenses.editor.category')}
          recentCategories={recentCategories}
        />
        <TextField control={control} name="note" label={t('expenses.editor.note')} multiline />
      </Card>
      <ReceiptField
        control={control}
        name="receiptFileName"
        label={t('expenses.receipt.title')}
        expenseId={expense?.id ?? null}
      />
    </FormScreen>
  );
}
