import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { ClassClashBanner } from '../../../components/ClashBanner';
import { Card, DateField, FieldRow, IntegerField, Section, TimeField } from '../../../components/ui';
import type { ClassInput } from '../../../db/classes/saveClass';
import { useLocalization } from '../../../hooks/useLocalization';
import { WeekdaysField } from './WeekdaysField';

export function ScheduleSection({ control }: { control: Control<ClassInput> }): ReactNode {
  const { t } = useLocalization();
  const [
    classId = null,
    teacherId = null,
    endDate = null,
    startDate,
    startTime,
    durationMinutes,
    weekdays,
    studentIds,
  ] = useWatch({
    control,
    name: [
      'id',
      'teacherId',
      'endDate',
      'startDate',
      'startTime',
      'durationMinutes',
      'weekdays',
      'studentIds',
    ],
  });
  const booking = {
    classId,
    teacherId,
    endDate,
    startDate,
    startTime,
    durationMinutes,
    weekdays,
    studentIds,
  };

  return (
    <Section title={t('classes.editor.scheduleSection')}>
      <Card>
        <WeekdaysField control={control} />
        <FieldRow>
          <TimeField control={control} name="startTime" label={t('common.fields.startTime')} />
          <IntegerField control={control} name="durationMinutes" label={t('common.fields.duration')} />
        </FieldRow>
        <FieldRow>
          <DateField control={control} name="startDate" label={t('classes.editor.startDate')} />
          <DateField
            control={control}
            name="endDate"
            label={t('classes.editor.endDate')}
            placeholder={t('classes.editor.noEndDate')}
            isOptional
          />
        </FieldRow>
      </Card>
      <ClassClashBanner {...booking} />
    </Section>
  );
}
