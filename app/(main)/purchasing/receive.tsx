import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { purchasingApi } from '@persiana/contracts/purchasing';
import { ReceiptFormPage } from '@/components/domain/purchasing/ReceiptFormPage';
import { groupPurchases } from '@/components/domain/purchasing/restockLines';
import { FormLoader } from '@/components/forms';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';

function RestockReceiptPage({ groupKey, supplierId }: { groupKey: string; supplierId?: string }) {
  const { t } = useTranslation('purchasing');
  const { branch } = useWorkspace();
  const query = useApiQuery(purchasingApi.listRestockItems, { branchId: branch.id, supplierId });
  return (
    <FormLoader query={query} title={t('receive')} parent="/purchasing" permission="stock.manage">
      {({ items }) => <ReceiptFormPage restockLines={groupPurchases(items)[groupKey]} />}
    </FormLoader>
  );
}

export default function ReceiveGoodsScreen() {
  const { restockGroup, supplierId } = useLocalSearchParams<{
    restockGroup?: string;
    supplierId?: string;
  }>();
  if (!restockGroup) return <ReceiptFormPage />;
  return <RestockReceiptPage groupKey={restockGroup} supplierId={supplierId} />;
}
