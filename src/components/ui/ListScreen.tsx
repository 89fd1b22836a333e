import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import { Divider } from './Card';
import { ScreenFooter, type ScreenProps } from './Screen';
import { ScreenFrame, useScrollPadding } from './ScreenFrame';
import { SectionHeader } from './Section';
import { Stack } from './Stack';

interface ListScreenProps<Item> extends Omit<ScreenProps, 'children'> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Returns a Row. */
  renderItem: (item: Item) => ReactNode;
  /** Consecutive items with the same title share a card under that heading. */
  getSectionTitle?: (item: Item) => string;
  /** Stays above the list, such as a SearchField. */
  toolbar?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState: ReactNode;
  /** Set while there are more rows to load. */
  onEndReached?: () => void;
}

const DRAW_DISTANCE = 250;
/** Fills a screen in two layout passes. The default batch of 2 rows takes five. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

/** A screen with a virtualized list, drawn as cards of rows. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactNode {
  const {
    items,
    getKey,
    renderItem,
    getSectionTitle,
    toolbar,
    header,
    emptyState,
    onEndReached,
    footer,
    ...frameProps
  } = props;
  const styles = useStyles();
  const scrollPadding = useScrollPadding(frameProps.addAction !== undefined);

  function getTitleAt(index: number): string | null {
    const item = items[index];
    return item === undefined ? null : (getSectionTitle?.(item) ?? '');
  }

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const title = getTitleAt(index);
    const isFirst = getTitleAt(index - 1) !== title;
    const isLast = getTitleAt(index + 1) !== title;
    return (
      <>
        {isFirst && title ? <SectionHeader title={title} /> : null}
        <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
          {!isFirst && <Divider />}
          {renderItem(item)}
        </View>
      </>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      {toolbar ? (
        <Stack gap="sm" style={styles.toolbar}>
          {toolbar}
        </Stack>
      ) : null}
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={renderCell}
        onEndReached={onEndReached}
        drawDistance={DRAW_DISTANCE}
        overrideProps={OVERRIDE_PROPS}
        ListHeaderComponent={
          header ? (
            <Stack gap="lg" style={styles.header}>
              {header}
            </Stack>
          ) : null
        }
        ListEmptyComponent={<View>{emptyState}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: SPACING.gutter,
          paddingTop: header || toolbar ? 0 : SPACING.sm,
          paddingBottom: footer ? SPACING.sm : scrollPadding,
        }}
      />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  toolbar: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  cell: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: {
    marginBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
