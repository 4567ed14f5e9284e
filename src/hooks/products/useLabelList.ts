import { unionBy } from 'es-toolkit';
import { useState } from 'react';
import type { InputOf } from '@persiana/contracts/core/endpoint';
import { labelsApi, type LabelVariant } from '@persiana/contracts/labels';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { i18n } from '@/i18n';
import { callApi } from '@/services/api/callApi';
import { showToast } from '@/stores/useFeedbackStore';
import { useAction } from '../useAction';
import { useSendCommand } from '../useSendCommand';
import { useWorkspace } from '../useWorkspace';

type LabelSelection = Omit<InputOf<typeof labelsApi.listLabelVariants>, 'branchId'>;

export interface LabelItem extends LabelVariant {
  copyCount: number;
}

export type LabelList = ReturnType<typeof useLabelList>;

/** The variants to label, and how many copies of each. */
export function useLabelList() {
  const { branch } = useWorkspace();
  const [items, setItems] = useState<LabelItem[]>([]);
  const requestBarcodes = useSendCommand(labelsApi.generateBarcodes);
  const idsWithoutBarcode = items.filter(({ barcode }) => !barcode).map(({ id }) => id);

  function addVariants(variants: LabelVariant[]): void {
    const added = variants.map((variant) => ({ ...variant, copyCount: 1 }));
    setItems((current) => unionBy(current, added, ({ id }) => id));
  }

  /** A count of zero removes the item. */
  function setCopyCount(id: string, copyCount: number): void {
    setItems((current) =>
      current
        .map((item) => (item.id === id ? { ...item, copyCount } : item))
        .filter((item) => item.copyCount > 0),
    );
  }

  /** Items with no stock are removed. */
  function setCopyCountsFromStock(): void {
    setItems((current) =>
      current
        .filter((item) => item.available > 0)
        .map((item) => ({ ...item, copyCount: Math.ceil(item.available / ONE_UNIT) })),
    );
  }

  const addSelection = useAction(async (selection: LabelSelection) => {
    const input = { ...selection, branchId: branch.id };
    const { items: variants, isTruncated } = await callApi(labelsApi.listLabelVariants, input);
    addVariants(variants);
    if (isTruncated) showToast(i18n.t('products:labels.truncated'));
    if (variants.length === 0) showToast(i18n.t('products:labels.noneFound'));
  });

  const generateBarcodes = useAction(async () => {
    const { barcodes } = await requestBarcodes({ variantIds: idsWithoutBarcode });
    setItems((current) =>
      current.map((item) => ({ ...item, barcode: barcodes[item.id] ?? item.barcode })),
    );
  });

  return {
    items,
    missingBarcodeCount: idsWithoutBarcode.length,
    addVariants,
    setCopyCount,
    setCopyCountsFromStock,
    addSelection,
    generateBarcodes,
  };
}
