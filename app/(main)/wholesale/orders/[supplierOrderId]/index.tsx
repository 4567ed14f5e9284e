import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SupplierOrderView } from '@/components/domain/wholesale/orders/SupplierOrderView';
import { Page } from '@/components/ui';

export default function SupplierOrderScreen() {
  const { t } = useTranslation('wholesale');
  const { supplierOrderId } = useLocalSearchParams<{ supplierOrderId: string }>();
  return (
    <Page
      isNarrow
      title={t('orders.title')}
      parent="/wholesale?tab=orders"
      permission="wholesale.manage"
    >
      <SupplierOrderView supplierOrderId={supplierOrderId} />
    </Page>
  );
}
