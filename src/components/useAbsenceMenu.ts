import { useNavigation } from '@react-navigation/native';

import type { AbsenceListItem } from '../db/absences/listAbsences';
import { reopenAbsence } from '../db/absences/scheduleMakeup';
import { useCommand } from '../hooks/useCommand';
import { useDialogs } from '../hooks/useDialogs';
import { useLocalization } from '../hooks/useLocalization';
import { useToast } from '../hooks/useToast';
import { formatMissedLesson } from '../i18n/absencePhrases';

/** Returns a function that shows what can be done with an absence that is no longer open. */
export function useAbsenceMenu(absence: AbsenceListItem): () => void {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { confirm, showActions } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();
  const { t } = localization;
  const { id, state, studentName, sessionId, makeupSessionId } = absence;

  const reopenAndNotify = (): Promise<boolean> =>
    runCommand((context) => reopenAbsence(context, id), {
      onSuccess: () => showToast({ message: t('absences.reopened') }),
    });

  async function leaveMakeup(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('absences.leave.action'),
      message: t('absences.leave.message', { name: studentName }),
      confirmLabel: t('absences.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await reopenAndNotify();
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
          onPress: reopenAndNotify,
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
