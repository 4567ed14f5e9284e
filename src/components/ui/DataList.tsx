/** A long list: a table where it fits and cards elsewhere. Put it in a `Page` with `scrolls={false}`. */
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ListQuery } from '@/hooks/useApiQuery';
import { cardSurface, radius, space } from '@/theme';
import { Stack } from './layout';
import { ListRow, type RowContent } from './ListRow';
import { LoadingView, QueryView } from './QueryView';
import type { Column } from './tableColumns';
import { TableHeader, TableRow } from './TableRow';
import { useTableLayout } from './useTableLayout';

/** A browser would also blur the search box when new results move the scroll position. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

interface DataListProps<Item> {
  query: ListQuery<Item>;
  columns: Column<Item>[];
  describeItem(item: Item): RowContent;
  /** Shown when there are no items. It explains the first step. */
  empty: ReactElement;
  /** Scrolls away with the list. */
  header?: ReactElement;
  onPressItem?(item: NoInfer<Item>): unknown;
  selectedId?: string | null;
}

export function DataList<Item extends { id: string }>(props: DataListProps<Item>) {
  const { query, columns, describeItem, empty, header, onPressItem, selectedId } = props;
  const { sizedColumns, fitsTable, onLayout } = useTableLayout(columns, query.data ?? []);

  function renderItem(item: Item, isLast: boolean) {
    const interaction = {
      onPress: onPressItem && (() => onPressItem(item)),
      isSelected: item.id === selectedId,
    };
    return fitsTable ? (
      <View style={[styles.surface, styles.tableRow, isLast && styles.tableEnd]}>
        <TableRow item={item} columns={sizedColumns} {...interaction} />
      </View>
    ) : (
      <View style={[styles.surface, styles.card]}>
        <ListRow {...describeItem(item)} {...interaction} />
      </View>
    );
  }

  return (
    <Stack fill onLayout={onLayout}>
      <QueryView query={query}>
        {(items) => (
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => renderItem(item, index === items.length - 1)}
            onEndReached={query.loadMore}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={KEYBOARD_DISMISS_MODE}
            // Otherwise a record that arrives live is inserted above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListEmptyComponent={empty}
            ListFooterComponent={query.hasMore && !query.error ? <LoadingView /> : null}
            ListHeaderComponent={
              <Stack gap="lg">
                {header}
                {/* Always present, so that the gap follows any header that renders something. */}
                <View style={fitsTable && items.length > 0 && [styles.surface, styles.tableStart]}>
                  {fitsTable && items.length > 0 && <TableHeader columns={sizedColumns} />}
                </View>
              </Stack>
            }
          />
        )}
      </QueryView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  surface: { ...cardSurface, overflow: 'hidden' },
  card: { borderRadius: radius.tile, marginBottom: space.sm },
  tableStart: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  tableRow: { borderTopWidth: 0 },
  tableEnd: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
