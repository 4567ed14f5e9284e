/** Spacing primitives, so that screens need few styles of their own. */
import { Children, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { space } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({ gap = 'md', fill, align, justify, style, ...props }: StackProps) {
  const gapSize = gap === 'none' ? 0 : space[gap];
  const layout = {
    // Not the `gap` shorthand, which in a browser would win over a `rowGap` in `style`.
    rowGap: gapSize,
    columnGap: gapSize,
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({ wrap, style, ...props }: RowProps) {
  return (
    <Stack gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

interface ColumnsProps extends Pick<StackProps, 'gap' | 'children'> {
  minWidth?: number;
}

/** Equal columns that wrap when one would be narrower than `minWidth` at the default text size. */
export function Columns({ minWidth = 240, gap = 'md', children }: ColumnsProps) {
  const flexBasis = minWidth * useFontScale();
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={[styles.column, { flexBasis }]}
        >
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
