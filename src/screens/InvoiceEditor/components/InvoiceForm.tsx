import type { ReactNode } from 'react';
import type { DefaultValues } from 'react-hook-form';

import { InvoiceStatusChip } from '../../../components/InvoiceStatusChip';
import { StudentField } from '../../../components/RecordFields';
import { Avatar, Banner, Card, FormScreen, Row, RowGroup } from '../../../components/ui';
import {
  type EditedInvoice,
  type InvoiceInput,
  saveOrCorrectInvoice,
} from '../../../db/invoices/invoiceForm';
import { invoiceSchema } from '../../../db/invoices/saveInvoice';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { LinesSection } from './LinesSection';
import { LiveTotal } from './LiveTotal';
import { TermsCard } from './TermsCard';

interface InvoiceFormProps {
  edited: EditedInvoice | null;
  /** Preselects the student of a new invoice. */
  studentId?: string;
  /** `invoiceId` is null if a correction only voided the invoice. */
  onSaved: (invoiceId: string | null) => void;
}

function getDefaultValues(edited: EditedInvoice | null, studentId = ''): DefaultValues<InvoiceInput> {
  const blank = {
    id: null,
    studentId,
    lines: [],
    discountAmount: null,
    issueDate: null,
    dueDate: null,
    notes: '',
    coversChargedLessons: true,
  };
  if (edited === null) return blank;
  const { id, discountAmount, issueDate, dueDate, notes } = edited.invoice;
  return {
    ...blank,
    issueDate,
    dueDate,
    id,
    studentId: edited.student.id,
    lines: edited.lines,
    discountAmount: discountAmount || null,
    notes,
  };
}

export function InvoiceForm({ edited, studentId, onSaved }: InvoiceFormProps): ReactNode {
  const { t } = useLocalization();
  const form = useCommandForm({
    schema: invoiceSchema,
    defaultValues: getDefaultValues(edited, studentId),
    save: saveOrCorrectInvoice,
    onSaved,
  });
  const { control } = form;
  const isCorrection = edited !== null && edited.invoice.status !== 'draft';
  const draftTitle = edited ? t('invoices.editor.editTitle') : t('invoices.list.add');

  return (
    <FormScreen
      form={form}
      title={isCorrection ? t('invoices.actions.correct') : draftTitle}
      summary={<LiveTotal control={control} />}
    >
      {isCorrection && (
        <Banner message={t('invoices.editor.correctionNotice', { number: edited.invoice.number ?? '' })} />
      )}
      {edited ? (
        <RowGroup>
          <Row
            title={edited.student.name}
            subtitle={edited.invoice.number ?? edited.student.guardianName}
            leading={<Avatar name={edited.student.name} />}
            trailing={<InvoiceStatusChip invoice={edited.invoice} />}
          />
        </RowGroup>
      ) : (
        <Card>
          <StudentField control={control} name="studentId" label={t('common.fields.student')} />
        </Card>
      )}
      <LinesSection control={control} savedLines={edited?.lines ?? []} />
      <TermsCard control={control} />
    </FormScreen>
  );
}
