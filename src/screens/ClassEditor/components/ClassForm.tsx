import type { ReactNode } from 'react';

import { StudentField, TeacherField } from '../../../components/RecordFields';
import { AmountField, Banner, Card, FieldRow, FormScreen, Section, TextField } from '../../../components/ui';
import type { ClassEditorData } from '../../../db/classes/getClassEditorData';
import { useLocalization } from '../../../hooks/useLocalization';
import { useClassForm } from '../useClassForm';
import { ColorField } from './ColorField';
import { ScheduleSection } from './ScheduleSection';

export function ClassForm({
  onSaved,
  ...data
}: ClassEditorData & { onSaved: (classId: string) => void }): ReactNode {
  const { t } = useLocalization();
  const form = useClassForm(data, onSaved);
  const { control } = form;
  const isNew = data.savedClass === null;

  return (
    <FormScreen form={form} title={isNew ? t('classes.editor.createTitle') : t('classes.editor.editTitle')}>
      {!isNew && <Banner message={t('classes.editor.editHint')} />}
      <Card>
        <TextField control={control} name="name" label={t('common.fields.name')} autoFocus={isNew} />
        <FieldRow>
          <TextField control={control} name="subject" label={t('classes.editor.subject')} />
          <TextField control={control} name="location" label={t('classes.editor.location')} isLast />
        </FieldRow>
        <ColorField control={control} />
      </Card>
      <ScheduleSection control={control} />
      <Section title={t('classes.editor.peopleSection')}>
        <Card>
          <StudentField control={control} name="studentIds" label={t('common.fields.students')} isMultiple />
          <TeacherField control={control} name="teacherId" label={t('common.fields.teacher')} isOptional />
          <AmountField
            control={control}
            name="pricePerSession"
            label={t('classes.editor.price')}
            hint={`${t('classes.editor.priceHint')}\n${t('classes.editor.feeHint')}`}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
