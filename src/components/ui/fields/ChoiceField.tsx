import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Pill, type PillOption } from '../Pills';
import { Inline } from '../Stack';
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
      <Inline wrap role="radiogroup" aria-label={label} style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => setValue(option.value)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
