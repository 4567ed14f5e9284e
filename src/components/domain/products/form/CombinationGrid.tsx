/** A column per value of the first option and a row per combination of the others. A ticked cell is a variant. */
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { listCombinations, toggleCombination } from '@persiana/domain/catalog/variantGrid';
import {
  formatAttributes,
  getAttributesKey,
  type VariantAttributes,
} from '@persiana/domain/catalog/variantName';
import { AppText, FieldFrame, Icon, Row, Stack } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { metrics, palette, radius } from '@/theme';
import type { VariantGridEditor } from './useVariantGrid';

export function CombinationGrid({ grid }: { grid: VariantGridEditor }) {
  const { t } = useTranslation('products');
  const columns = listCombinations(grid.options.slice(0, 1));
  const rows = listCombinations(grid.options.slice(1));
  const variantKeys = new Set(grid.rows.map(({ attrs }) => getAttributesKey(attrs)));
  const toggleCell = useAction(async (attrs: VariantAttributes) =>
    grid.applyEdit((current, createVariant) => toggleCombination(current, attrs, createVariant)),
  );

  function renderCell(attrs: VariantAttributes) {
    const key = getAttributesKey(attrs);
    const isChecked = variantKeys.has(key);
    return (
      <TouchableRipple
        key={key}
        role="checkbox"
        aria-label={formatAttributes(attrs)}
        aria-checked={isChecked}
        borderless
        onPress={() => void toggleCell.run(attrs)}
        style={[styles.column, styles.cell, isChecked && styles.checked]}
      >
        <Icon name={isChecked ? 'checkmark' : 'add'} color={isChecked ? 'onBrand' : 'muted'} />
      </TouchableRipple>
    );
  }

  return (
    <FieldFrame label={t('variants.grid')}>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <Stack gap="xs" align="flex-end">
          <Row gap="xs">
            {columns.map(formatAttributes).map((value) => (
              <AppText
                key={value}
                variant="tag"
                color="muted"
                align="center"
                numberOfLines={2}
                style={styles.column}
              >
                {value}
              </AppText>
            ))}
          </Row>
          {rows.map((row) => (
            <Row key={getAttributesKey(row)} gap="xs">
              <AppText variant="label" numberOfLines={2} style={styles.rowHeader}>
                {formatAttributes(row)}
              </AppText>
              {columns.map((column) => renderCell({ ...column, ...row }))}
            </Row>
          ))}
        </Stack>
      </ScrollView>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  rowHeader: { width: 84 },
  column: { width: 54 },
  cell: {
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.brandLine,
  },
  checked: { backgroundColor: palette.brand, borderColor: palette.brand },
});
