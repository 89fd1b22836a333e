import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { AmountField, Card, DateField, FieldRow, TextField } from '../../../components/ui';
import type { InvoiceInput } from '../../../db/invoices/invoiceForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';

export function TermsCard({ control }: { control: Control<InvoiceInput> }): ReactNode {
  const { t } = useLocalization();
  const { paymentTermDays } = useProfile();
  return (
    <Card>
      <AmountField control={control} name="discountAmount" label={t('documents.totals.discount')} />
      <FieldRow>
        <DateField
          control={control}
          name="issueDate"
          label={t('invoices.issueDate')}
          placeholder={t('invoices.editor.whenSent')}
          isOptional
        />
        <DateField
          control={control}
          name="dueDate"
          label={t('invoices.dueDate')}
          placeholder={t('invoices.editor.afterDays', { count: paymentTermDays })}
          isOptional
        />
      </FieldRow>
      <TextField
        control={control}
        name="notes"
        label={t('common.fields.notes')}
        hint={t('invoices.editor.notesHint')}
        multiline
      />
    </Card>
  );
}
