import { clamp } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { parseProductQuery, type ProductQuery } from '@persiana/domain/pos/parseProductQuery';
import { i18n } from '@/i18n';
import type { ScanResult } from '@/services/pos/catalogIndex';
import { useCartStore } from '@/stores/useCartStore';
import { showToast } from '@/stores/useFeedbackStore';
import type { CounterData } from './useCounterData';
import { useSearchedText } from './useSearchedText';

const BARCODE_PATTERN = /^\d{6,}$/;
/** A scan that was appended to a half-typed search. The asterisk of a multiplier is not one. */
const APPENDED_BARCODE_PATTERN = /[^\d*](\d{8,})$/;

/** The state of the counter's search field, and what a submitted text or a scan selects. */
export function useProductSearch(
  { catalog, scaleFormat }: CounterData,
  onPick: (result: ScanResult) => void,
) {
  const [text, setText] = useState('');
  const [activeIndex, setActiveIndex] = useState(0);
  const [isChoosing, setIsChoosing] = useState(false);
  const [unmatchedQuery, setUnmatchedQuery] = useState<ProductQuery | null>(null);
  const query = parseProductQuery(useSearchedText(text));
  const { term } = query;
  const results = useMemo(() => (term ? catalog.search(term) : null), [catalog, term]);

  useEffect(() => useCartStore.subscribe(({ receipt }) => receipt && setUnmatchedQuery(null)), []);

  function changeText(nextText: string): void {
    setText(nextText);
    setActiveIndex(0);
    setIsChoosing(false);
  }

  function clearSearch(): void {
    changeText('');
    setUnmatchedQuery(null);
  }

  function pickResult(result: ScanResult, { quantity }: ProductQuery): void {
    clearSearch();
    onPick({ quantity, ...result });
  }

  function offerChoice(searchedText: string): void {
    setText(searchedText);
    setIsChoosing(true);
    showToast(i18n.t('pos:sharedSku'));
  }

  // A match leaves an earlier unknown code on screen, or that item could leave the shop unpaid.
  function submitCode(codeQuery: ProductQuery): void {
    const result = catalog.findByCode(codeQuery.term, scaleFormat);
    changeText('');
    if (result) onPick({ quantity: codeQuery.quantity, ...result });
    else setUnmatchedQuery(codeQuery);
  }

  function submitText(submittedText: string): void {
    const submitted = parseProductQuery(submittedText);
    if (!submitted.term) return;
    const isSharedSku = catalog.isSharedSku(submitted.term);
    if (isSharedSku && !isChoosing) return offerChoice(submittedText);
    // A barcode that merely starts another one must not sell that other product.
    const isCode =
      catalog.findByCode(submitted.term, scaleFormat) !== null ||
      (BARCODE_PATTERN.test(submitted.term) && !isSharedSku);
    const variants = isCode ? undefined : catalog.search(submitted.term)[activeIndex];
    if (variants) return pickResult({ variants }, submitted);
    const appendedBarcode = isCode ? undefined : APPENDED_BARCODE_PATTERN.exec(submitted.term)?.[1];
    const isAppended = appendedBarcode && catalog.findByCode(appendedBarcode, scaleFormat);
    submitCode(isAppended ? { ...submitted, term: appendedBarcode } : submitted);
  }

  function submitScan(code: string): void {
    if (catalog.isSharedSku(code)) offerChoice(code);
    else submitCode({ term: code });
  }

  function moveSelection(step: number): void {
    const resultCount = catalog.search(parseProductQuery(text).term).length;
    setActiveIndex(clamp(activeIndex + step, 0, Math.max(0, resultCount - 1)));
  }

  return {
    text,
    query,
    results,
    activeIndex,
    unmatchedQuery,
    changeText,
    clearSearch,
    pickResult,
    submitText,
    submitScan,
    moveSelection,
  };
}
