import type { ReactNode } from 'react';

import { DateField, FormSheet, TextField } from '../../../components/ui';
import type { InvoiceDocument } from '../../../db/documents/invoiceDocument';
import { issuedInvoiceSchema, updateIssuedInvoice } from '../../../db/invoices/saveInvoice';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';

/** Edits the two fields that can change after issue. */
export function TermsSheet({
  invoice: { id, dueDate, notes },
  onClose,
}: {
  invoice: InvoiceDocument;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const form = useCommandForm({
    schema: issuedInvoiceSchema,
    defaultValues: { id, dueDate, notes },
    save: updateIssuedInvoice,
    onSaved() {
      showToast({ message: t('common.saved') });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('invoices.actions.editTerms')} onClose={onClose}>
      <DateField control={form.control} name="dueDate" label={t('invoices.dueDate')} />
      <TextField
        control={form.control}
        name="notes"
        label={t('common.fields.notes')}
        hint={t('invoices.editor.notesHint')}
        multiline
      />
    </FormSheet>
  );
}
