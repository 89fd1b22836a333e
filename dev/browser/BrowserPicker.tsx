import type { ReactNode } from 'react';

import {
  getDatePart,
  getTimePart,
  joinDateTime,
  parseLocalDateTime,
  toLocalDateTime,
} from '../../src/core/dates';
import type { InlinePickerProps } from '../../src/device/dateTimePicker';

export function BrowserPicker({ mode, value, colorScheme, onChange }: InlinePickerProps): ReactNode {
  const dateTime = toLocalDateTime(value);
  const [date, time] = [getDatePart(dateTime), getTimePart(dateTime)];
  function handleChange(text: string): void {
    if (text !== '')
      onChange(parseLocalDateTime(mode === 'date' ? joinDateTime(text, time) : joinDateTime(date, text)));
  }
  return (
    <input
      type={mode}
      aria-label="System picker"
      defaultValue={mode === 'date' ? date : time}
      onChange={({ target }) => handleChange(target.value)}
      style={{ colorScheme, padding: 16, border: 0, borderRadius: 12, font: '22px system-ui' }}
    />
  );
}
