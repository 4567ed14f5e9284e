import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui';
import type { VariantGroup } from '@/services/pos/catalogIndex';
import { space } from '@/theme';
import type { CatalogProps } from '../counterProps';
import { describeVariants } from './describeVariants';
import { ProductCard } from './ProductCard';

const MIN_TILE_WIDTH = 240;

interface ProductListProps extends CatalogProps {
  groups: VariantGroup[];
  empty: ReactElement;
  isGrid?: boolean;
  /** The result that Enter adds. */
  activeIndex?: number;
}

export function ProductList(props: ProductListProps) {
  const { data, priceListId, onPick, groups, empty, isGrid = false, activeIndex } = props;
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<VariantGroup>>(null);
  const [width, setWidth] = useState(2 * MIN_TILE_WIDTH);
  const columnCount = isGrid ? Math.max(1, Math.floor(width / MIN_TILE_WIDTH)) : 1;

  useEffect(() => {
    if (activeIndex) void listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5 });
    else if (activeIndex === 0) listRef.current?.scrollToTop();
  }, [activeIndex]);

  // Rows behind another screen measure zero, so FlashList would mount the whole catalog.
  if (!isFocused) return null;
  return (
    <Stack
      fill
      style={styles.list}
      // A screen behind another one measures zero.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <FlashList
        // FlashList keeps its old row heights when the number of columns changes.
        key={columnCount}
        ref={listRef}
        data={groups}
        numColumns={columnCount}
        keyExtractor={([first]) => first.productId}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={empty}
        renderItem={({ item: variants, index }) => (
          <ProductCard
            {...describeVariants(variants, data, priceListId)}
            variants={variants}
            isTile={isGrid}
            isActive={index === activeIndex}
            onPress={() => onPick({ variants })}
          />
        )}
      />
    </Stack>
  );
}

// Cancels the margin of the cards at the edges.
const styles = StyleSheet.create({ list: { marginHorizontal: -space.xs } });
