import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { ClassField } from '../../../components/RecordFields';
import { TemplateField } from '../../../components/TemplateField';
import { AmountField, Button, FieldRow, FormSheet, IntegerField, TextField } from '../../../components/ui';
import type { ErrorCode } from '../../../core/errors';
import type { LineKind } from '../../../core/invoices';
import { getSingleSessionDefaults } from '../../../db/invoices/invoiceForm';
import { invoiceLineSchema, type LineValues } from '../../../db/invoices/invoiceInput';
import { useLocalization } from '../../../hooks/useLocalization';
import { useNotebook } from '../../../hooks/useNotebook';

export type LineInput = z.input<typeof invoiceLineSchema>;

interface LineSheetProps {
  line: Partial<LineInput> & { kind: LineKind };
  studentId: string;
  onSubmit: (line: LineValues) => void;
  /** Undefined for a line that is being added. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Edits one line of the invoice form. Nothing is stored until the invoice is saved. */
export function LineSheet({ line, studentId, onSubmit, onRemove, onClose }: LineSheetProps): ReactNode {
  const { t } = useLocalization();
  const { context } = useNotebook();
  const resolver = zodResolver(invoiceLineSchema, { error: (): ErrorCode => 'invalidValue' }, { raw: true });
  const { control, formState, handleSubmit, setValue } = useForm<LineInput>({
    defaultValues: { description: '', quantity: 1, ...line },
    mode: 'onTouched',
    resolver,
  });
  const { kind } = line;
  const isSaved = Boolean(line.id);
  // A lesson's charge and a monthly fee each stand for exactly one record.
  const hasQuantity = kind !== 'session' && kind !== 'monthly_fee';

  function fillLine({ description, unitPrice }: Pick<LineInput, 'description' | 'unitPrice'>): void {
    setValue('description', description, { shouldValidate: true });
    setValue('unitPrice', unitPrice, { shouldValidate: true });
  }

  return (
    <FormSheet
      title={t(`invoices.lineKinds.${kind}`)}
      form={{
        isDirty: formState.isDirty,
        submit: handleSubmit((values) => onSubmit(invoiceLineSchema.parse(values))),
      }}
      submitLabel={onRemove ? t('common.done') : t('common.add')}
      onClose={onClose}
    >
      {kind === 'package' && !isSaved && (
        <TemplateField
          control={control}
          name="templateId"
          label={t('invoices.editor.template')}
          onSelect={({ name, price, sessionCount }) => {
            setValue('sessionCount', sessionCount, { shouldValidate: true });
            fillLine({ description: name, unitPrice: price });
          }}
        />
      )}
      {kind === 'prepaid_session' && !isSaved && (
        <ClassField
          control={control}
          name="classId"
          label={t('common.fields.class')}
          onSelect={(classId) => fillLine(getSingleSessionDefaults(context, classId, studentId))}
        />
      )}
      <TextField
        control={control}
        name="description"
        label={t('invoices.editor.description')}
        autoFocus={kind === 'custom' && !onRemove}
      />
      <FieldRow>
        <AmountField control={control} name="unitPrice" label={t('common.fields.price')} />
        {hasQuantity && (
          <IntegerField control={control} name="quantity" label={t('invoices.editor.quantity')} />
        )}
      </FieldRow>
      {kind === 'package' && (
        <IntegerField control={control} name="sessionCount" label={t('invoices.editor.sessionCount')} />
      )}
      {onRemove && (
        <Button
          variant="text"
          tone="danger"
          icon="trash-outline"
          label={t('invoices.editor.removeLine')}
          onPress={onRemove}
        />
      )}
    </FormSheet>
  );
}
