import type { ReactNode } from 'react';

import { ContactFields, PersonNameField } from '../../../components/PersonFields';
import { Card, FormScreen, Section, TextField } from '../../../components/ui';
import type { Student } from '../../../db/schema';
import { saveStudent, studentSchema } from '../../../db/students/saveStudent';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';

interface StudentFormProps {
  student: Student | null;
  onSaved: (studentId: string) => void;
}

export function StudentForm({ student, onSaved }: StudentFormProps): ReactNode {
  const { t } = useLocalization();
  const form = useCommandForm({
    schema: studentSchema,
    defaultValues: student ?? { name: '', guardianName: '', phone: '', email: '', notes: '' },
    save: saveStudent,
    onSaved,
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={student ? t('students.editor.editTitle') : t('students.editor.createTitle')}
    >
      <Card>
        <PersonNameField control={control} autoFocus={student === null} />
      </Card>
      <Section title={t('students.editor.contactSection')}>
        <Card>
          <TextField
            control={control}
            name="guardianName"
            label={t('students.editor.guardianName')}
            hint={t('students.editor.guardianHint')}
            keyboard="name"
          />
          <ContactFields control={control} />
        </Card>
      </Section>
      <Card>
        <TextField control={control} name="notes" label={t('common.fields.notes')} multiline />
      </Card>
    </FormScreen>
  );
}
