import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { ClashBanner } from '../../../components/ClashBanner';
import { TeacherField } from '../../../components/RecordFields';
import { Card, DateField, FieldRow, IntegerField, Section, Text, TimeField } from '../../../components/ui';
import { joinDateTime } from '../../../core/dates';
import type { MakeupInput } from '../../../db/absences/scheduleMakeup';
import { useLocalization } from '../../../hooks/useLocalization';

export function NewMakeupSection({
  control,
  studentId,
}: {
  control: Control<MakeupInput>;
  studentId: string;
}): ReactNode {
  const { t } = useLocalization();
  const [date, startTime, durationMinutes, teacherId] = useWatch({
    control,
    name: ['date', 'startTime', 'durationMinutes', 'teacherId'],
  });
  return (
    <Section title={t('absences.editor.newSection')}>
      <Card>
        <FieldRow>
          <DateField control={control} name="date" label={t('common.fields.date')} />
          <TimeField control={control} name="startTime" label={t('common.fields.startTime')} />
        </FieldRow>
        <FieldRow>
          <IntegerField control={control} name="durationMinutes" label={t('common.fields.duration')} />
          <TeacherField control={control} name="teacherId" label={t('common.fields.teacher')} isOptional />
        </FieldRow>
        <Text variant="caption" tone="textSecondary">
          {t('absences.editor.billingHint')}
        </Text>
      </Card>
      <ClashBanner
        startsAt={joinDateTime(date, startTime)}
        durationMinutes={durationMinutes}
        teacherId={teacherId ?? null}
        studentIds={[studentId]}
      />
    </Section>
  );
}
