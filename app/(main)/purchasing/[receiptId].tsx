import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ReceiptView } from '@/components/domain/purchasing/ReceiptView';
import { Page } from '@/components/ui';

export default function GoodsReceiptScreen() {
  const { t } = useTranslation('purchasing');
  const { receiptId } = useLocalSearchParams<{ receiptId: string }>();
  return (
    <Page
      isNarrow
      title={t('receipt.title')}
      parent="/purchasing?tab=receipts"
      permission="stock.manage"
    >
      <ReceiptView receiptId={receiptId} />
    </Page>
  );
}
