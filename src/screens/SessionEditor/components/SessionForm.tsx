import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ClassField, StudentField, TeacherField } from '../../../components/RecordFields';
import {
  AmountField,
  Banner,
  Card,
  DateField,
  FieldRow,
  FormScreen,
  IntegerField,
  Section,
  TextField,
  TimeField,
} from '../../../components/ui';
import { getDatePart, getTimePart, type LocalDate, type LocalDateTime } from '../../../core/dates';
import { DEFAULT_DURATION_MINUTES } from '../../../core/recurrence';
import type { SessionEditorData } from '../../../db/calendar/getSessionEditorData';
import { saveSession, type SessionInput, sessionSchema } from '../../../db/sessions/saveSession';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatSessionName } from '../../../i18n/phrases';
import { SessionClashWarning } from './SessionClashWarning';

interface SessionFormProps extends SessionEditorData {
  startsAt: LocalDateTime;
  onSaved: (date: LocalDate) => void;
}

function getDefaultValues({ session, startsAt }: SessionFormProps): Partial<SessionInput> {
  return {
    id: session?.id ?? null,
    classId: session?.classId ?? null,
    title: session?.title ?? '',
    studentIds: session?.studentIds ?? [],
    date: getDatePart(startsAt),
    startTime: getTimePart(startsAt),
    durationMinutes: session?.durationMinutes ?? DEFAULT_DURATION_MINUTES,
    price: session?.price,
    teacherId: session?.teacherId ?? null,
  };
}

export function SessionForm(props: SessionFormProps): ReactNode {
  const { session, classes, onSaved } = props;
  const localization = useLocalization();
  const { t } = localization;
  const form = useCommandForm({
    schema: sessionSchema,
    defaultValues: getDefaultValues(props),
    save: saveSession,
    onSaved: (_id, { date }) => onSaved(date),
  });
  const { control } = form;
  const hasOwnRoster = useWatch({ control, name: 'classId' }) === null && !session?.isMakeup;

  function copyClassTerms(classId: string): void {
    const selectedClass = classes.find(({ id }) => id === classId);
    if (!selectedClass) return;
    form.setValue('durationMinutes', selectedClass.durationMinutes, { shouldValidate: true });
    form.setValue('price', selectedClass.pricePerSession, { shouldValidate: true });
    form.setValue('teacherId', selectedClass.teacherId);
  }

  return (
    <FormScreen
      form={form}
      title={session ? t('calendar.session.editTitle') : t('calendar.session.createTitle')}
      subtitle={session ? formatSessionName(localization, session) : undefined}
    >
      {session?.isMarked ? (
        <Banner icon="lock-closed-outline" message={t('calendar.session.marked')} />
      ) : (
        session?.occurrenceDate && <Banner message={t('calendar.session.singleChange')} />
      )}
      {(session === null || hasOwnRoster) && (
        <Card>
          {session === null && classes.length > 0 && (
            <ClassField
              control={control}
              name="classId"
              label={t('common.fields.class')}
              placeholder={t('calendar.session.noClass')}
              hint={t('calendar.session.classHint')}
              isOptional
              onSelect={copyClassTerms}
            />
          )}
          {hasOwnRoster && (
            <TextField
              control={control}
              name="title"
              label={t('calendar.session.title')}
              placeholder={t('calendar.session.titlePlaceholder')}
              isLast
            />
          )}
          {hasOwnRoster && (
            <StudentField
              control={control}
              name="studentIds"
              label={t('common.fields.students')}
              isMultiple
            />
          )}
        </Card>
      )}
      <Section title={t('calendar.session.whenSection')}>
        <Card>
          {!session?.isMarked && <DateField control={control} name="date" label={t('common.fields.date')} />}
          <FieldRow>
            <TimeField control={control} name="startTime" label={t('common.fields.startTime')} />
            <IntegerField control={control} name="durationMinutes" label={t('common.fields.duration')} />
          </FieldRow>
        </Card>
        <SessionClashWarning control={control} isMakeup={session?.isMakeup ?? false} />
      </Section>
      <Card>
        <TeacherField control={control} name="teacherId" label={t('common.fields.teacher')} isOptional />
        {/* A make-up is billed at the price of the lesson that was missed. */}
        {!session?.isMarked && !session?.isMakeup && (
          <AmountField
            control={control}
            name="price"
            label={t('calendar.session.price')}
            hint={t('classes.editor.priceHint')}
          />
        )}
      </Card>
    </FormScreen>
  );
}
