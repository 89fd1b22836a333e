import { useNavigation } from '@react-navigation/native';

import type { TeacherDetail } from '../../db/teachers/getTeacherDetail';
import { deleteTeacher, setTeacherArchived } from '../../db/teachers/removeTeacher';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';

interface TeacherActions {
  showMenu: () => void;
  unarchiveTeacher: () => Promise<boolean>;
}

export function useTeacherActions({ teacher, months }: TeacherDetail): TeacherActions {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { confirm, showActions } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();
  const { id, name, isArchived } = teacher;
  const hasTaught = months.length > 0;

  const unarchiveTeacher = (): Promise<boolean> =>
    runCommand((context) => setTeacherArchived(context, id, false), {
      onSuccess: () => showToast({ message: t('teachers.restoredToast') }),
    });

  const archiveTeacher = (): Promise<boolean> =>
    runCommand((context) => setTeacherArchived(context, id, true), {
      onSuccess: () =>
        showToast({
          message: t('teachers.archivedToast'),
          action: { label: t('common.undo'), onPress: () => void unarchiveTeacher() },
        }),
    });

  async function offerArchive(): Promise<void> {
    const message = t('errors.teacherHasTaught', { name });
    const isConfirmed = await confirm({
      title: t('teachers.archiveInsteadTitle'),
      message,
      confirmLabel: t('common.archive'),
    });
    if (isConfirmed) await archiveTeacher();
  }

  const requestDeletion = (): Promise<boolean> =>
    runCommand((context) => deleteTeacher(context, id), {
      confirmation: {
        title: t('teachers.deleteTitle'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      onSuccess() {
        showToast({ message: t('teachers.deletedToast') });
        navigation.goBack();
      },
    });

  const showMenu = (): void =>
    showActions(name, [
      isArchived
        ? { label: t('common.unarchive'), icon: 'arrow-undo-outline', onPress: unarchiveTeacher }
        : { label: t('common.archive'), icon: 'archive-outline', onPress: archiveTeacher },
      !(hasTaught && isArchived) && {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: hasTaught ? offerArchive : requestDeletion,
      },
    ]);

  return { showMenu, unarchiveTeacher };
}
