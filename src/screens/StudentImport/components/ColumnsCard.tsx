import { type ReactNode, useMemo, useState } from 'react';

import { Button, Card, Text } from '../../../components/ui';
import { type ColumnMapping, listTableColumns, type StudentTable } from '../../../core/csv/studentTable';
import { useLocalization } from '../../../hooks/useLocalization';
import { ColumnsSheet } from './ColumnsSheet';

interface ColumnsCardProps {
  table: StudentTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnsCard({ table, mapping, onChange }: ColumnsCardProps): ReactNode {
  const { t } = useLocalization();
  const [isEditing, setIsEditing] = useState(false);
  const columns = useMemo(() => listTableColumns(table, mapping.hasHeader), [table, mapping.hasHeader]);
  const usedRoles = columns.flatMap(({ index }) => mapping.roles[index] ?? []);

  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {t('studentImport.columns.summary', { used: usedRoles.length, total: columns.length })}
      </Text>
      {usedRoles.length > 0 && (
        <Text variant="caption" tone="textSecondary">
          {[...new Set(usedRoles)]
            .map((role) => t(`studentImport.roles.${role}`))
            .join(t('common.listSeparator'))}
        </Text>
      )}
      <Button
        icon="options-outline"
        label={t('studentImport.columns.change')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ColumnsSheet
          columns={columns}
          mapping={mapping}
          onChange={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
