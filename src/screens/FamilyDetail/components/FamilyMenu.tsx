import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../components/ui';
import type { Family } from '../../../db/families/getFamily';
import { unlinkSibling } from '../../../db/families/linkSiblings';
import type { Student } from '../../../db/schema';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';
import { RenameFamilySheet } from './RenameFamilySheet';

export function FamilyMenu({ family }: { family: Family }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { confirm, showActions } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();
  const [isRenaming, setIsRenaming] = useState(false);

  async function requestUnlink({ id, name }: Student): Promise<void> {
    const isConfirmed = await confirm({
      title: t('families.unlink', { name }),
      message: t('families.unlinkMessage'),
      confirmLabel: t('families.unlinkConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runCommand((context) => unlinkSibling(context, id), {
      onSuccess({ isFamilyDeleted }) {
        if (isFamilyDeleted) navigation.goBack();
        showToast({ message: t('families.unlinked', { name }) });
      },
    });
  }

  function showMenu(): void {
    showActions(family.name, [
      { label: t('families.rename'), icon: 'create-outline', onPress: () => setIsRenaming(true) },
      ...family.members.map((member) => ({
        label: t('families.unlink', { name: member.name }),
        icon: 'person-remove-outline' as const,
        isDestructive: true,
        onPress: () => requestUnlink(member),
      })),
    ]);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={showMenu} />
      {isRenaming && <RenameFamilySheet family={family} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
