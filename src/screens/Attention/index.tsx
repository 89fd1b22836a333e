import { type ReactNode, useState } from 'react';

import { AttentionRow } from '../../components/AttentionRow';
import { EmptyState, ErrorScreen, ListScreen, PillTabs } from '../../components/ui';
import type { AttentionKind } from '../../core/attention';
import { countAttentionItems, listAttentionGroups } from '../../db/dashboard/listAttentionGroups';
import { useLocalization } from '../../hooks/useLocalization';
import { useNow } from '../../hooks/useNow';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { DismissibleRow } from './components/DismissibleRow';

export function AttentionScreen({ route }: RouteProps<'Attention'>): ReactNode {
  const { t } = useLocalization();
  const initialKind = route.params.kind;
  const [filter, setFilter] = useState<AttentionKind | 'all'>(initialKind ?? 'all');
  const { limit, loadMore } = usePageLimit(filter);
  const query = useQuery(listAttentionGroups, useNow(), limit);
  const title = t('dashboard.attention.title');
  if (query.status === 'error') return <ErrorScreen title={title} query={query} />;

  const groups = query.data;
  // The filter falls back to `all` once its last item is resolved.
  const selectedGroup = groups.find(({ kind }) => kind === filter);
  const visibleGroups = selectedGroup ? [selectedGroup] : groups;
  const itemCount = countAttentionItems(visibleGroups);
  const kindOptions = groups
    .map(({ kind }) => ({ value: kind, label: t(`dashboard.attention.kinds.${kind}`) }))
    // The initial filter comes first, so that it is visible without scrolling.
    .sort((left, right) => Number(right.value === initialKind) - Number(left.value === initialKind));

  return (
    <ListScreen
      title={title}
      subtitle={itemCount > 0 ? t('dashboard.attention.itemCount', { count: itemCount }) : undefined}
      toolbar={
        groups.length > 1 && (
          <PillTabs
            options={[{ value: 'all', label: t('common.all') }, ...kindOptions]}
            value={selectedGroup?.kind ?? 'all'}
            onChange={setFilter}
          />
        )
      }
      items={visibleGroups.flatMap(({ items }) => items).slice(0, limit)}
      getKey={({ kind, id }) => `${kind}-${id}`}
      getSectionTitle={({ kind }) => t(`dashboard.attention.kinds.${kind}`)}
      renderItem={(item) =>
        item.kind === 'exhaustedPackage' ? <DismissibleRow item={item} /> : <AttentionRow item={item} />
      }
      onEndReached={itemCount > limit ? loadMore : undefined}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          title={t('dashboard.attention.empty.title')}
          hint={t('dashboard.attention.empty.hint')}
        />
      }
    />
  );
}
