import { type ReactNode, useEffect } from 'react';

import { DeleteRecordButton } from '../../../components/DeleteRecordButton';
import { AmountField, Card, DateField, FieldRow, FormScreen, TextField } from '../../../components/ui';
import type { LocalDate } from '../../../core/dates';
import type { ExpenseEditorData } from '../../../db/expenses/getExpenseEditorData';
import { expenseSchema } from '../../../db/expenses/saveExpense';
import { useCloseWithoutSaving } from '../../../hooks/useCloseWithoutSaving';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { deleteExpenseWithReceipt, saveExpenseWithReceipt } from '../../../workflows/expenses';
import { CategoryField } from './CategoryField';
import { ReceiptField } from './ReceiptField';

interface ExpenseFormProps extends ExpenseEditorData {
  defaultDate: LocalDate;
  recoveredReceiptFileName: string | null;
  onSaved: (date: LocalDate) => void;
}

export function ExpenseForm({
  expense,
  recentCategories,
  defaultDate,
  recoveredReceiptFileName,
  onSaved,
}: ExpenseFormProps): ReactNode {
  const { t, formatter } = useLocalization();
  const form = useCommandForm({
    schema: expenseSchema,
    defaultValues: expense ?? { date: defaultDate, category: '', note: '', receiptFileName: null },
    save: saveExpenseWithReceipt,
    onSaved: (_, { date }) => onSaved(date),
  });
  const { guardedForm, closeWithoutSaving } = useCloseWithoutSaving(form);
  const { control, setValue } = form;

  useEffect(() => {
    if (recoveredReceiptFileName !== null)
      setValue('receiptFileName', recoveredReceiptFileName, { shouldDirty: true });
  }, [recoveredReceiptFileName, setValue]);

  const deleteButton = expense && (
    <DeleteRecordButton
      label={t('expenses.editor.delete')}
      confirmation={{
        title: t('expenses.editor.deleteTitle'),
        message: t('expenses.editor.deleteMessage', { amount: formatter.formatShortAmount(expense.amount) }),
      }}
      deleteRecord={(context) => deleteExpenseWithReceipt(context, expense.id)}
      deletedMessage={t('expenses.editor.deleted')}
      onDeleted={closeWithoutSaving}
    />
  );

  return (
    <FormScreen
      form={guardedForm}
      title={expense ? t('expenses.editor.editTitle') : t('expenses.editor.createTitle')}
      actions={deleteButton}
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
