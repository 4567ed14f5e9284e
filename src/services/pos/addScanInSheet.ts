import { formatVariantName } from '@persiana/domain/catalog/variantName';
import { i18n } from '@/i18n';
import { useCartStore } from '@/stores/useCartStore';
import { showToast } from '@/stores/useFeedbackStore';
import { findReadyPortion, type ScanResult } from './catalogIndex';

/** A sale that is being authorized, charged or shown as a receipt takes no more products. */
function isCartLocked(): boolean {
  const { cart, isAuthorizing, isConfirming, receipt } = useCartStore.getState();
  return isAuthorizing || isConfirming || cart.pendingCharge !== null || receipt !== null;
}

/** Adds a product behind the open sheet if it can. Either way a toast says so, as the cart is covered. */
export function addScanInSheet(
  code: string,
  result: ScanResult | null,
  onPick: (result: ScanResult) => void,
): void {
  if (!result) return showToast(i18n.t('pos:scanInSheet.notFound', { code }));
  const [{ productName, attrs }] = result.variants;
  if (isCartLocked() || !findReadyPortion(result)) {
    return showToast(i18n.t('pos:scanInSheet.refused', { name: productName }));
  }
  onPick(result);
  showToast(i18n.t('pos:scanInSheet.added', { name: formatVariantName(productName, attrs) }));
}
