import { type ReactNode, useMemo, useState } from 'react';

import { Banner, EmptySection, ErrorScreen, IconButton, ListScreen, PillTabs } from '../../../components/ui';
import { hasNameColumn } from '../../../core/csv/studentColumns';
import { readStudents } from '../../../core/studentCsv';
import { planImport } from '../../../core/studentImport';
import { listStoredStudents } from '../../../db/csv/importStudents';
import { useLocalization } from '../../../hooks/useLocalization';
import { useQuery } from '../../../hooks/useQuery';
import type { StudentFile } from '../../../workflows/studentImport';
import { listPreviewItems, PREVIEW_TABS, type PreviewTab } from '../previewItems';
import { ColumnsCard } from './ColumnsCard';
import { ImportFooter } from './ImportFooter';
import { PreviewRow } from './PreviewRow';

export function ImportPreview({
  file: { name, table },
  onChooseFile,
}: {
  file: StudentFile;
  onChooseFile: () => unknown;
}): ReactNode {
  const { t, formatter } = useLocalization();
  const [mapping, setMapping] = useState(table.detectedMapping);
  const [tab, setTab] = useState<PreviewTab>('new');
  const query = useQuery(listStoredStudents);
  const { students, unreadableRows } = useMemo(() => readStudents(table, mapping), [table, mapping]);
  if (query.status === 'error') return <ErrorScreen title={t('studentImport.title')} query={query} />;

  const items = listPreviewItems(planImport(students, query.data), unreadableRows);
  const isMapped = hasNameColumn(mapping.roles);
  const tabOptions = PREVIEW_TABS.map((value) => ({
    value,
    label: t(`studentImport.tabs.${value}`, { number: formatter.formatNumber(items[value].length) }),
  }));

  return (
    <ListScreen
      title={t('studentImport.title')}
      subtitle={name}
      actions={
        <IconButton
          icon="folder-open-outline"
          label={t('studentImport.chooseOtherFile')}
          onPress={onChooseFile}
        />
      }
      header={
        <>
          {!isMapped && <Banner tone="warning" message={t('studentImport.columns.nameMissing')} />}
          <ColumnsCard table={table} mapping={mapping} onChange={setMapping} />
          {isMapped && <PillTabs options={tabOptions} value={tab} onChange={setTab} />}
        </>
      }
      items={isMapped ? items[tab] : []}
      getKey={({ key }) => key}
      renderItem={(item) => <PreviewRow item={item} />}
      emptyState={
        isMapped && (
          <EmptySection
            icon={tab === 'new' ? 'people-outline' : 'checkmark-circle-outline'}
            hint={t(`studentImport.empty.${tab}`)}
          />
        )
      }
      footer={
        items.new.length > 0 && (
          <ImportFooter
            students={students}
            newCount={items.new.length}
            unreadableCount={unreadableRows.length}
          />
        )
      }
    />
  );
}
