import type { ReactNode } from 'react';

import { FormSheet, IntegerField } from '../../../components/ui';
import {
  invoiceNumberSchema,
  paymentTermSchema,
  saveNextInvoiceNumber,
  savePaymentTerm,
} from '../../../db/profile/settings';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';
import { useToast } from '../../../hooks/useToast';

const INTEGER_SETTINGS = {
  paymentTerm: { column: 'paymentTermDays', schema: paymentTermSchema, save: savePaymentTerm },
  invoiceNumber: { column: 'nextInvoiceNumber', schema: invoiceNumberSchema, save: saveNextInvoiceNumber },
} as const;

export type IntegerSettingName = keyof typeof INTEGER_SETTINGS;

export function IntegerSettingSheet({
  name,
  onClose,
}: {
  name: IntegerSettingName;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const profile = useProfile();
  const { column, schema, save } = INTEGER_SETTINGS[name];
  const form = useCommandForm({
    schema,
    defaultValues: { value: profile[column] },
    save,
    onSaved() {
      showToast({ message: t('common.saved') });
      onClose();
    },
  });

  return (
    <FormSheet title={t(`settings.${name}.title`)} form={form} onClose={onClose}>
      <IntegerField
        control={form.control}
        name="value"
        label={t(`settings.${name}.label`)}
        hint={t(`settings.${name}.hint`)}
      />
    </FormSheet>
  );
}
