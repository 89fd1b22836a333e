import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { ClassField } from '../../../components/RecordFields';
import { DateField, FieldRow, FormSheet, TextField } from '../../../components/ui';
import { createDayOff, dayOffSchema } from '../../../db/daysOff/createDayOff';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { useToast } from '../../../hooks/useToast';
import { CancellationPreview } from './CancellationPreview';

export function DayOffSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const showToast = useToast();
  const form = useCommandForm({
    schema: dayOffSchema,
    defaultValues: { name: '', startDate: today, endDate: today, classIds: [] },
    save: createDayOff,
    onSaved() {
      showToast({ message: t('common.saved') });
      onClose();
    },
  });
  const { control, getValues, setValue } = form;
  const [startDate, endDate, classIds] = useWatch({ control, name: ['startDate', 'endDate', 'classIds'] });

  // The last day follows the first, so that a single day takes one pick.
  useEffect(() => {
    if (getValues('endDate') < startDate) setValue('endDate', startDate, { shouldValidate: true });
  }, [startDate, getValues, setValue]);

  return (
    <FormSheet form={form} title={t('calendar.daysOff.add')} onClose={onClose}>
      <FieldRow>
        <DateField control={control} name="startDate" label={t('calendar.daysOff.startDate')} />
        <DateField control={control} name="endDate" label={t('calendar.daysOff.endDate')} />
      </FieldRow>
      <ClassField
        control={control}
        name="classIds"
        label={t('classes.title')}
        placeholder={t('calendar.daysOff.allClasses')}
        isMultiple
        isOptional
      />
      <TextField
        control={control}
        name="name"
        label={t('calendar.daysOff.name')}
        placeholder={t('calendar.daysOff.namePlaceholder')}
        isLast
      />
      <CancellationPreview range={{ startDate, endDate }} classIds={classIds ?? []} />
    </FormSheet>
  );
}
