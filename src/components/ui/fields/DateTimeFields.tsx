import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { LocalDate, LocalTime } from '../../../core/dates';
import type { Language } from '../../../core/locale';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { PickerField } from './PickerField';
import { type FieldProps, useField } from './useField';

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Shows a button that sets the value to null. */
  isOptional?: boolean;
  placeholder?: string;
}

/** Their written dates do not fit a half-width field. */
const NUMERIC_DATE_LANGUAGES: Language[] = ['vi', 'ja', 'ko'];
const DEFAULT_TIME = '09:00';

export function DateField<Values extends FieldValues>({
  control,
  name,
  isOptional,
  ...props
}: DateTimeFieldProps<Values>): ReactNode {
  const { value, error, setValue } = useField<LocalDate, Values>({ control, name });
  const { formatter } = useLocalization();
  const { pickDate } = useDialogs();
  const today = useToday();
  const dateStyle = NUMERIC_DATE_LANGUAGES.includes(formatter.language) ? 'numeric' : 'medium';
  return (
    <PickerField
      {...props}
      icon="calendar-outline"
      error={error}
      text={value === null ? '' : formatter.formatDate(value, dateStyle)}
      onPress={async () => setValue((await pickDate(props.label, value ?? today)) ?? value)}
      onClear={isOptional ? () => setValue(null) : undefined}
    />
  );
}

export function TimeField<Values extends FieldValues>({
  control,
  name,
  isOptional,
  ...props
}: DateTimeFieldProps<Values>): ReactNode {
  const { value, error, setValue } = useField<LocalTime, Values>({ control, name });
  const { formatter } = useLocalization();
  const { pickTime } = useDialogs();
  return (
    <PickerField
      {...props}
      icon="time-outline"
      error={error}
      text={value === null ? '' : formatter.formatTime(value)}
      onPress={async () => setValue((await pickTime(props.label, value ?? DEFAULT_TIME)) ?? value)}
      onClear={isOptional ? () => setValue(null) : undefined}
    />
  );
}
