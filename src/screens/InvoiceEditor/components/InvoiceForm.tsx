import type { ReactNode } from 'react';
import { type DefaultValues, useWatch } from 'react-hook-form';

import { CoverageField } from '../../../components/CoverageField';
import { InvoiceStatusChip } from '../../../components/InvoiceStatusChip';
import { StudentField } from '../../../components/RecordFields';
import { Avatar, Banner, Card, ErrorBanner, FormScreen, Row, RowGroup } from '../../../components/ui';
import { ZERO_AMOUNT } from '../../../core/money';
import {
  type EditedInvoice,
  type InvoiceInput,
  type LessonCoverage,
  previewLessonCoverage,
  saveOrCorrectInvoice,
} from '../../../db/invoices/invoiceForm';
import { invoiceSchema } from '../../../db/invoices/saveInvoice';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useQuery } from '../../../hooks/useQuery';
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

const NO_COVERAGE: LessonCoverage = { lessonCount: 0, amount: ZERO_AMOUNT };

function getDefaultValues(edited: EditedInvoice | null, studentId = ''): DefaultValues<InvoiceInput> {
  const emptyValues = {
    id: null,
    studentId,
    lines: [],
    discountAmount: null,
    issueDate: null,
    dueDate: null,
    notes: '',
    coversChargedLessons: true,
  };
  if (edited === null) return emptyValues;
  const { id, discountAmount, issueDate, dueDate, notes } = edited.invoice;
  return {
    ...emptyValues,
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
  const [id, selectedStudentId, lines] = useWatch({ control, name: ['id', 'studentId', 'lines'] });
  const coverageQuery = useQuery(previewLessonCoverage, { id, studentId: selectedStudentId, lines });
  const coverage = coverageQuery.status === 'ready' ? coverageQuery.data : NO_COVERAGE;
  const isCorrection = edited !== null && edited.invoice.status !== 'draft';
  const draftTitle = edited ? t('invoices.editor.editTitle') : t('invoices.list.add');

  return (
    <FormScreen
      form={form}
      title={isCorrection ? t('invoices.actions.correct') : draftTitle}
      summary={<LiveTotal control={control} coverableAmount={coverage.amount} />}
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
      {coverageQuery.status === 'error' && <ErrorBanner query={coverageQuery} />}
      {coverage.lessonCount > 0 && (
        <RowGroup>
          <CoverageField control={control} name="coversChargedLessons" />
        </RowGroup>
      )}
      <TermsCard control={control} />
    </FormScreen>
  );
}
