import { useTranslation } from 'react-i18next';
import { stockApi, type BranchStock, type StockItem } from '@persiana/contracts/stock';
import { UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { FormSheet, QuantityField } from '@/components/forms';
import { useApiForm } from '@/hooks/useApiForm';

interface MinimumSheetProps {
  item: StockItem;
  stock: BranchStock;
  onClose(): void;
}

export function MinimumSheet({ item, stock, onClose }: MinimumSheetProps) {
  const { t } = useTranslation('stock');
  const form = useApiForm(stockApi.setStockMinimum, {
    defaultValues: { branchId: stock.branchId, variantId: item.variantId, minimum: stock.minimum },
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title={item.name} onClose={onClose}>
      <QuantityField
        form={form}
        name="minimum"
        label={t('minimum.atBranch', { branch: stock.branchName })}
        hint={t('minimum.hint')}
        suffix={UNIT_SYMBOLS[item.unit]}
        autoFocus
        submitsOnEnter
      />
    </FormSheet>
  );
}
