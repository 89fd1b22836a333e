import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DeleteRecordButton } from '../../../components/DeleteRecordButton';
import { ClassField, StudentField } from '../../../components/RecordFields';
import {
  Card,
  DateField,
  FieldRow,
  FormScreen,
  RowGroup,
  Section,
  SwitchField,
  TextField,
  TimeField,
} from '../../../components/ui';
import { deletePlan, type PlanInput, planSchema, savePlan } from '../../../db/plans/savePlan';
import { useCloseWithoutSaving } from '../../../hooks/useCloseWithoutSaving';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';
import { ReminderField } from './ReminderField';

export function PlanForm({ initialValues }: { initialValues: PlanInput }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const showToast = useToast();
  const form = useCommandForm({
    schema: planSchema,
    defaultValues: initialValues,
    save: savePlan,
    onSaved() {
      showToast({ message: t('common.saved') });
      navigation.goBack();
    },
  });
  const { guardedForm, closeWithoutSaving } = useCloseWithoutSaving(form);
  const planId = initialValues.id;
  const { control } = form;
  const optionalProps = { control, isOptional: true, placeholder: t('planner.editor.none') };

  const deleteButton = planId ? (
    <DeleteRecordButton
      label={t('planner.editor.delete')}
      confirmation={{ title: t('planner.editor.deleteTitle'), message: t('planner.editor.deleteMessage') }}
      deleteRecord={(context) => deletePlan(context, planId)}
      deletedMessage={t('planner.editor.deleted')}
      onDeleted={closeWithoutSaving}
    />
  ) : undefined;

  return (
    <FormScreen
      form={guardedForm}
      title={planId ? t('planner.editor.editTitle') : t('planner.add')}
      actions={deleteButton}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('planner.editor.title')}
          placeholder={t('planner.editor.titlePlaceholder')}
          autoFocus={!planId}
        />
        <TextField control={control} name="body" label={t('common.fields.notes')} multiline />
      </Card>
      <Section title={t('planner.editor.whenSection')}>
        <Card>
          <FieldRow>
            <DateField {...optionalProps} name="dueDate" label={t('common.fields.date')} />
            <TimeField {...optionalProps} name="dueTime" label={t('planner.editor.time')} />
          </FieldRow>
          <ReminderField control={control} />
        </Card>
      </Section>
      <Section title={t('planner.editor.linkSection')}>
        <Card>
          <FieldRow>
            <ClassField {...optionalProps} name="classId" label={t('common.fields.class')} />
            <StudentField {...optionalProps} name="studentId" label={t('common.fields.student')} />
          </FieldRow>
        </Card>
      </Section>
      {planId ? (
        <RowGroup>
          <SwitchField control={control} name="isDone" label={t('planner.completed')} />
        </RowGroup>
      ) : null}
    </FormScreen>
  );
}
