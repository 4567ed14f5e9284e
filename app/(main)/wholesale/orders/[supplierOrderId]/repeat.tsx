import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import { OrderFormPage } from '@/components/domain/wholesale/catalog/OrderFormPage';
import { repriceDraft } from '@/components/domain/wholesale/catalog/orderDraft';
import { FormLoader } from '@/components/forms';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function RepeatSupplierOrderScreen() {
  const { t } = useTranslation('wholesale');
  const { supplierOrderId } = useLocalSearchParams<{ supplierOrderId: string }>();
  const orderQuery = useApiQuery(wholesaleApi.getSupplierOrder, { supplierOrderId });
  const { affiliationId = '', lines = [] } = orderQuery.data ?? {};
  const quote = useApiQuery(
    wholesaleApi.quoteSupplierItems,
    { affiliationId, variantIds: lines.map((line) => line.variantId) },
    { enabled: lines.length > 0 },
  );
  return (
    <FormLoader
      query={orderQuery.data ? quote : { ...orderQuery, data: undefined }}
      title={t('orders.repeat')}
      parent={`/wholesale/orders/${supplierOrderId}`}
      permission="wholesale.manage"
    >
      {({ items }) => {
        const draft = repriceDraft(lines, items);
        return (
          <OrderFormPage
            affiliationId={affiliationId}
            initialDraft={draft}
            droppedLineCount={lines.length - draft.length}
          />
        );
      }}
    </FormLoader>
  );
}
