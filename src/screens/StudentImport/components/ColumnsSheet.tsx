import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chip, Divider, OptionSheet, Row, Sheet, SwitchRow } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { COLUMN_ROLES, type ColumnRole } from '../../../core/csv/studentColumns';
import { type ColumnMapping, setColumnRole, type TableColumn } from '../../../core/csv/studentTable';
import { useLocalization } from '../../../hooks/useLocalization';

interface ColumnsSheetProps {
  columns: TableColumn[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

export function ColumnsSheet({ columns, mapping, onChange, onClose }: ColumnsSheetProps): ReactNode {
  const { t } = useLocalization();
  const [editedColumn, setEditedColumn] = useState<TableColumn | null>(null);
  const getTitle = ({ header, index }: TableColumn): string =>
    header || t('studentImport.columns.unnamed', { number: index + 1 });
  const getRoleLabel = (role: ColumnRole | null): string =>
    role === null ? t('studentImport.columns.skipped') : t(`studentImport.roles.${role}`);

  function renderColumn({ item: column }: { item: TableColumn }): ReactElement {
    const role = mapping.roles[column.index] ?? null;
    return (
      <Row
        title={getTitle(column)}
        subtitle={column.sample}
        trailing={
          <Chip
            label={getRoleLabel(role)}
            icon="chevron-down"
            tone={role === null ? 'textSecondary' : 'primary'}
            isPending={role === null}
          />
        }
        onPress={() => setEditedColumn(column)}
      />
    );
  }

  function selectRole(column: TableColumn, role: ColumnRole | null): void {
    setEditedColumn(null);
    onChange(setColumnRole(mapping, column.index, role));
  }

  return (
    <>
      <Sheet
        isList
        title={t('studentImport.columns.title')}
        toolbar={
          <SwitchRow
            title={t('studentImport.columns.hasHeader')}
            value={mapping.hasHeader}
            onChange={(hasHeader) => onChange({ ...mapping, hasHeader })}
          />
        }
        footer={<Button variant="filled" label={t('common.done')} onPress={onClose} />}
        onClose={onClose}
      >
        <FlashList
          data={columns}
          keyExtractor={({ index }) => String(index)}
          renderItem={renderColumn}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={styles.list}
        />
      </Sheet>
      {editedColumn && (
        <OptionSheet
          title={getTitle(editedColumn)}
          options={[null, ...COLUMN_ROLES].map((value) => ({ value, label: getRoleLabel(value) }))}
          selectedValues={[mapping.roles[editedColumn.index] ?? null]}
          onSelect={(role) => selectRole(editedColumn, role)}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter },
});
