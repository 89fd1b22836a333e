import type { ReactNode } from 'react';

import { FormSheet, TextField } from '../../../components/ui';
import type { Family } from '../../../db/families/getFamily';
import { familyNameSchema, renameFamily } from '../../../db/families/linkSiblings';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';

export function RenameFamilySheet({
  family: { id, name },
  onClose,
}: {
  family: Family;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const form = useCommandForm({
    schema: familyNameSchema,
    defaultValues: { id, name },
    save: renameFamily,
    onSaved() {
      onClose();
      showToast({ message: t('common.saved') });
    },
  });
  return (
    <FormSheet form={form} title={t('families.rename')} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('common.fields.name')}
        hint={t('families.renameHint')}
        keyboard="name"
        isLast
      />
    </FormSheet>
  );
}
