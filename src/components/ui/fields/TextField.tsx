import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { type InputProps, UncontrolledInput } from '../Input';
import { FieldBox, FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

const KEYBOARDS = {
  sentence: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, InputProps>;

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Pick<InputProps, 'placeholder' | 'multiline' | 'autoFocus'> {
  keyboard?: keyof typeof KEYBOARDS;
  /** The return key closes the keyboard instead of moving to the next field. */
  isLast?: boolean;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  keyboard = 'sentence',
  isLast,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { value, error, setValue, markTouched, registerInput } = useField<string, Values>({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const returnKeyProps: InputProps = isLast
    ? { returnKeyType: 'done' }
    : {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      };

  function handleBlur(): void {
    setIsFocused(false);
    markTouched();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} hasError={error !== undefined}>
        <UncontrolledInput
          {...KEYBOARDS[keyboard]}
          {...(inputProps.multiline ? {} : returnKeyProps)}
          {...inputProps}
          ref={registerInput}
          aria-label={label}
          value={value ?? ''}
          onChangeText={setValue}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
        />
      </FieldBox>
    </FieldFrame>
  );
}
