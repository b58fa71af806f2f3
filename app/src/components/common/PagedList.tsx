import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListQuery } from '../../services/queries';
import { SPACE, useIsWide } from '../../theme';
import Awaiting from './Awaiting';
import Button from './Button';
import Freshness from './Freshness';
import Placeholder, { type PlaceholderProps } from './Placeholder';
import Stack from './Stack';
import TableRow, { type Column } from './TableRow';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Item> {
  list: ListQuery<Item>;
  /** Search, filters and totals, which scroll away with the rows. */
  header?: ReactNode;
  empty: PlaceholderProps;
  renderRow(item: Item): ReactElement;
  /** What wide screens show instead of the rows. */
  table?: { columns: readonly Column<Item>[]; selectedId?: string; onPress?(item: Item): void };
}

/** True for the first, urgent drawing after a page is asked for or arrives. A leisurely one follows. */
function useIsOnlyGrowing({ data, isFetching }: ListQuery<unknown>): boolean {
  const before = useDeferredValue(data);
  const wasFetching = useDeferredValue(isFetching);
  return data === before
    ? isFetching && !wasFetching
    : Boolean(data && before && data[0] === before[0] && data.length > before.length);
}

/** A list of any length with all its states. It does its own scrolling: give it a `Screen` that is `fixed`. */
export default function PagedList<Item extends { id: string }>({
  list,
  header,
  empty,
  renderRow,
  table,
}: Props<Item>): ReactElement {
  const view = useRef<FlashListRef<Item>>(null);
  const shownTable = useIsWide() ? table : undefined;

  function renderItem({ item }: { item: Item }): ReactElement {
    if (!shownTable) {
      return <View style={styles.spaced}>{renderRow(item)}</View>;
    }
    const { columns, selectedId, onPress } = shownTable;
    return (
      <TableRow
        columns={columns}
        item={item}
        selected={item.id === selectedId}
        onPress={onPress && (() => onPress(item))}
      />
    );
  }

  // Drawing every row again in one frame would stall the scroll that asked for the page.
  const drawRow = useRef(renderItem);
  if (!useIsOnlyGrowing(list)) {
    drawRow.current = renderItem;
  }

  return (
    <FlashList
      ref={view}
      testID="list"
      data={list.data}
      keyExtractor={item => item.id}
      renderItem={drawRow.current}
      contentContainerStyle={styles.page}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh()}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      onScroll={() => list.noteRowInView?.(view.current?.getFirstVisibleIndex() ?? 0)}
      ListHeaderComponent={
        <Stack style={!shownTable && styles.spaced}>
          {header}
          <Freshness query={list} />
          {shownTable && list.data?.length ? <TableRow columns={shownTable.columns} /> : null}
        </Stack>
      }
      ListEmptyComponent={list.data ? <Placeholder {...empty} /> : <Awaiting query={list} />}
      ListFooterComponent={
        list.hasMore ? (
          <Button label="Show more" look="link" busy={list.isFetching} onPress={list.loadMore} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  page: { padding: SPACE.lg },
  spaced: { paddingBottom: SPACE.sm },
});
