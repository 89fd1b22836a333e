import { useNavigation } from '@react-navigation/native';

import type { AppError } from '../../core/errors';
import { withConfirmation } from '../../db/context';
import type { Student } from '../../db/schema';
import { archiveStudent, unarchiveStudent } from '../../db/students/archiveStudent';
import { deleteStudent, DELETION_BLOCKERS } from '../../db/students/deleteStudent';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n';

interface StudentRemoval {
  requestArchive: () => Promise<boolean>;
  requestUnarchive: () => Promise<boolean>;
  /** Offers to archive a student who cannot be deleted. */
  requestDeletion: () => Promise<boolean>;
}

export function useStudentRemoval({ id, name, isArchived }: Student): StudentRemoval {
  const navigation = useNavigation();
  const localization = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();
  const { confirm } = useDialogs();
  const { t } = localization;
  const reportArchived = (): void => showToast({ message: t('students.removal.archived', { name }) });

  async function offerArchive(blocker: AppError): Promise<void> {
    const isConfirmed = await confirm({
      title: t('students.removal.blockedTitle'),
      message: `${translateError(localization, blocker)}\n\n${t('students.removal.blockedHint')}`,
      confirmLabel: t('common.archive'),
    });
    if (isConfirmed)
      await runCommand((context) => archiveStudent(withConfirmation(context), id), {
        onSuccess: reportArchived,
      });
  }

  return {
    requestArchive: () =>
      runCommand((context) => archiveStudent(context, id), {
        confirmation: {
          title: t('students.removal.archiveTitle', { name }),
          confirmLabel: t('common.archive'),
        },
        onSuccess: reportArchived,
      }),
    requestUnarchive: () =>
      runCommand((context) => unarchiveStudent(context, id), {
        onSuccess: () => showToast({ message: t('students.removal.restored', { name }) }),
      }),
    requestDeletion: () =>
      runCommand((context) => deleteStudent(context, id), {
        confirmation: {
          title: t('students.removal.deleteTitle', { name }),
          confirmLabel: t('common.delete'),
          isDestructive: true,
        },
        onSuccess() {
          navigation.goBack();
          showToast({ message: t('students.removal.deleted', { name }) });
        },
        onError(error) {
          const canArchive = !isArchived && DELETION_BLOCKERS.includes(error.code);
          if (canArchive) void offerArchive(error);
          return canArchive;
        },
      }),
  };
}
