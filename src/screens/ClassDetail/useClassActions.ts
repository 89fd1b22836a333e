import { useNavigation } from '@react-navigation/native';

import type { AppError } from '../../core/errors';
import { archiveClass, restoreClass } from '../../db/classes/archiveClass';
import { deleteClass } from '../../db/classes/deleteClass';
import type { Class } from '../../db/schema';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';

interface ClassActions {
  showClassActions: (classRecord: Class) => void;
  unarchiveClass: () => Promise<boolean>;
}

export function useClassActions(classId: string): ClassActions {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { confirm, showActions } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();

  function confirmArchive(): Promise<boolean> {
    return runCommand((context) => archiveClass(context, classId), {
      confirmation: { title: t('classes.detail.archiveTitle'), confirmLabel: t('common.archive') },
      onSuccess: () => showToast({ message: t('classes.detail.archived') }),
    });
  }

  function unarchiveClass(): Promise<boolean> {
    return runCommand((context) => restoreClass(context, classId), {
      onSuccess: () => showToast({ message: t('classes.detail.restored') }),
    });
  }

  const archiveAction = {
    label: t('common.archive'),
    icon: 'archive-outline',
    onPress: confirmArchive,
  } as const;

  function offerArchiving({ code }: AppError): boolean {
    if (code !== 'classHasHistory') return false;
    void confirm({
      title: t('classes.detail.archiveInstead'),
      message: t('errors.classHasHistory'),
      confirmLabel: t('common.archive'),
    }).then((isConfirmed) => isConfirmed && confirmArchive());
    return true;
  }

  function deleteOrOfferArchiving({ isArchived }: Class): Promise<boolean> {
    return runCommand((context) => deleteClass(context, classId), {
      confirmation: {
        title: t('classes.detail.deleteTitle'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      onError: isArchived ? undefined : offerArchiving,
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
        : archiveAction,
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteOrOfferArchiving(classRecord),
      },
    ]);
  }

  return { showClassActions, unarchiveClass };
}
