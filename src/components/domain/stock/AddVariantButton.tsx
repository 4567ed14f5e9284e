import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { productsApi, type VariantMatch } from '@persiana/contracts/products';
import { getBarcodeKey } from '@persiana/domain/catalog/barcode';
import { formatAttributes } from '@persiana/domain/catalog/variantName';
import { PillButton, Row } from '@/components/ui';
import { useMisdirectedScan } from '@/hooks/pos/useMisdirectedScan';
import { describeError } from '@/services/api/ApiError';
import { callApi } from '@/services/api/callApi';
import { showToast } from '@/stores/useFeedbackStore';
import { VariantSearchSheet } from '../products/VariantSearchSheet';
import { ScanButton } from '../scanner/ScanButton';

interface AddVariantButtonProps {
  /** The branch whose stock the search shows. */
  branchId: string;
  onPick(variant: VariantMatch): void;
}

export function AddVariantButton({ branchId, onPick }: AddVariantButtonProps) {
  const { t } = useTranslation('stock');
  const [isSearching, setIsSearching] = useState(false);

  async function pickByBarcode(barcode: string): Promise<void> {
    const { items } = await callApi(productsApi.searchVariants, { branchId, search: barcode });
    const variant = items.find(
      (item) => getBarcodeKey(item.barcode ?? '') === getBarcodeKey(barcode),
    );
    if (!variant) return showToast(t('lines.unknownBarcode', { barcode }));
    onPick(variant);
    showToast(t('lines.added', { name: variant.name }));
  }

  // Not `useAction`, which would drop a scan made while the previous one is being looked up.
  function submitScan(barcode: string): void {
    pickByBarcode(barcode).catch((error) => showToast(describeError(error)));
  }

  // Only the server knows these codes, so a scan is told from typing by its length and pace.
  useMisdirectedScan({ isProductCode: () => false, onScan: submitScan });

  function pickSearched(variant: VariantMatch): void {
    onPick(variant);
    // Sizes and colours are added several at a time, so the search stays open after one.
    if (formatAttributes(variant.attrs)) showToast(t('lines.added', { name: variant.name }));
    else setIsSearching(false);
  }

  return (
    <Row>
      <PillButton
        fill
        variant="secondary"
        icon="add"
        label={t('lines.add')}
        onPress={() => setIsSearching(true)}
      />
      <ScanButton onScan={submitScan} />
      {isSearching && (
        <VariantSearchSheet
          branchId={branchId}
          onPick={pickSearched}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Row>
  );
}
