import type { ReactNode } from 'react';

import { StudentField } from '../../../components/RecordFields';
import { DateField, FormSheet } from '../../../components/ui';
import { getLaterDate } from '../../../core/dates';
import { enrollmentChangeSchema, joinClass, leaveClass } from '../../../db/classes/enrollments';
import type { ClassMember } from '../../../db/classes/getClassDetail';
import type { Class } from '../../../db/schema';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { useToast } from '../../../hooks/useToast';

interface EnrollmentSheetProps {
  classRecord: Class;
  /** The student who leaves. If omitted, the sheet enrols a student. */
  member?: ClassMember;
  onClose: () => void;
}

export function EnrollmentSheet({ classRecord, member, onClose }: EnrollmentSheetProps): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const showToast = useToast();
  const form = useCommandForm({
    schema: enrollmentChangeSchema,
    defaultValues: {
      classId: classRecord.id,
      studentId: member?.studentId ?? '',
      date: member ? today : getLaterDate(today, classRecord.startDate),
    },
    save: member ? leaveClass : joinClass,
    onSaved() {
      showToast({ message: t('common.saved') });
      onClose();
    },
  });
  const { control } = form;

  return member ? (
    <FormSheet form={form} title={member.name} submitLabel={t('classes.roster.leave')} onClose={onClose}>
      <DateField
        control={control}
        name="date"
        label={t('classes.roster.leaveDate')}
        hint={t('classes.roster.leaveHint')}
      />
    </FormSheet>
  ) : (
    <FormSheet form={form} title={t('classes.roster.add')} onClose={onClose}>
      <StudentField control={control} name="studentId" label={t('common.fields.student')} />
      <DateField
        control={control}
        name="date"
        label={t('classes.roster.joinDate')}
        hint={t('classes.roster.joinHint')}
      />
    </FormSheet>
  );
}
