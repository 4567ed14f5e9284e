/** A few rows inside a scrolling page: a table where it fits and list rows elsewhere. */
import { View } from 'react-native';
import { useFitsTable } from '@/hooks/useFitsTable';
import { ListRow, type RowContent } from './ListRow';
import { RowPanel } from './Panel';
import { TableHeader, TableRow, type Column } from './TableRow';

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
  const { fitsTable, onLayout } = useFitsTable(columns.length);
  return (
    <View onLayout={onLayout}>
      <RowPanel>
        {fitsTable && <TableHeader columns={columns} />}
        {items.map((item, index) => {
          const onPress = onPressItem && (() => onPressItem(item));
          return fitsTable ? (
            <TableRow key={index} item={item} columns={columns} onPress={onPress} />
          ) : (
            <ListRow key={index} {...describeItem(item)} onPress={onPress} />
          );
        })}
      </RowPanel>
    </View>
  );
}
