import { useTranslation } from 'react-i18next';
import { isPriceListRestricted } from '@persiana/domain/pos/listSaleOverrides';
import { PillButton, SelectBox, Sheet, SwitchRow } from '@/components/ui';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';
import { updateCart } from '@/stores/useCartStore';
import type { CounterSheetProps } from '../counterProps';

export function SaleOptionsSheet({ data, sale, onClose }: CounterSheetProps) {
  const { t } = useTranslation('pos');
  const { user } = useWorkspace();
  const canOverride = usePermission('sales.override');
  const priceListOptions = data.priceLists.map((priceList) => {
    const isRestricted = isPriceListRestricted(priceList, sale.customer?.priceListId ?? null);
    const description = isRestricted && !canOverride ? t('needsPin') : undefined;
    return { value: priceList.id, label: priceList.name, description };
  });

  return (
    <Sheet
      title={t('options.title')}
      onClose={onClose}
      footer={<PillButton label={t('options.done')} onPress={onClose} />}
    >
      <SelectBox
        label={t('options.seller')}
        options={data.sellers.map(({ id, name }) => ({ value: id, label: name }))}
        value={sale.cart.sellerId ?? user.id}
        onChange={(sellerId) => updateCart({ sellerId })}
      />
      <SelectBox
        label={t('options.priceList')}
        options={priceListOptions}
        value={(sale.priceList ?? data.priceLists[0])?.id}
        onChange={(priceListId) => updateCart({ priceListId })}
      />
      <SwitchRow
        label={t('options.invoice')}
        hint={t('options.invoiceHint')}
        value={sale.cart.issuesInvoice}
        onChange={(issuesInvoice) => updateCart({ issuesInvoice })}
      />
    </Sheet>
  );
}
