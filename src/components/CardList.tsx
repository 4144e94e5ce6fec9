import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { CardSegment } from './Card';
import { CONTENT_PADDING } from './Screen';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Adjacent items of one group share a card, with `renderHeader` above it. */
  groups?: { getKey: (item: Item) => string; renderHeader: (firstItem: Item) => ReactElement };
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
}

/** A virtualized `ListCard`, for a `Screen` that is not scrollable. */
export function CardList<Item>(props: CardListProps<Item>): ReactElement {
  const { items, getKey, renderRow, groups, header, footer, emptyState } = props;

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isInOtherCard = (neighbor: Item | undefined): boolean =>
      neighbor === undefined || groups?.getKey(neighbor) !== groups?.getKey(item);
    const isFirst = isInOtherCard(items[index - 1]);
    const isLast = isInOtherCard(items[index + 1]);
    return (
      <View style={isLast && styles.spaced}>
        {isFirst && groups && <View style={styles.groupHeader}>{groups.renderHeader(item)}</View>}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          {renderRow(item)}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getKey}
      ListHeaderComponent={header ? <View style={[styles.stack, styles.spaced]}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.stack}>{footer}</View> : null}
      ListEmptyComponent={<View style={styles.spaced}>{emptyState}</View>}
      contentContainerStyle={CONTENT_PADDING}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  spaced: { paddingBottom: SPACING.md },
  groupHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm, gap: 2 },
});
