import { type ComponentType, type ReactNode, useState } from 'react';

import type { InlinePickerProps, PickerOptions } from '../../device/dateTimePicker';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Stack } from './Stack';

interface DateTimeSheetProps {
  title: string;
  Picker: ComponentType<InlinePickerProps>;
  options: PickerOptions;
  onClose: (value: Date | null) => void;
}

export function DateTimeSheet({ title, Picker, options, onClose }: DateTimeSheetProps): ReactNode {
  const { t } = useLocalization();
  const { colorScheme, colors } = useTheme();
  const [value, setValue] = useState(options.value);
  return (
    <Sheet
      title={title}
      onClose={() => onClose(null)}
      footer={<Button variant="filled" label={t('common.done')} onPress={() => onClose(value)} />}
    >
      <Stack align="center">
        <Picker
          {...options}
          value={value}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          onChange={setValue}
        />
      </Stack>
    </Sheet>
  );
}
