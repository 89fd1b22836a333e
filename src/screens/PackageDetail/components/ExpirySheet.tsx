import type { ReactNode } from 'react';

import { CoverageField } from '../../../components/CoverageField';
import { DateField, FormSheet } from '../../../components/ui';
import type { PackageDetail } from '../../../db/packages/getPackageDetail';
import { packageExpirySchema, savePackageExpiry } from '../../../db/packages/savePackageExpiry';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';

export function ExpirySheet({
  studentPackage,
  onClose,
}: {
  studentPackage: PackageDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const { id, expiryDate, hasDraftCharges } = studentPackage;
  const form = useCommandForm({
    schema: packageExpirySchema,
    defaultValues: { packageId: id, expiryDate, coversChargedLessons: true },
    save: savePackageExpiry,
    onSaved() {
      onClose();
      showToast({ message: t('common.saved') });
    },
  });
  const { control } = form;

  return (
    <FormSheet form={form} title={t('packages.detail.changeExpiry')} onClose={onClose}>
      <DateField
        control={control}
        name="expiryDate"
        label={t('packages.fields.expiryDate')}
        placeholder={t('packages.noExpiry')}
        isOptional
      />
      {hasDraftCharges && expiryDate !== null && (
        <CoverageField control={control} name="coversChargedLessons" />
      )}
    </FormSheet>
  );
}
