import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Columns, IconAction, Row, Stack } from '@/components/ui';
import { palette, space } from '@/theme';

interface RemovableRowProps {
  /** Of the remove button. */
  label: string;
  minWidth: number;
  onRemove(): void;
  children: ReactNode;
}

/** The fields of one item of a list, with the button that removes it. */
export function RemovableRow({ label, minWidth, onRemove, children }: RemovableRowProps) {
  return (
    <Row align="flex-start" style={styles.row}>
      <Stack fill>
        <Columns minWidth={minWidth}>{children}</Columns>
      </Stack>
      <View style={styles.belowLabel}>
        <IconAction
          variant="plain"
          icon="trash-outline"
          color="bad"
          label={label}
          onPress={onRemove}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderTopColor: palette.line, borderTopWidth: 1, paddingTop: space.md },
  belowLabel: { paddingTop: space.xl },
});
