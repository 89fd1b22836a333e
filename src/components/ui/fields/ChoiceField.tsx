import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { PillGroup, type PillOption } from '../Pills';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

/** Shows a few mutually exclusive options at once. */
export function ChoiceField<Value, Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values> & { options: PillOption<Value>[] }): ReactNode {
  const { value, error, setValue } = useField<Value, Values>({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PillGroup label={label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
