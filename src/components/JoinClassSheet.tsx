import type { ReactNode } from 'react';

import { getLaterDate } from '../core/dates';
import { enrollmentChangeSchema, joinClass } from '../db/classes/enrollments';
import type { Class } from '../db/schema';
import { useCommandForm } from '../hooks/useCommandForm';
import { useLocalization } from '../hooks/useLocalization';
import { useToday } from '../hooks/useNow';
import { useToast } from '../hooks/useToast';
import { ClassField, StudentField } from './RecordFields';
import { DateField, FormSheet } from './ui';

type JoinClassSheetProps = { onClose: () => void } & (
  { classRecord: Class; studentId?: undefined } | { classRecord?: undefined; studentId: string }
);

/** Given the class it asks for the student, and given the student it asks for the class. */
export function JoinClassSheet({ classRecord, studentId = '', onClose }: JoinClassSheetProps): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const showToast = useToast();
  const form = useCommandForm({
    schema: enrollmentChangeSchema,
    defaultValues: {
      classId: classRecord?.id ?? '',
      studentId,
      date: getLaterDate(today, classRecord?.startDate ?? today),
    },
    save: joinClass,
    onSaved() {
      showToast({ message: t('common.saved') });
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={classRecord ? t('classes.roster.add') : t('students.detail.joinClass')}
      onClose={onClose}
    >
      {classRecord ? (
        <StudentField control={control} name="studentId" label={t('common.fields.student')} />
      ) : (
        <ClassField control={control} name="classId" label={t('common.fields.class')} />
      )}
      <DateField
        control={control}
        name="date"
        label={t('classes.roster.joinDate')}
        hint={t('classes.roster.joinHint')}
      />
    </FormSheet>
  );
}
