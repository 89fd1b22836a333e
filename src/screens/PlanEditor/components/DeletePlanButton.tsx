import type { ReactNode } from 'react';

import { IconButton } from '../../../components/ui';
import { deletePlan } from '../../../db/plans/savePlan';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';

export function DeletePlanButton({
  planId,
  onDeleted,
}: {
  planId: string;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const { confirm } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('planner.editor.deleteTitle'),
      message: t('planner.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runCommand((context) => deletePlan(context, planId), {
      onSuccess() {
        showToast({ message: t('planner.editor.deleted') });
        onDeleted();
      },
    });
  }

  return <IconButton icon="trash-outline" label={t('planner.editor.delete')} onPress={confirmDeletion} />;
}
