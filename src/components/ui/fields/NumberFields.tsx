import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { parseAmount, toMoney } from '../../../core/money';
import { useLocalization } from '../../../hooks/useLocalization';
import { Input, type InputProps } from '../Input';
import { FieldBox, FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

type NumberFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<InputProps, 'placeholder' | 'autoFocus'>;

interface NumberCodec {
  inputMode: 'decimal' | 'numeric';
  parse: (text: string) => number | null;
  formatForEditing: (value: number) => string;
  formatForDisplay: (value: number) => string;
}

/** Its value is null while it is empty, and NaN while its text is not a number. */
function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  codec,
  ...inputProps
}: NumberFieldProps<Values> & { codec: NumberCodec }): ReactNode {
  const { value, error, setValue, markTouched, registerInput } = useField<number, Values>({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  // Focusing replaces the displayed text, which would undo selectTextOnFocus and make typing append.
  const [isAllSelected, setIsAllSelected] = useState(false);
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null);

  function getText(): string {
    if (typed && Object.is(typed.value, value) && (isFocused || Number.isNaN(value))) return typed.text;
    if (value === null || Number.isNaN(value)) return '';
    return isFocused ? codec.formatForEditing(value) : codec.formatForDisplay(value);
  }

  function handleChangeText(text: string): void {
    const parsedValue = text.trim() === '' ? null : (codec.parse(text) ?? NaN);
    setIsAllSelected(false);
    setTyped({ text, value: parsedValue });
    setValue(parsedValue);
  }

  function handleFocus(): void {
    setIsFocused(true);
    setIsAllSelected(true);
  }

  function handleBlur(): void {
    setIsAllSelected(false);
    setIsFocused(false);
    markTouched();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} hasError={error !== undefined}>
        <Input
          {...inputProps}
          ref={registerInput}
          aria-label={label}
          inputMode={codec.inputMode}
          returnKeyType="done"
          selectTextOnFocus
          value={getText()}
          onChangeText={handleChangeText}
          selection={isAllSelected ? { start: 0, end: getText().length } : undefined}
          onSelectionChange={() => setIsAllSelected(false)}
          onFocus={handleFocus}
          onBlur={handleBlur}
        />
      </FieldBox>
    </FieldFrame>
  );
}

/** Its value is in milliunits. */
export function AmountField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactNode {
  const { formatter } = useLocalization();
  const codec: NumberCodec = {
    inputMode: 'decimal',
    parse: (text) => parseAmount(text, formatter.currency),
    formatForEditing: (value) => formatter.formatAmountInput(toMoney(value)),
    formatForDisplay: (value) => formatter.formatAmount(toMoney(value)),
  };
  return <NumberField placeholder={formatter.formatAmount(toMoney(0))} {...props} codec={codec} />;
}

const INTEGER_CODEC: NumberCodec = {
  inputMode: 'numeric',
  parse(text) {
    const digits = text.normalize('NFKC').trim();
    return /^\d+$/.test(digits) ? Number(digits) : null;
  },
  formatForEditing: String,
  formatForDisplay: String,
};

export function IntegerField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactNode {
  return <NumberField {...props} codec={INTEGER_CODEC} />;
}
