import { type ReactNode, useState } from 'react';

import { ContactFields, PersonNameField } from '../../../components/PersonFields';
import {
  AmountField,
  Button,
  Card,
  ChoiceField,
  FormScreen,
  Section,
  TextField,
} from '../../../components/ui';
import { PAY_RATE_UNITS } from '../../../core/teacherPay';
import { type Teacher } from '../../../db/schema';
import { saveTeacher, teacherSchema } from '../../../db/teachers/saveTeacher';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';

interface TeacherFormProps {
  teacher: Teacher | null;
  onSaved: (teacherId: string) => void;
}

export function TeacherForm({ teacher, onSaved }: TeacherFormProps): ReactNode {
  const { t } = useLocalization();
  const hasPayRate = teacher !== null && teacher.payRate !== null;
  const [isPayRateVisible, setIsPayRateVisible] = useState(hasPayRate);
  const form = useCommandForm({
    schema: teacherSchema,
    defaultValues: teacher ?? {
      name: '',
      phone: '',
      email: '',
      notes: '',
      payRate: null,
      payRateUnit: 'hour',
    },
    save: saveTeacher,
    onSaved,
  });
  const { control } = form;
  const unitOptions = PAY_RATE_UNITS.map((value) => ({
    value,
    label: t(`teachers.editor.units.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      title={teacher ? t('teachers.editor.editTitle') : t('teachers.editor.createTitle')}
    >
      <Card>
        <PersonNameField control={control} autoFocus={teacher === null} />
        <ContactFields control={control} />
        <TextField control={control} name="notes" label={t('common.fields.notes')} multiline />
      </Card>
      {isPayRateVisible ? (
        <Section title={t('teachers.pay.section')}>
          <Card>
            <AmountField
              control={control}
              name="payRate"
              label={t('teachers.editor.payRate')}
              hint={t('teachers.editor.payRateHint')}
              autoFocus={!hasPayRate}
            />
            <ChoiceField
              control={control}
              name="payRateUnit"
              label={t('teachers.editor.payRateUnit')}
              options={unitOptions}
            />
          </Card>
        </Section>
      ) : (
        <Button
          variant="text"
          icon="add"
          label={t('teachers.editor.addPayRate')}
          onPress={() => setIsPayRateVisible(true)}
        />
      )}
    </FormScreen>
  );
}
