import { useNavigation } from '@react-navigation/native';

import { cancelSession, reinstateSession } from '../../db/sessions/cancelSession';
import type { SessionDetail } from '../../db/sessions/getSessionDetail';
import { deleteOneOffSession } from '../../db/sessions/saveSession';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useReplacementOffer } from '../../hooks/useReplacementOffer';
import { useToast } from '../../hooks/useToast';

interface SessionActions {
  showMenu: () => void;
  reinstate: () => Promise<boolean>;
}

export function useSessionActions(session: SessionDetail, onDeleted: () => void): SessionActions {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { confirm, showActions } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();
  const offerReplacements = useReplacementOffer();
  const { id: sessionId, classId, isMakeup } = session;
  const isCancelled = session.status === 'cancelled';
  const hasMarks = session.entries.some(({ savedMark }) => savedMark !== null);

  const reinstate = (): Promise<boolean> =>
    runCommand((context) => reinstateSession(context, sessionId), {
      onSuccess: () => showToast({ message: t('sessions.reinstated') }),
    });

  async function requestCancellation(): Promise<void> {
    const confirmation = {
      title: t('sessions.cancelTitle'),
      confirmLabel: t('sessions.menu.cancel'),
      cancelLabel: t('sessions.menu.keep'),
      isDestructive: true,
    };
    // The command itself asks about marks. An unmarked make-up has none, but it cannot be reinstated.
    if (
      isMakeup &&
      !hasMarks &&
      !(await confirm({ ...confirmation, message: t('sessions.cancelMakeupMessage') }))
    )
      return;
    await runCommand((context) => cancelSession(context, sessionId), {
      confirmation,
      onSuccess(replacementInvoiceIds) {
        const undoAction = { label: t('common.undo'), onPress: () => void reinstate() };
        showToast({
          message: t('sessions.cancelled'),
          action: isMakeup || hasMarks ? undefined : undoAction,
        });
        void offerReplacements(replacementInvoiceIds);
      },
    });
  }

  async function requestDeletion(): Promise<void> {
    const paragraphs = [
      t('sessions.deleteMessage'),
      isMakeup && !isCancelled && t('sessions.cancelMakeupMessage'),
    ];
    const message = paragraphs.filter(Boolean).join('\n\n');
    if (
      !(await confirm({
        title: t('sessions.deleteTitle'),
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }))
    )
      return;
    await runCommand((context) => deleteOneOffSession(context, sessionId), {
      onSuccess() {
        showToast({ message: t('sessions.deleted') });
        onDeleted();
      },
    });
  }

  const showMenu = (): void =>
    showActions(session.name, [
      !(isCancelled && isMakeup) && {
        label: t('sessions.menu.edit'),
        detail: t('sessions.menu.editDetail'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('SessionEditor', { sessionId }),
      },
      classId !== null && {
        label: t('sessions.menu.openClass'),
        icon: 'book-outline',
        onPress: () => navigation.navigate('ClassDetail', { classId }),
      },
      isCancelled &&
        !isMakeup && { label: t('sessions.menu.reinstate'), icon: 'arrow-undo-outline', onPress: reinstate },
      !isCancelled && {
        label: t('sessions.menu.cancel'),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: requestCancellation,
      },
      session.occurrenceDate === null &&
        !hasMarks && {
          label: t('sessions.menu.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: requestDeletion,
        },
    ]);

  return { showMenu, reinstate };
}
