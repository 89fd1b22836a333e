import { type ReactNode, useState } from 'react';

import { TemplateSheet } from '../../components/TemplateSheet';
import { Button, EmptyState, ErrorScreen, ListScreen } from '../../components/ui';
import { getTemplateList } from '../../db/packages/getTemplateList';
import type { PackageTemplate } from '../../db/packages/packageTemplates';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import { useToast } from '../../hooks/useToast';
import { TemplateRow } from './components/TemplateRow';

export function PackageTemplatesScreen(): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const [editor, setEditor] = useState<{ template: PackageTemplate | null } | null>(null);
  const query = useQuery(getTemplateList);
  if (query.status === 'error') return <ErrorScreen title={t('packages.templates.title')} query={query} />;

  function handleSaved(): void {
    setEditor(null);
    showToast({ message: t('common.saved') });
  }

  const { templates, classes } = query.data;
  const addAction = { label: t('packages.templates.add'), onPress: () => setEditor({ template: null }) };
  const emptyState = (
    <EmptyState
      icon="ticket-outline"
      title={t('packages.templates.emptyTitle')}
      hint={t('packages.templates.emptyHint')}
    >
      <Button variant="filled" icon="add" {...addAction} />
    </EmptyState>
  );
  return (
    <>
      <ListScreen
        title={t('packages.templates.title')}
        items={templates}
        getKey={({ id }) => id}
        renderItem={(template) => (
          <TemplateRow template={template} classes={classes} onEdit={() => setEditor({ template })} />
        )}
        emptyState={emptyState}
        addAction={templates.length > 0 ? addAction : undefined}
      />
      {editor && (
        <TemplateSheet template={editor.template} onSaved={handleSaved} onClose={() => setEditor(null)} />
      )}
    </>
  );
}
