import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AttentionItem } from '../db/dashboard/listAttentionGroups';
import { useLocalization } from '../hooks/useLocalization';
import { useToday } from '../hooks/useNow';
import { describeAttentionItem } from './attentionContent';
import { AttentionTile } from './AttentionTile';
import { Row } from './ui';

/** Opens the screen on which the item is resolved. */
export function AttentionRow({
  item,
  hidesChevron,
}: {
  item: AttentionItem;
  hidesChevron?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const today = useToday();
  return (
    <Row
      {...describeAttentionItem({ ...localization, navigation, today }, item)}
      leading={<AttentionTile kind={item.kind} />}
      trailing={hidesChevron ? null : undefined}
    />
  );
}
