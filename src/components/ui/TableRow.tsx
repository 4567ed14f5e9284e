/** The header and the rows of a table. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { metrics, palette, space, type TextVariant } from '@/theme';
import { AppText } from './AppText';
import { FittedAmount } from './FittedAmount';
import { Row } from './layout';

export interface Column<Item> {
  title: string;
  /** A string is styled for its column; any other node is shown as it is. */
  render(item: Item): ReactNode;
  flex?: number;
  /** Right-aligned, in the monospaced font. */
  isNumeric?: boolean;
  /** Wide enough for a status tag, a CUIT or a document number to stay on one line. */
  noWrap?: boolean;
}

interface CellProps {
  column: Pick<Column<never>, 'flex' | 'isNumeric' | 'noWrap'>;
  variant: TextVariant;
  children: ReactNode;
}

function Cell({ column: { flex = 1, isNumeric, noWrap }, variant, children }: CellProps) {
  if (variant === 'number' && typeof children === 'string') {
    return (
      <View style={[styles.cell, { flex }]}>
        <FittedAmount variant="number" align="right" value={children} />
      </View>
    );
  }
  return (
    <View
      style={[styles.cell, { flex }, isNumeric && styles.numericCell, noWrap && styles.noWrapCell]}
    >
      {typeof children === 'string' || typeof children === 'number' ? (
        <AppText variant={variant} align={isNumeric ? 'right' : 'left'} numberOfLines={2}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

export function TableHeader<Item>({ columns }: { columns: Column<Item>[] }) {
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
  columns: Column<Item>[];
  onPress?(): unknown;
  isSelected?: boolean;
}

export function TableRow<Item>({ item, columns, onPress, isSelected }: TableRowProps<Item>) {
  const cells = (
    <Row gap="md" style={[styles.row, isSelected && styles.selected]}>
      {columns.map((column, index) => {
        const textVariant = index === 0 ? 'strong' : 'body';
        return (
          <Cell
            key={column.title}
            column={column}
            variant={column.isNumeric ? 'number' : textVariant}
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
  // Fits a date, which must not break.
  cell: { minWidth: 96 },
  noWrapCell: { minWidth: 136 },
  numericCell: { alignItems: 'flex-end' },
  selected: { backgroundColor: palette.tint },
});
