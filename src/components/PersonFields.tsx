import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { useLocalization } from '../hooks/useLocalization';
import { TextField } from './ui';

interface PersonFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
}

export function PersonNameField<Values extends { name: string }>({
  control,
  autoFocus,
}: PersonFieldsProps<Values> & { autoFocus: boolean }): ReactNode {
  const { t } = useLocalization();
  return (
    <TextField
      control={control}
      name={'name' as FieldPath<Values>}
      label={t('common.fields.name')}
      keyboard="name"
      autoFocus={autoFocus}
    />
  );
}

export function ContactFields<Values extends { phone?: string; email?: string }>({
  control,
}: PersonFieldsProps<Values>): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <TextField
        control={control}
        name={'phone' as FieldPath<Values>}
        label={t('common.fields.phone')}
        keyboard="phone"
      />
      <TextField
        control={control}
        name={'email' as FieldPath<Values>}
        label={t('common.fields.email')}
        keyboard="email"
      />
    </>
  );
}
