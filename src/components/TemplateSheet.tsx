import type { ReactNode } from 'react';

import {
  type PackageTemplate,
  packageTemplateSchema,
  savePackageTemplate,
} from '../db/packages/packageTemplates';
import { useCommandForm } from '../hooks/useCommandForm';
import { useLocalization } from '../hooks/useLocalization';
import { ClassField } from './RecordFields';
import { AmountField, FieldRow, FormSheet, IntegerField, TextField } from './ui';

interface TemplateSheetProps {
  /** Null creates a template. */
  template: PackageTemplate | null;
  onSaved: (templateId: string) => void;
  onClose: () => void;
}

export function TemplateSheet({ template, onSaved, onClose }: TemplateSheetProps): ReactNode {
  const { t } = useLocalization();
  const form = useCommandForm({
    schema: packageTemplateSchema,
    defaultValues: template ?? { name: '', validityDays: null, classIds: [] },
    save: savePackageTemplate,
    onSaved,
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={template ? t('packages.templates.edit') : t('packages.templates.add')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('common.fields.name')}
        placeholder={t('packages.fields.nameExample')}
      />
      <FieldRow>
        <IntegerField control={control} name="sessionCount" label={t('packages.fields.sessionCount')} />
        <AmountField control={control} name="price" label={t('common.fields.price')} />
      </FieldRow>
      <IntegerField
        control={control}
        name="validityDays"
        label={t('packages.fields.validityDays')}
        placeholder={t('packages.noExpiry')}
      />
      <ClassField
        control={control}
        name="classIds"
        label={t('packages.fields.classes')}
        placeholder={t('packages.allClasses')}
        hint={template ? t('packages.templates.editHint') : undefined}
        isMultiple
        isOptional
      />
    </FormSheet>
  );
}
