import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SwitchRow } from '../SwitchRow';
import { type FieldProps, useField } from './useField';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { value, error, setValue } = useField<boolean, Values>({ control, name });
  return <SwitchRow title={label} subtitle={error ?? hint} value={value ?? false} onChange={setValue} />;
}
