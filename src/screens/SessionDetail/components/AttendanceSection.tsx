import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, EmptySection, Section } from '../../../components/ui';
import { getAbsenceIdOfMark } from '../../../db/absences/scheduleMakeup';
import type { AttendanceEntry } from '../../../db/attendance/listAttendanceEntries';
import type { SessionDetail } from '../../../db/sessions/getSessionDetail';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRuntime } from '../../../hooks/useRuntime';
import type { AttendanceForm } from '../useAttendanceForm';
import { AttendanceCard } from './AttendanceCard';

export function AttendanceSection({
  session,
  attendance,
}: {
  session: SessionDetail;
  attendance: AttendanceForm;
}): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const { confirm } = useDialogs();
  const { haptics } = useRuntime().device;
  const runCommand = useCommand();
  const { getMark, setMarks, saveChanges } = attendance;
  const { classId } = session;
  const entries = formatter.sortByName(session.entries, ({ studentName }) => studentName);
  const unmarkedEntries = entries.filter((entry) => getMark(entry) === null);

  const changeMarks: AttendanceForm['setMarks'] = (changes) => {
    haptics.play('selection');
    setMarks(changes);
  };

  async function openMakeupEditor(entry: AttendanceEntry): Promise<void> {
    if (getMark(entry) === 'absent_unexcused') {
      const message = t('sessions.excuse.message', { name: entry.studentName });
      if (
        !(await confirm({
          title: t('sessions.excuse.title'),
          message,
          confirmLabel: t('sessions.excuse.confirm'),
        }))
      )
        return;
      setMarks({ [entry.studentId]: 'absent_excused' });
    }
    if (!(await saveChanges())) return;
    await runCommand((context) => getAbsenceIdOfMark(context, session.id, entry.studentId), {
      onSuccess: (absenceId) => navigation.navigate('MakeupEditor', { absenceId }),
    });
  }

  const allPresentAction = {
    label: t('sessions.allPresent'),
    onPress: () =>
      changeMarks(Object.fromEntries(unmarkedEntries.map(({ studentId }) => [studentId, 'present']))),
  };
  return (
    <Section
      title={t('sessions.attendance')}
      action={unmarkedEntries.length > 0 ? allPresentAction : undefined}
    >
      {entries.length === 0 && (
        <EmptySection icon="people-outline" hint={t('sessions.emptyRoster')}>
          {classId !== null && (
            <Button
              variant="text"
              label={t('sessions.menu.openClass')}
              onPress={() => navigation.navigate('ClassDetail', { classId })}
            />
          )}
        </EmptySection>
      )}
      {entries.map((entry) => (
        <AttendanceCard
          key={entry.studentId}
          entry={entry}
          mark={getMark(entry)}
          onChangeMark={(mark) => changeMarks({ [entry.studentId]: mark })}
          onScheduleMakeup={() => void openMakeupEditor(entry)}
        />
      ))}
    </Section>
  );
}
