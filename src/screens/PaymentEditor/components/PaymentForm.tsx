import type { ReactNode } from 'react';

import { DeleteRecordButton } from '../../../components/DeleteRecordButton';
import { PaymentMethodField } from '../../../components/PaymentMethodField';
import { StudentField } from '../../../components/RecordFields';
import {
  AmountField,
  Button,
  Card,
  DateField,
  FieldRow,
  FormScreen,
  TextField,
} from '../../../components/ui';
import { getAmountDue, type PaymentFormData } from '../../../db/payments/paymentForm';
import { deletePayment, paymentSchema, savePayment } from '../../../db/payments/savePayment';
import { useCloseWithoutSaving } from '../../../hooks/useCloseWithoutSaving';
import { useCommand } from '../../../hooks/useCommand';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useNotebook } from '../../../hooks/useNotebook';
import { sharePaymentReceipt } from '../../../workflows/billingDocuments';
import type { PaymentValues } from '../paymentValues';
import { InvoiceField } from './InvoiceField';
import { PaymentEffect } from './PaymentEffect';
import { StudentSummary } from './StudentSummary';

interface PaymentFormProps {
  data: PaymentFormData;
  onSelectStudent: (studentId: string) => void;
  onSaved: (paymentId: string, values: PaymentValues) => void;
}

export function PaymentForm({
  data: { student, values, invoices },
  onSelectStudent,
  onSaved,
}: PaymentFormProps): ReactNode {
  const { t } = useLocalization();
  const { context } = useNotebook();
  const form = useCommandForm({ schema: paymentSchema, defaultValues: values, save: savePayment, onSaved });
  const { control } = form;
  const { guardedForm, closeWithoutSaving } = useCloseWithoutSaving(form);
  const runCommand = useCommand();
  const { id: paymentId, kind } = values;
  const isNew = paymentId === undefined;
  const title = isNew ? t(`payments.${kind}.createTitle`) : t(`payments.kinds.${kind}`);

  // Choosing the student restarts the form, so no other field is offered before it.
  if (!student) {
    return (
      <FormScreen form={form} title={title}>
        <Card>
          <StudentField
            control={control}
            name="studentId"
            label={t('common.fields.student')}
            onSelect={onSelectStudent}
          />
        </Card>
      </FormScreen>
    );
  }

  function prefillAmount(invoiceId: string): void {
    if (student && !form.getFieldState('amount').isTouched)
      form.setValue('amount', getAmountDue(context, student, invoiceId));
  }

  const deleteButton = !isNew && (
    <DeleteRecordButton
      label={t('common.delete')}
      confirmation={{
        title: t(`payments.${kind}.deleteTitle`),
        message: t(`payments.${kind}.deleteMessage`),
      }}
      deleteRecord={(workflowContext) => deletePayment(workflowContext, paymentId)}
      deletedMessage={t(`payments.${kind}.deleted`)}
      onDeleted={closeWithoutSaving}
    />
  );
  // The receipt shows the saved payment, so it is unavailable while there are unsaved changes.
  const receiptButton = !isNew && (
    <Button
      icon="receipt-outline"
      label={t('payments.receipt')}
      isDisabled={form.isDirty}
      onPress={() => runCommand((workflowContext) => sharePaymentReceipt(workflowContext, paymentId))}
    />
  );
  return (
    <FormScreen
      form={guardedForm}
      title={title}
      actions={deleteButton}
      secondaryButton={receiptButton}
      subtitle={isNew ? undefined : (invoices.find(({ id }) => id === values.invoiceId)?.number ?? undefined)}
      summary={(isNew || form.isDirty) && <PaymentEffect control={control} studentName={student.name} />}
    >
      <StudentSummary student={student} />
      <Card>
        <FieldRow>
          <AmountField
            control={control}
            name="amount"
            label={t('common.fields.amount')}
            autoFocus={values.amount === undefined}
          />
          <DateField control={control} name="date" label={t('common.fields.date')} />
        </FieldRow>
        <PaymentMethodField control={control} name="method" />
        {isNew && invoices.length > 0 && (
          <InvoiceField control={control} invoices={invoices} onSelect={prefillAmount} />
        )}
        <TextField control={control} name="note" label={t('payments.note')} isLast />
      </Card>
    </FormScreen>
  );
}
