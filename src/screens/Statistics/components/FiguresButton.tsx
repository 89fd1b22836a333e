import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Divider, Sheet } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import type { DateRange } from '../../../core/dates';

interface FiguresButtonProps<Bucket> {
  label: string;
  title: string;
  buckets: Bucket[];
  /** Returns a Row. */
  renderBucket: (bucket: Bucket) => ReactElement;
}

/** Opens a sheet with a chart's values as text. */
export function FiguresButton<Bucket extends DateRange>({
  label,
  title,
  buckets,
  renderBucket,
}: FiguresButtonProps<Bucket>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet isList title={title} onClose={() => setIsOpen(false)}>
          <FlashList
            data={buckets}
            keyExtractor={({ startDate }) => startDate}
            renderItem={({ item }) => renderBucket(item)}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={styles.list}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter },
});
