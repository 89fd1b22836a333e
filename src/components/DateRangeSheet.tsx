import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { DateRange } from '../core/dates';
import { dateRangeSchema, getPresetRange, isSameRange, RANGE_PRESETS } from '../core/periods';
import { useLocalization } from '../hooks/useLocalization';
import { useToday } from '../hooks/useNow';
import { Button, DateField, FieldRow, PillGroup, Sheet } from './ui';

interface DateRangeSheetProps {
  title: string;
  initialRange: DateRange;
  submitLabel: string;
  /** Receives a valid range. The sheet stays open until its parent unmounts it. */
  onSubmit: (range: DateRange) => unknown;
  onClose: () => void;
}

export function DateRangeSheet({
  title,
  initialRange,
  submitLabel,
  onSubmit,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: initialRange,
    resolver: zodResolver(dateRangeSchema),
  });
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const submit = handleSubmit((range) => onSubmit(range));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button variant="filled" label={submitLabel} onPress={submit} />}
    >
      <PillGroup
        label={title}
        options={RANGE_PRESETS.map((value) => ({ value, label: t(`statistics.range.presets.${value}`) }))}
        value={RANGE_PRESETS.find((preset) =>
          isSameRange(getPresetRange(preset, today), { startDate, endDate }),
        )}
        onChange={(preset) => reset(getPresetRange(preset, today))}
      />
      <FieldRow>
        <DateField control={control} name="startDate" label={t('statistics.range.startDate')} />
        <DateField control={control} name="endDate" label={t('statistics.range.endDate')} />
      </FieldRow>
    </Sheet>
  );
}
