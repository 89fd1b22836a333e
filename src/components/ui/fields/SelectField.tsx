import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLocalization } from '../../../hooks/useLocalization';
import { type Option, OptionSheet } from '../OptionSheet';
import { PickerField } from './PickerField';
import { type FieldProps, useField } from './useField';

export interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
  placeholder?: string;
  /** The field's value is an array. */
  isMultiple?: boolean;
  /** Shows a button that clears the selection. */
  isOptional?: boolean;
  /** Creates a record from the search text and passes its id to `select`. */
  onCreate?: (name: string, select: (value: string) => void) => void;
  /** Runs after the user picks an option, to fill in dependent fields. */
  onSelect?: (value: string) => void;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  isMultiple,
  isOptional,
  onCreate,
  onSelect,
  ...props
}: SelectFieldProps<Values>): ReactNode {
  const { value, error, setValue } = useField<string | string[], Values>({ control, name });
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = [value ?? []].flat();
  const selectedLabels = options
    .filter((option) => selectedValues.includes(option.value))
    .map(({ label }) => label);

  function selectOption(selectedValue: string): void {
    if (!isMultiple) {
      setValue(selectedValue);
      setIsOpen(false);
    } else if (selectedValues.includes(selectedValue)) {
      setValue(selectedValues.filter((item) => item !== selectedValue));
    } else {
      setValue([...selectedValues, selectedValue]);
    }
    onSelect?.(selectedValue);
  }

  return (
    <>
      <PickerField
        {...props}
        icon="chevron-down"
        error={error}
        text={selectedLabels.join(t('common.listSeparator'))}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => setValue(isMultiple ? [] : null) : undefined}
      />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          onSelect={selectOption}
          onCreate={onCreate && ((text) => onCreate(text, selectOption))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
