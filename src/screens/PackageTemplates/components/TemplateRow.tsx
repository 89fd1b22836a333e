import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile, Row } from '../../../components/ui';
import type { RecordOption } from '../../../db/options';
import { deletePackageTemplate, type PackageTemplate } from '../../../db/packages/packageTemplates';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';
import { formatCoveredClasses, formatTemplateTerms } from '../../../i18n/packagePhrases';

interface TemplateRowProps {
  template: PackageTemplate;
  classes: RecordOption[];
  onEdit: () => void;
}

export function TemplateRow({ template, classes, onEdit }: TemplateRowProps): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { confirm, showActions } = useDialogs();
  const runCommand = useCommand();
  const showToast = useToast();
  const { t } = localization;
  const { id: templateId, name, isClassLimited, classIds } = template;

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('packages.templates.deleteTitle', { name }),
      message: t('packages.templates.editHint'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runCommand((context) => deletePackageTemplate(context, templateId), {
      onSuccess: () => showToast({ message: t('packages.templates.deleted') }),
    });
  }

  function showMenu(): void {
    showActions(name, [
      {
        label: t('packages.sell'),
        icon: 'ticket-outline',
        onPress: () => navigation.navigate('SellPackage', { templateId }),
      },
      { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
      { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: requestDeletion },
    ]);
  }

  const coveredClasses = formatCoveredClasses(localization, isClassLimited ? classIds : null, classes);
  return (
    <Row
      title={name}
      subtitle={`${formatTemplateTerms(localization, template)}\n${coveredClasses}`}
      leading={<IconTile icon="ticket-outline" tone={isClassLimited ? 'secondary' : 'primary'} />}
      onPress={showMenu}
    />
  );
}
