import { useNavigation } from '@react-navigation/native';

import { archiveClass, listArchiveConsequences, restoreClass } from '../../db/classes/archiveClass';
import { deleteClass } from '../../db/classes/deleteClass';
import { withConfirmation } from '../../db/context';
import type { Class } from '../../db/schema';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useWorkflowContext } from '../../hooks/useNotebook';
import { useToast } from '../../hooks/useToast';
import { translateConsequence } from '../../i18n';

interface ClassActions {
  showClassActions: (classRecord: Class) => void;
  unarchiveClass: () => Promise<boolean>;
}

export function useClassActions(classId: string): ClassActions {
  const navigation = useNavigation();
  const workflowContext = useWorkflowContext();
  const { t } = workflowContext;
  const { confirm, showActions } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();

  const reportArchived = (): void => showToast({ message: t('classes.detail.archived') });

  function requestArchive(): Promise<boolean> {
    return runCommand((context) => archiveClass(context, classId), {
      confirmation: { title: t('classes.detail.archiveTitle'), confirmLabel: t('common.archive') },
      onSuccess: reportArchived,
    });
  }

  function unarchiveClass(): Promise<boolean> {
    return runCommand((context) => restoreClass(context, classId), {
      onSuccess: () => showToast({ message: t('classes.detail.restored') }),
    });
  }

  /** One question gives both the reason and the consequences, so the command does not ask again. */
  async function offerArchive(): Promise<void> {
    const consequences = listArchiveConsequences(workflowContext, classId).map((consequence) =>
      translateConsequence(workflowContext, consequence),
    );
    const isConfirmed = await confirm({
      title: t('classes.detail.archiveInstead'),
      message: [t('errors.classHasHistory'), ...consequences].join('\n\n'),
      confirmLabel: t('common.archive'),
    });
    if (!isConfirmed) return;
    await runCommand((context) => archiveClass(withConfirmation(context), classId), {
      onSuccess: reportArchived,
    });
  }

  function requestDeletion({ isArchived }: Class): Promise<boolean> {
    return runCommand((context) => deleteClass(context, classId), {
      confirmation: {
        title: t('classes.detail.deleteTitle'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      onError({ code }) {
        const canArchive = !isArchived && code === 'classHasHistory';
        if (canArchive) void offerArchive();
        return canArchive;
      },
      onSuccess() {
        showToast({ message: t('classes.detail.deleted') });
        navigation.goBack();
      },
    });
  }

  function showClassActions(classRecord: Class): void {
    showActions(classRecord.name, [
      classRecord.isArchived
        ? { label: t('common.unarchive'), icon: 'arrow-undo-outline', onPress: unarchiveClass }
        : { label: t('common.archive'), icon: 'archive-outline', onPress: requestArchive },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => requestDeletion(classRecord),
      },
    ]);
  }

  return { showClassActions, unarchiveClass };
}
