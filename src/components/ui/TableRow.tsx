/** The header and the rows of a table. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { metrics, palette, space, type TextVariant } from '@/theme';
import { AppText } from './AppText';
import { FittedAmount } from './FittedAmount';
import { Row } from './layout';
import type { SizedColumn } from './tableColumns';

interface CellProps {
  column: SizedColumn<never>;
  variant: TextVariant;
  children: ReactNode;
}

function Cell({ column, variant, children }: CellProps) {
  const { flex = 1, minWidth, isNumeric, numberLength } = column;
  const isText = typeof children === 'string' || typeof children === 'number';
  if ((variant === 'number' || variant === 'amount') && isText) {
    return (
      <View style={{ flex, minWidth }}>
        <FittedAmount
          variant={variant}
          align="right"
          value={String(children)}
          minLength={numberLength}
        />
      </View>
    );
  }
  return (
    <View style={[{ flex, minWidth }, isNumeric && styles.numericCell]}>
      {isText ? (
        <AppText variant={variant} align={isNumeric ? 'right' : 'left'} numberOfLines={2}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

export function TableHeader<Item>({ columns }: { columns: SizedColumn<Item>[] }) {
  return (
    <Row gap="md" style={[styles.row, styles.header]}>
      {columns.map((column) => (
        <Cell key={column.title} column={column} variant="overline">
          {column.title}
        </Cell>
      ))}
    </Row>
  );
}

interface TableRowProps<Item> {
  item: Item;
  columns: SizedColumn<Item>[];
  onPress?(): unknown;
  isSelected?: boolean;
}

export function TableRow<Item>({ item, columns, onPress, isSelected }: TableRowProps<Item>) {
  const cells = (
    <Row gap="md" style={[styles.row, isSelected && styles.selected]}>
      {columns.map((column, index) => {
        const textVariant = index === 0 ? 'strong' : 'body';
        const numberVariant = column.isBold ? 'amount' : 'number';
        return (
          <Cell
            key={column.title}
            column={column}
            variant={column.isNumeric ? numberVariant : textVariant}
          >
            {column.render(item)}
          </Cell>
        );
      })}
    </Row>
  );
  if (!onPress) return cells;
  return (
    <TouchableRipple role="button" onPress={() => void onPress()}>
      {cells}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: metrics.controlHeight, paddingHorizontal: space.lg, paddingVertical: space.sm },
  header: { minHeight: 42 },
  numericCell: { alignItems: 'flex-end' },
  selected: { backgroundColor: palette.tint },
});
