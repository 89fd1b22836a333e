import {
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

import type { ErrorCode } from '../../../core/errors';
import { useLocalization } from '../../../hooks/useLocalization';
import { translateError } from '../../../i18n';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface Field<Value> {
  value: Value | null;
  error: string | undefined;
  setValue: (value: Value | null) => void;
  markTouched: () => void;
  registerInput: RefCallBack;
}

/** Binds a field to its form and translates its error. */
export function useField<Value, Values extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Values>, 'control' | 'name'>): Field<Value> {
  const localization = useLocalization();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  // Schemas report an ErrorCode; useCommandForm reports a command's error already translated.
  const isCode = message !== undefined && fieldState.error?.type !== 'translated';
  return {
    value: (field.value as Value | undefined) ?? null,
    error: isCode ? translateError(localization, { code: message as ErrorCode }) : message,
    setValue: field.onChange,
    markTouched: field.onBlur,
    registerInput: field.ref,
  };
}
