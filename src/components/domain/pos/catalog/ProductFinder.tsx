/** The search field, which a barcode scanner also types into. Its results cover `children`. */
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import type { ProductQuery } from '@persiana/domain/pos/parseProductQuery';
import { NoResultsView, PillButton, Stack } from '@/components/ui';
import { useMisdirectedScan } from '@/hooks/pos/useMisdirectedScan';
import { useProductSearch } from '@/hooks/pos/useProductSearch';
import { useShortcuts } from '@/hooks/pos/useShortcuts';
import { useHasKeyboard } from '@/hooks/useHasKeyboard';
import { addScanInSheet } from '@/services/pos/addScanInSheet';
import { getLineId, setCartQuantity, useCartStore } from '@/stores/useCartStore';
import { ScanField } from '../../scanner/ScanField';
import { CUSTOM_LINE_KEY, type ProductSourceProps } from '../counterProps';
import { ProductList } from './ProductList';
import { UnknownCodeNotice } from './UnknownCodeNotice';

function adjustLastLine(difference: number): void {
  const line = useCartStore.getState().cart.lines.at(-1);
  if (line) setCartQuantity(getLineId(line), line.quantity + difference);
}

export function ProductFinder(props: ProductSourceProps & { children: ReactNode }) {
  const { data, priceListId, onPick, onPickCustom, children } = props;
  const { t } = useTranslation('pos');
  const hasKeyboard = useHasKeyboard();
  const inputRef = useRef<TextInput>(null);
  const search = useProductSearch(data, onPick);
  const { text, query, results, unmatchedQuery } = search;

  function pickCustom(customQuery: ProductQuery): void {
    search.clearSearch();
    onPickCustom(customQuery);
  }

  const findByCode = (code: string) => data.catalog.findByCode(code, data.scaleFormat);
  const submitScanInSheet = (code: string) => addScanInSheet(code, findByCode(code), onPick);

  useMisdirectedScan({
    isProductCode: (code) => findByCode(code) !== null,
    onScan(code, kind) {
      // A cart line's quantity is the only guarded field outside a sheet.
      if (kind !== 'cartQuantity') return submitScanInSheet(code);
      // On a touch screen, focusing the search field would keep the soft keyboard over the cart.
      if (hasKeyboard) inputRef.current?.focus();
      search.submitScan(code);
    },
  });
  useShortcuts({
    [CUSTOM_LINE_KEY]: () => pickCustom(results ? query : (unmatchedQuery ?? query)),
    Escape: search.clearSearch,
    ArrowDown: text !== '' && (() => search.moveSelection(1)),
    ArrowUp: text !== '' && (() => search.moveSelection(-1)),
    '+': () => adjustLastLine(ONE_UNIT),
    '-': () => adjustLastLine(-ONE_UNIT),
    Delete: () => adjustLastLine(-Infinity),
  });

  return (
    <Stack fill>
      <ScanField
        inputRef={inputRef}
        label={t('search')}
        value={text}
        onChangeText={search.changeText}
        onSubmit={search.submitText}
        onScan={search.submitScan}
        onScanInSheet={submitScanInSheet}
      />
      {unmatchedQuery && !results && (
        <UnknownCodeNotice
          code={unmatchedQuery.term}
          match={findByCode(unmatchedQuery.term)}
          onPick={(match) => search.pickResult(match, unmatchedQuery)}
          onPickCustom={() => pickCustom(unmatchedQuery)}
          onDismiss={search.clearSearch}
        />
      )}
      <Stack fill>
        {results && (
          <ProductList
            data={data}
            priceListId={priceListId}
            groups={results}
            activeIndex={hasKeyboard ? search.activeIndex : undefined}
            onPick={(result) => search.pickResult(result, query)}
            empty={
              <NoResultsView hint={t('noResults')}>
                <PillButton
                  variant="secondary"
                  label={t('customLine.offer')}
                  onPress={() => pickCustom(query)}
                />
              </NoResultsView>
            }
          />
        )}
        <Stack fill aria-hidden={results !== null} style={results && styles.covered}>
          {children}
        </Stack>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Keeps its size, so that the list under the results is not laid out again.
  covered: { ...StyleSheet.absoluteFill, opacity: 0, zIndex: -1 },
});
