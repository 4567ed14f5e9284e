import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StockItem } from '@persiana/contracts/stock';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { useMisdirectedScan } from '@/hooks/pos/useMisdirectedScan';
import { useWorkspace } from '@/hooks/useWorkspace';
import { findReadyPortion, type LocalVariant, type ScanResult } from '@/services/pos/catalogIndex';
import { queueCountEntry } from '@/services/stockCounts/deviceCountQueue';
import { showToast } from '@/stores/useFeedbackStore';

export function toStockItem({ variantId, productName, attrs, unit }: LocalVariant): StockItem {
  return { variantId, name: formatVariantName(productName, attrs), unit };
}

/**
 * Counts scans, also behind an open sheet. Those that were not counted stay listed until dismissed,
 * because whoever scans a shelf is not looking at the screen.
 */
export function useCountScans(countId: string, findByCode: (code: string) => ScanResult | null) {
  const { t } = useTranslation('stockCounts');
  const { user } = useWorkspace();
  const [unknownCodes, setUnknownCodes] = useState<string[]>([]);
  const [skippedNames, setSkippedNames] = useState<string[]>([]);

  function addUnknownCode(code: string): void {
    setUnknownCodes((codes) => [...codes, code]);
  }

  /** Returns the counted quantity, or null if the variant or the quantity has to be asked for. */
  function countResult(result: ScanResult): number | null {
    const portion = findReadyPortion(result);
    if (!portion) return null;
    const { quantity } = portion;
    const item = toStockItem(result.variants[0]);
    void queueCountEntry(user.id, item, { countId, mode: 'add', quantity });
    return quantity;
  }

  function submitScanInSheet(code: string): void {
    const result = findByCode(code);
    if (!result) {
      addUnknownCode(code);
      return showToast(t('unknownCodes', { count: 1, code }));
    }
    const quantity = countResult(result);
    if (quantity === null) {
      const name = result.variants[0].productName;
      setSkippedNames((names) => [...names, name]);
      return showToast(t('skippedScans', { count: 1, name }));
    }
    const { name, unit } = toStockItem(result.variants[0]);
    showToast(t('countedInSheet', { name, quantity: formatQuantityWithUnit(quantity, unit) }));
  }

  useMisdirectedScan({
    isProductCode: (code) => findByCode(code) !== null,
    onScan: submitScanInSheet,
  });

  return {
    unknownCodes,
    skippedNames,
    addUnknownCode,
    countResult,
    submitScanInSheet,
    dismissUnknownCodes: () => setUnknownCodes([]),
    dismissSkippedNames: () => setSkippedNames([]),
  };
}
