import type { ReactNode } from 'react';

import { DateField, FormSheet } from '../../../components/ui';
import { enrollmentChangeSchema, leaveClass } from '../../../db/classes/enrollments';
import type { ClassMember } from '../../../db/classes/getClassDetail';
import type { Class } from '../../../db/schema';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { useToast } from '../../../hooks/useToast';

interface LeaveClassSheetProps {
  classRecord: Class;
  member: ClassMember;
  onClose: () => void;
}

export function LeaveClassSheet({ classRecord, member, onClose }: LeaveClassSheetProps): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const showToast = useToast();
  const form = useCommandForm({
    schema: enrollmentChangeSchema,
    defaultValues: { classId: classRecord.id, studentId: member.studentId, date: today },
    save: leaveClass,
    onSaved() {
      showToast({ message: t('common.saved') });
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet form={form} title={member.name} submitLabel={t('classes.roster.leave')} onClose={onClose}>
      <DateField
        control={control}
        name="date"
        label={t('classes.roster.leaveDate')}
        hint={t('classes.roster.leaveHint')}
      />
    </FormSheet>
  );
}
