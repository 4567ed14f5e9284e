/** The search field, which a barcode scanner also types into. Its results cover `children`. */
import { clamp } from 'es-toolkit';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { parseProductQuery } from '@persiana/domain/pos/parseProductQuery';
import { MessageView, Row, SearchBox, Stack } from '@/components/ui';
import { useMisdirectedScan } from '@/hooks/pos/useMisdirectedScan';
import { useShortcuts } from '@/hooks/pos/useShortcuts';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsWide } from '@/hooks/useIsWide';
import type { ScanResult } from '@/services/pos/catalogIndex';
import { setCartQuantity, useCartStore } from '@/stores/useCartStore';
import { showToast } from '@/stores/useFeedbackStore';
import { ScanButton } from '../../scanner/ScanButton';
import { ProductList, type CatalogProps } from './ProductList';
import { UnknownCodeNotice } from './UnknownCodeNotice';

/** Longer than the gap between a scanner's keystrokes, so that a scan never runs a search. */
const NUMBER_SEARCH_DELAY_MS = 250;
const BARCODE_PATTERN = /^\d{6,}$/;

function adjustLastLine(difference: number): void {
  const line = useCartStore.getState().cart.lines.at(-1);
  if (line) setCartQuantity(line.variantId, line.quantity + difference);
}

export function ProductFinder({
  children,
  ...catalogProps
}: CatalogProps & { children: ReactNode }) {
  const { catalog, scaleFormat } = catalogProps.data;
  const { t } = useTranslation(['pos', 'common']);
  const isWide = useIsWide();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [activeIndex, setActiveIndex] = useState(0);
  const [isChoosing, setIsChoosing] = useState(false);
  const [unknownCode, setUnknownCode] = useState<string | null>(null);

  const delayedText = useDebouncedValue(text, /^\d+$/.test(text) ? NUMBER_SEARCH_DELAY_MS : 0);
  const { term, quantity } = parseProductQuery(text && delayedText);
  const results = useMemo(() => (term ? catalog.search(term) : null), [catalog, term]);

  function changeText(nextText: string): void {
    setText(nextText);
    setActiveIndex(0);
    setIsChoosing(false);
  }

  function offerChoice(searchedText: string): void {
    setText(searchedText);
    setIsChoosing(true);
    showToast(t('sharedSku'));
  }

  function finishSearch(result: ScanResult | null, searchedText: string): void {
    changeText('');
    setUnknownCode(result ? null : searchedText);
    if (result) catalogProps.onPick(result);
  }

  // Takes the field's own text, because a scanner's Enter can arrive before the state catches up.
  function submitText(submittedText: string): void {
    const query = parseProductQuery(submittedText);
    if (!query.term) return;
    const isSharedSku = catalog.isSharedSku(query.term);
    if (isSharedSku && !isChoosing) return offerChoice(submittedText);
    const scanned = catalog.findByCode(query.term, scaleFormat);
    // A barcode that merely starts another one must not sell that other product.
    const isBarcode = scanned !== null || (BARCODE_PATTERN.test(query.term) && !isSharedSku);
    const variants = isBarcode ? scanned?.variants : catalog.search(query.term)[activeIndex];
    const result = variants && { variants, quantity: scanned?.quantity ?? query.quantity };
    finishSearch(result ?? null, query.term);
  }

  function submitCameraScan(code: string): void {
    if (catalog.isSharedSku(code)) offerChoice(code);
    else finishSearch(catalog.findByCode(code, scaleFormat), code);
  }

  const focusInput = () => inputRef.current?.focus();
  function moveSelection(step: number): void {
    const resultCount = catalog.search(parseProductQuery(text).term).length;
    setActiveIndex(clamp(activeIndex + step, 0, Math.max(0, resultCount - 1)));
  }
  useMisdirectedScan((barcode) => {
    focusInput();
    submitText(barcode);
  });
  useShortcuts({
    F2: focusInput,
    Character: focusInput,
    Escape: () => changeText(''),
    ArrowDown: text !== '' && (() => moveSelection(1)),
    ArrowUp: text !== '' && (() => moveSelection(-1)),
    '+': () => adjustLastLine(ONE_UNIT),
    '-': () => adjustLastLine(-ONE_UNIT),
    Delete: () => adjustLastLine(-Infinity),
  });

  return (
    <Stack fill>
      <Row>
        <Stack fill>
          <SearchBox
            ref={inputRef}
            label={t('search')}
            autoFocus={isWide}
            blurOnSubmit={false}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
          />
        </Stack>
        <ScanButton onScan={submitCameraScan} />
      </Row>
      {unknownCode !== null && !results && (
        <UnknownCodeNotice
          code={unknownCode}
          match={catalog.findByCode(unknownCode, scaleFormat)}
          onPick={(match) => finishSearch(match, unknownCode)}
          onDismiss={() => setUnknownCode(null)}
        />
      )}
      <Stack fill>
        {results && (
          <ProductList
            {...catalogProps}
            groups={results}
            activeIndex={isWide ? activeIndex : undefined}
            onPick={({ variants }) => finishSearch({ variants, quantity }, term)}
            empty={
              <MessageView
                icon="search"
                title={t('common:noResults.title')}
                body={t('noResults')}
              />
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
