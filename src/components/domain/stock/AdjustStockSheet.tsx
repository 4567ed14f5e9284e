import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  stockApi,
  type BranchStock,
  type StockItem,
  type StockLot,
} from '@persiana/contracts/stock';
import { formatQuantityWithUnit, UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import {
  ADJUSTMENT_REASONS,
  STOCK_MOVEMENT_REASON_LABELS,
} from '@persiana/domain/stock/movementReasons';
import { ChoiceField, DateField, FormSheet, QuantityField, TextField } from '@/components/forms';
import { AppText, Columns, SelectBox } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { showToast } from '@/stores/useFeedbackStore';
import { formatLotName, joinDetails } from './stockText';

interface AdjustStockSheetProps {
  item: StockItem;
  stock: BranchStock;
  onClose(): void;
}

export function AdjustStockSheet({ item, stock, onClose }: AdjustStockSheetProps) {
  const { t } = useTranslation('stock');
  const lots = stock.lots.filter((lot) => lot.onHand !== 0);
  const firstLot: StockLot | undefined = lots[0];
  // Null stands for a lot that the branch does not have yet.
  const [lotId, setLotId] = useState(firstLot?.id ?? null);
  const form = useApiForm(stockApi.adjustStock, {
    defaultValues: {
      branchId: stock.branchId,
      variantId: item.variantId,
      batchCode: firstLot?.batchCode,
      expiry: firstLot?.expiry,
      direction: firstLot && firstLot.onHand > 0 ? 'remove' : 'add',
    },
    onSuccess() {
      showToast(t('adjust.saved'));
      onClose();
    },
  });
  const direction = useWatch({ control: form.control, name: 'direction' });
  const reasons = ADJUSTMENT_REASONS.filter(
    (reason) => direction === 'remove' || reason === 'correction',
  );

  function selectLot(id: string | null): void {
    const lot = lots.find((candidate) => candidate.id === id);
    setLotId(id);
    form.setValue('batchCode', lot?.batchCode ?? null);
    form.setValue('expiry', lot?.expiry ?? null);
    if (!lot) form.setValue('direction', 'add');
  }

  const lotOptions = lots.map((lot) => ({
    value: lot.id,
    label: formatLotName(lot),
    description: t('adjust.inLot', { quantity: formatQuantityWithUnit(lot.onHand, item.unit) }),
  }));
  return (
    <FormSheet
      form={form}
      title={t('adjust.title')}
      submitLabel={t('adjust.submit')}
      onClose={onClose}
    >
      <AppText color="muted">{joinDetails([item.name, stock.branchName])}</AppText>
      {firstLot && (
        <SelectBox
          label={t('lot')}
          hint={lotOptions.find((option) => option.value === lotId)?.description}
          options={[...lotOptions, { value: null, label: t('adjust.newLot') }]}
          value={lotId}
          onChange={selectLot}
        />
      )}
      {lotId === null && (
        <Columns>
          <TextField form={form} name="batchCode" label={t('batchCode')} isOptional />
          <DateField form={form} name="expiry" label={t('expiry.label')} isOptional />
        </Columns>
      )}
      <Columns minWidth={165}>
        <ChoiceField
          form={form}
          name="direction"
          label={t('adjust.direction')}
          options={[
            { value: 'remove', label: t('adjust.remove') },
            { value: 'add', label: t('adjust.add') },
          ]}
        />
        <QuantityField
          form={form}
          name="quantity"
          label={t('quantity')}
          suffix={UNIT_SYMBOLS[item.unit]}
        />
      </Columns>
      <ChoiceField
        form={form}
        name="reason"
        label={t('adjust.reason')}
        options={reasons.map((value) => ({ value, label: STOCK_MOVEMENT_REASON_LABELS[value] }))}
      />
      <TextField form={form} name="note" label={t('note')} isOptional />
    </FormSheet>
  );
}
