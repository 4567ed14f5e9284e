/** Best sellers and categories, for goods that have no barcode. */
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PillButton, Row, ToggleChip } from '@/components/ui';
import { useShortcutLabel } from '@/hooks/pos/useShortcutLabel';
import { useIsWide } from '@/hooks/useIsWide';
import { NoProductsView } from '../../products/NoProductsView';
import { CUSTOM_LINE_KEY, type ProductSourceProps } from '../counterProps';
import { ProductList } from './ProductList';

const BEST_SELLERS = 'bestSellers';
const ALL_PRODUCTS = 'all';
/** With fewer, a new shop would open on an almost empty list. */
const MIN_BEST_SELLERS = 6;

export const CatalogBrowser = memo(function CatalogBrowser(props: ProductSourceProps) {
  const { catalog, categories, bestSellerIds } = props.data;
  const { t } = useTranslation('pos');
  const isWide = useIsWide();
  const getShortcutLabel = useShortcutLabel();
  const [chosenId, setChosenId] = useState<string>();

  const bestSellers = useMemo(
    () => catalog.listByProductIds(bestSellerIds),
    [catalog, bestSellerIds],
  );
  const filters = [
    ...(bestSellers.length >= MIN_BEST_SELLERS
      ? [{ id: BEST_SELLERS, name: t('bestSellers') }]
      : []),
    { id: ALL_PRODUCTS, name: t('allProducts') },
    ...categories,
  ];
  const filterId = (filters.find(({ id }) => id === chosenId) ?? filters[0])?.id ?? ALL_PRODUCTS;
  const groups = useMemo(() => {
    if (filterId === BEST_SELLERS) return bestSellers;
    return filterId === ALL_PRODUCTS ? catalog.listAll() : catalog.listByCategory(filterId);
  }, [catalog, bestSellers, filterId]);

  return (
    <>
      <Row align="flex-start">
        <PillButton
          variant="secondary"
          icon="add"
          label={t('customLine.open')}
          shortcut={getShortcutLabel(CUSTOM_LINE_KEY)}
          onPress={() => props.onPickCustom({ term: '' })}
        />
        {filters.length > 1 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={isWide}
            keyboardShouldPersistTaps="handled"
            style={styles.filters}
          >
            <Row role="radiogroup" aria-label={t('categories')}>
              {filters.map(({ id, name }) => (
                <ToggleChip
                  key={id}
                  role="radio"
                  label={name}
                  isSelected={id === filterId}
                  onPress={() => setChosenId(id)}
                />
              ))}
            </Row>
          </ScrollView>
        )}
      </Row>
      <ProductList
        key={filterId}
        {...props}
        groups={groups}
        isGrid={isWide}
        empty={<NoProductsView />}
      />
    </>
  );
});

const styles = StyleSheet.create({ filters: { flex: 1 } });
