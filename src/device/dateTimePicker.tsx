import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Weekday } from '../core/dates';

export interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
  localeTag: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}

export interface InlinePickerProps extends PickerOptions {
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
}

/** Android's picker is a system dialog. The iOS picker is a view, which the app shows in a sheet. */
export type DateTimePicker =
  | { kind: 'dialog'; open(options: PickerOptions): Promise<Date | null> }
  | { kind: 'inline'; Picker: ComponentType<InlinePickerProps> };

function IosPicker({
  mode,
  value,
  localeTag,
  colorScheme,
  accentColor,
  onChange,
}: InlinePickerProps): ReactNode {
  return (
    <NativePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={localeTag}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function openAndroidDialog({
  mode,
  value,
  firstWeekday,
  uses24HourClock,
}: PickerOptions): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      firstDayOfWeek: firstWeekday,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', open: openAndroidDialog }
    : { kind: 'inline', Picker: IosPicker };
