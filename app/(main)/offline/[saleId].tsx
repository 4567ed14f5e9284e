import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { QueuedSaleDetail } from '@/components/domain/offline/QueuedSaleDetail';
import { SendQueueButton } from '@/components/domain/offline/SendQueueButton';
import { Page } from '@/components/ui';
import { useSendableSales } from '@/hooks/pos/useSendableSales';

export default function QueuedSaleScreen() {
  const { t } = useTranslation('offline');
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  const sale = useSendableSales().sales.find(({ id }) => id === saleId);
  if (!sale) return <Redirect href="/offline" />;
  return (
    <Page
      isNarrow
      title={t('saleTitle', { code: formatSaleCode(saleId) })}
      parent="/offline"
      footer={<SendQueueButton />}
    >
      <QueuedSaleDetail sale={sale} />
    </Page>
  );
}
