/** A few rows inside a scrolling page: a table where it fits and list rows elsewhere. */
import { View } from 'react-native';
import { ListRow, type RowContent } from './ListRow';
import { RowPanel } from './Panel';
import type { Column } from './tableColumns';
import { TableHeader, TableRow } from './TableRow';
import { useTableLayout } from './useTableLayout';

interface ShortTableProps<Item> {
  items: readonly Item[];
  columns: Column<Item>[];
  describeItem(item: Item): RowContent;
  onPressItem?(item: NoInfer<Item>): unknown;
}

export function ShortTable<Item>({
  items,
  columns,
  describeItem,
  onPressItem,
}: ShortTableProps<Item>) {
  const { sizedColumns, fitsTable, onLayout } = useTableLayout(columns, items);
  return (
    <View onLayout={onLayout}>
      <RowPanel>
        {fitsTable && <TableHeader columns={sizedColumns} />}
        {items.map((item, index) => {
          const onPress = onPressItem && (() => onPressItem(item));
          return fitsTable ? (
            <TableRow key={index} item={item} columns={sizedColumns} onPress={onPress} />
          ) : (
            <ListRow key={index} {...describeItem(item)} onPress={onPress} />
          );
        })}
      </RowPanel>
    </View>
  );
}
