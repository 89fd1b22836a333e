import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar, Button, FormScreen, Row, RowGroup } from '../../../components/ui';
import type { LocalDate } from '../../../core/dates';
import type { MakeupOptions } from '../../../db/absences/getMakeupOptions';
import {
  joinMakeup,
  makeupSchema,
  reopenAbsence,
  scheduleMakeup,
  waiveAbsence,
} from '../../../db/absences/scheduleMakeup';
import type { SessionSummary } from '../../../db/sessions/listSessions';
import { useCloseWithoutSaving } from '../../../hooks/useCloseWithoutSaving';
import { useCommand } from '../../../hooks/useCommand';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';
import { formatMissedLesson } from '../../../i18n/absencePhrases';
import { JoinableMakeups } from './JoinableMakeups';
import { NewMakeupSection } from './NewMakeupSection';

export function MakeupForm({ absence, defaults, joinableMakeups }: MakeupOptions): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const runCommand = useCommand();
  const showToast = useToast();

  function reportScheduled(date: LocalDate): void {
    showToast({
      message: t('absences.editor.scheduled', { date: formatter.formatDate(date, 'weekdayDayMonth') }),
    });
  }

  const form = useCommandForm({
    schema: makeupSchema,
    defaultValues: defaults,
    save: scheduleMakeup,
    onSaved(_sessionId, { date }) {
      reportScheduled(date);
      navigation.goBack();
    },
  });
  const { guardedForm, closeWithoutSaving } = useCloseWithoutSaving(form);

  const joinExistingMakeup = (makeup: SessionSummary): Promise<boolean> =>
    runCommand((context) => joinMakeup(context, absence.id, makeup.id), {
      onSuccess() {
        reportScheduled(makeup.startsAt);
        closeWithoutSaving();
      },
    });

  const waiveMakeup = (): Promise<boolean> =>
    runCommand((context) => waiveAbsence(context, absence.id), {
      onSuccess() {
        const undoWaiver = (): void => void runCommand((context) => reopenAbsence(context, absence.id));
        showToast({
          message: t('absences.waived'),
          action: { label: t('common.undo'), onPress: undoWaiver },
        });
        closeWithoutSaving();
      },
    });

  return (
    <FormScreen
      form={guardedForm}
      title={t('absences.schedule')}
      submitLabel={t('absences.editor.submit')}
      secondaryButton={<Button label={t('absences.waive')} onPress={waiveMakeup} />}
    >
      <RowGroup>
        <Row
          title={absence.studentName}
          subtitle={formatMissedLesson(localization, absence)}
          leading={<Avatar name={absence.studentName} />}
        />
      </RowGroup>
      <NewMakeupSection control={form.control} studentId={absence.studentId} />
      {joinableMakeups.length > 0 && (
        <JoinableMakeups
          makeups={joinableMakeups}
          studentId={absence.studentId}
          onJoin={(makeup) => void joinExistingMakeup(makeup)}
        />
      )}
    </FormScreen>
  );
}
