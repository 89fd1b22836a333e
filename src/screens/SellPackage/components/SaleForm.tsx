import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { StudentField } from '../../../components/RecordFields';
import { TemplateField } from '../../../components/TemplateField';
import { AmountField, Card, FieldRow, FormScreen, IntegerField } from '../../../components/ui';
import type { SaleDefaults } from '../../../db/packages/getSaleDefaults';
import type { PackageTemplate } from '../../../db/packages/packageTemplates';
import { packageSaleSchema, sellPackage } from '../../../db/packages/sellPackage';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { SalePreview } from './SalePreview';

interface SaleFormProps {
  defaults: SaleDefaults;
  onSaved: (invoiceId: string) => void;
}

export function SaleForm({ defaults: { studentId, template }, onSaved }: SaleFormProps): ReactNode {
  const { t } = useLocalization();
  const form = useCommandForm({
    schema: packageSaleSchema,
    defaultValues: {
      studentId,
      templateId: template?.id,
      sessionCount: template?.sessionCount,
      price: template?.price,
      coversChargedLessons: true,
    },
    save: sellPackage,
    onSaved,
  });
  const { control } = form;
  const values = useWatch({ control });
  const validSale = packageSaleSchema.safeParse(values).data;

  function applyTemplate({ sessionCount, price }: PackageTemplate): void {
    form.setValue('sessionCount', sessionCount);
    form.setValue('price', price);
    // A first template also changes the defaults, and the reset that follows drops a pending validation.
    form.clearErrors(['templateId', 'sessionCount', 'price']);
  }

  return (
    <FormScreen form={form} title={t('packages.sell')}>
      <Card>
        <StudentField control={control} name="studentId" label={t('common.fields.student')} />
        <TemplateField
          control={control}
          name="templateId"
          label={t('packages.fields.template')}
          onSelect={applyTemplate}
        />
        {values.templateId !== undefined && (
          <FieldRow>
            <IntegerField control={control} name="sessionCount" label={t('packages.fields.sessionCount')} />
            <AmountField control={control} name="price" label={t('common.fields.price')} />
          </FieldRow>
        )}
      </Card>
      {validSale && <SalePreview sale={validSale} control={control} />}
    </FormScreen>
  );
}
