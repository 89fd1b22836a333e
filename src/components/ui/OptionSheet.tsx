import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';

import { SPACING } from '../../constants/theme';
import { matchesSearch } from '../../core/search';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from './Button';
import { Divider, RowGroup } from './Card';
import { EmptySection } from './EmptyState';
import { OptionRow } from './OptionRow';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { IconTile } from './Tiles';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValues: Value[];
  /** Shows check boxes and a Done button. */
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
  /** Offers to create a record named by the search text. */
  onCreate?: (name: string) => void;
  onClose: () => void;
}

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export function OptionSheet<Value>({
  title,
  options,
  selectedValues,
  isMultiple,
  onSelect,
  onCreate,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useLocalization();
  const [search, setSearch] = useState('');
  const footer = isMultiple && <Button variant="filled" label={t('common.done')} onPress={onClose} />;

  function renderOption({ value, label, detail, leading }: Option<Value>): ReactElement {
    return (
      <OptionRow
        key={String(value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        isSelected={selectedValues.includes(value)}
        title={label}
        subtitle={detail}
        leading={leading}
        onPress={() => onSelect(value)}
      />
    );
  }

  if (!onCreate && options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} footer={footer} onClose={onClose}>
        {options.length > 0 ? (
          <RowGroup>{options.map(renderOption)}</RowGroup>
        ) : (
          <EmptySection icon="file-tray-outline" hint={t('common.picker.empty')} />
        )}
      </Sheet>
    );
  }

  const name = search.trim();
  const canCreate =
    onCreate && name !== '' && !options.some(({ label }) => label.toLowerCase() === name.toLowerCase());
  function createOption(): void {
    onCreate?.(name);
    setSearch('');
  }
  const toolbar = (
    <SearchField
      label={onCreate ? t('common.picker.searchOrCreate') : t('common.search')}
      value={search}
      onChange={setSearch}
    />
  );
  const emptyHint = name === '' ? t('common.picker.typeToCreate') : t('common.noResults.hint');
  return (
    <Sheet isList title={title} toolbar={toolbar} footer={footer} onClose={onClose}>
      <FlashList
        data={options.filter(
          ({ label, detail }) => name === '' || matchesSearch(`${label} ${detail ?? ''}`, name),
        )}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={
          canCreate ? (
            <Row
              title={t('common.picker.create', { name })}
              titleTone="primary"
              leading={<IconTile icon="add" />}
              trailing={null}
              onPress={createOption}
            />
          ) : null
        }
        ListEmptyComponent={canCreate ? null : <EmptySection icon="search-outline" hint={emptyHint} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SPACING.gutter }}
      />
    </Sheet>
  );
}
