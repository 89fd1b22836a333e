import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AbsenceState } from '../core/attendance';
import { getDatePart } from '../core/dates';
import type { AbsenceListItem } from '../db/absences/listAbsences';
import { reopenAbsence } from '../db/absences/scheduleMakeup';
import { useCommand } from '../hooks/useCommand';
import { useDialogs } from '../hooks/useDialogs';
import { useLocalization } from '../hooks/useLocalization';
import { useToast } from '../hooks/useToast';
import { formatMakeup, formatMissedLesson } from '../i18n/absencePhrases';
import { Avatar, Chip, type ChipProps, DateTile, Row } from './ui';

const STATE_STYLES: Record<AbsenceState, Omit<ChipProps, 'label'>> = {
  open: { tone: 'secondary', isPending: true },
  scheduled: { tone: 'secondary', icon: 'repeat' },
  completed: { tone: 'success', icon: 'checkmark' },
  waived: {},
};

/** Returns a function that shows what can be done with an absence that is no longer open. */
function useAbsenceMenu(absence: AbsenceListItem): () => void {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { confirm, showActions } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();
  const { t } = localization;
  const { id, state, studentName, sessionId, makeupSessionId } = absence;

  const reopen = (): Promise<boolean> =>
    runCommand((context) => reopenAbsence(context, id), {
      onSuccess: () => showToast({ message: t('absences.reopened') }),
    });

  async function leaveMakeup(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('absences.leave.action'),
      message: t('absences.leave.message', { name: studentName }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await reopen();
  }

  return () =>
    showActions(
      studentName,
      [
        makeupSessionId !== null && {
          label: t('absences.openMakeup'),
          icon: 'repeat',
          onPress: () => navigation.navigate('SessionDetail', { sessionId: makeupSessionId }),
        },
        {
          label: t('absences.openMissed'),
          icon: 'calendar-outline',
          onPress: () => navigation.navigate('SessionDetail', { sessionId }),
        },
        makeupSessionId === null && {
          label: t('absences.reopen'),
          icon: 'arrow-undo-outline',
          onPress: reopen,
        },
        state === 'scheduled' && {
          label: t('absences.leave.action'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: leaveMakeup,
        },
      ],
      formatMissedLesson(localization, absence),
    );
}

/** An open absence opens the make-up editor. The row leads with the student if `showsStudent` is set, and otherwise with the date. */
export function AbsenceRow({
  absence,
  showsStudent,
}: {
  absence: AbsenceListItem;
  showsStudent?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const showMenu = useAbsenceMenu(absence);
  const { t, formatter } = localization;
  const { id, state, studentName, sessionName, startsAt, makeupStartsAt } = absence;
  const showsMakeupDateInChip = showsStudent && state === 'scheduled' && makeupStartsAt !== null;
  const chipLabel = showsMakeupDateInChip
    ? formatter.formatDate(makeupStartsAt, 'dayMonth')
    : t(`absences.states.${state}`);
  const subtitleLines = [
    showsStudent && formatMissedLesson(localization, absence),
    !showsMakeupDateInChip && formatMakeup(localization, absence),
  ];
  return (
    <Row
      title={showsStudent ? studentName : sessionName}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={
        showsStudent ? (
          <Avatar name={studentName} />
        ) : (
          <DateTile date={getDatePart(startsAt)} tone="secondary" />
        )
      }
      trailing={<Chip label={chipLabel} {...STATE_STYLES[state]} />}
      onPress={state === 'open' ? () => navigation.navigate('MakeupEditor', { absenceId: id }) : showMenu}
    />
  );
}
