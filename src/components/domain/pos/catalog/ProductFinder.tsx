/** The search field, which a barcode scanner also types into. Its results cover `children`. */
import { clamp } from 'es-toolkit';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { parseProductQuery } from '@persiana/domain/pos/parseProductQuery';
import { MessageView, PillButton, Stack } from '@/components/ui';
import { useMisdirectedScan } from '@/hooks/pos/useMisdirectedScan';
import { useSearchedText } from '@/hooks/pos/useSearchedText';
import { useShortcuts } from '@/hooks/pos/useShortcuts';
import { useIsWide } from '@/hooks/useIsWide';
import type { ScanResult } from '@/services/pos/catalogIndex';
import { getLineId, setCartQuantity, useCartStore } from '@/stores/useCartStore';
import { showToast } from '@/stores/useFeedbackStore';
import { ScanField } from '../../scanner/ScanField';
import { CUSTOM_LINE_KEY, type ProductSourceProps } from '../counterProps';
import { ProductList } from './ProductList';
import { UnknownCodeNotice } from './UnknownCodeNotice';

const BARCODE_PATTERN = /^\d{6,}$/;

function adjustLastLine(difference: number): void {
  const line = useCartStore.getState().cart.lines.at(-1);
  if (line) setCartQuantity(getLineId(line), line.quantity + difference);
}

export function ProductFinder({
  children,
  onPickCustom,
  ...catalogProps
}: ProductSourceProps & { children: ReactNode }) {
  const { catalog, scaleFormat } = catalogProps.data;
  const { t } = useTranslation(['pos', 'common']);
  const isWide = useIsWide();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [activeIndex, setActiveIndex] = useState(0);
  const [isChoosing, setIsChoosing] = useState(false);
  const [unknownCode, setUnknownCode] = useState<string | null>(null);

  const { term, quantity } = parseProductQuery(useSearchedText(text));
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

  function pickCustom(searchTerm: string): void {
    changeText('');
    setUnknownCode(null);
    onPickCustom(searchTerm);
  }
  function submitText(submittedText: string): void {
    const query = parseProductQuery(submittedText);
    if (!query.term) return;
    const isSharedSku = catalog.isSharedSku(query.term);
    if (isSharedSku && !isChoosing) return offerChoice(submittedText);
    const scanned = catalog.findByCode(query.term, scaleFormat);
    // A barcode that merely starts another one must not sell that other product.
    const isBarcode = scanned !== null || (BARCODE_PATTERN.test(query.term) && !isSharedSku);
    const variants = isBarcode ? scanned?.variants : catalog.search(query.term)[activeIndex];
    const result = variants && { quantity: query.quantity, ...scanned, variants };
    finishSearch(result ?? null, query.term);
  }

  function submitScan(code: string): void {
    if (catalog.isSharedSku(code)) offerChoice(code);
    else finishSearch(catalog.findByCode(code, scaleFormat), code);
  }

  function moveSelection(step: number): void {
    const resultCount = catalog.search(parseProductQuery(text).term).length;
    setActiveIndex(clamp(activeIndex + step, 0, Math.max(0, resultCount - 1)));
  }
  useMisdirectedScan((barcode) => {
    inputRef.current?.focus();
    submitText(barcode);
  });
  useShortcuts({
    [CUSTOM_LINE_KEY]: () => pickCustom(term || (unknownCode ?? '')),
    Escape: () => changeText(''),
    ArrowDown: text !== '' && (() => moveSelection(1)),
    ArrowUp: text !== '' && (() => moveSelection(-1)),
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
        onChangeText={changeText}
        onSubmit={submitText}
        onScan={submitScan}
      />
      {unknownCode !== null && !results && (
        <UnknownCodeNotice
          code={unknownCode}
          match={catalog.findByCode(unknownCode, scaleFormat)}
          onPick={(match) => finishSearch(match, unknownCode)}
          onPickCustom={() => pickCustom(unknownCode)}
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
              <MessageView icon="search" title={t('common:noResults.title')} body={t('noResults')}>
                <PillButton
                  variant="secondary"
                  label={t('customLine.offer')}
                  onPress={() => pickCustom(term)}
                />
              </MessageView>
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
