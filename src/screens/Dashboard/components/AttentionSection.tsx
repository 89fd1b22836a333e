import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AttentionRow } from '../../../components/AttentionRow';
import { AttentionTile } from '../../../components/AttentionTile';
import { EmptySection, Row, RowGroup, Section } from '../../../components/ui';
import {
  type AttentionGroup,
  type AttentionItem,
  countAttentionItems,
} from '../../../db/dashboard/listAttentionGroups';
import { useLocalization } from '../../../hooks/useLocalization';

function getItemName(item: AttentionItem): string {
  if ('debt' in item) return item.debt.studentName;
  if ('alert' in item) return item.alert.studentName;
  if ('absence' in item) return item.absence.studentName;
  return 'session' in item ? item.session.name : '';
}

export function AttentionSection({ groups }: { groups: AttentionGroup[] }): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  if (groups.length === 0) {
    return (
      <Section title={t('dashboard.attention.title')}>
        <EmptySection icon="checkmark-done" hint={t('dashboard.attention.empty.hint')} />
      </Section>
    );
  }

  function renderGroup({ kind, itemCount, items }: AttentionGroup): ReactNode {
    if (kind === 'backup' || kind === 'billing' || itemCount === items.length)
      return items.map((item) => <AttentionRow key={`${kind}-${item.id}`} item={item} />);
    const names = [...new Set(items.map(getItemName))];
    return (
      <Row
        key={kind}
        title={t(`dashboard.attention.groups.${kind}`, { total: formatter.formatNumber(itemCount) })}
        subtitle={names.join(t('common.listSeparator')) + (names.length > 1 ? '…' : '')}
        leading={<AttentionTile kind={kind} />}
        onPress={() => navigation.navigate('Attention', { kind })}
      />
    );
  }

  const totalCount = countAttentionItems(groups);
  const seeAllAction = {
    label:
      totalCount > 1
        ? t('dashboard.attention.seeAll', { total: formatter.formatNumber(totalCount) })
        : t('dashboard.seeAll'),
    onPress: () => navigation.navigate('Attention', {}),
  };
  return (
    <Section title={t('dashboard.attention.title')} action={seeAllAction}>
      <RowGroup>{groups.map(renderGroup)}</RowGroup>
    </Section>
  );
}
