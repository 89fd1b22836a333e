import type { ReactNode } from 'react';

import { useCommand } from '../hooks/useCommand';
import { useDialogs } from '../hooks/useDialogs';
import { useLocalization } from '../hooks/useLocalization';
import { useToast } from '../hooks/useToast';
import type { WorkflowContext } from '../workflows/context';
import { IconButton } from './ui';

interface DeleteRecordButtonProps {
  label: string;
  confirmation: { title: string; message: string };
  deleteRecord: (context: WorkflowContext) => unknown;
  deletedMessage: string;
  onDeleted: () => void;
}

/** The header button of an editor that deletes its record after a confirmation. */
export function DeleteRecordButton({
  label,
  confirmation,
  deleteRecord,
  deletedMessage,
  onDeleted,
}: DeleteRecordButtonProps): ReactNode {
  const { t } = useLocalization();
  const { confirm } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();

  async function confirmAndDelete(): Promise<void> {
    if (!(await confirm({ ...confirmation, confirmLabel: t('common.delete'), isDestructive: true }))) return;
    await runCommand(deleteRecord, {
      onSuccess() {
        showToast({ message: deletedMessage });
        onDeleted();
      },
    });
  }

  return <IconButton icon="trash-outline" label={label} onPress={confirmAndDelete} />;
}
