import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { stockApi } from '@persiana/contracts/stock';
import { VariantStockView } from '@/components/domain/stock/VariantStockView';
import { Page } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function VariantStockScreen() {
  const { t } = useTranslation('stock');
  const { variantId } = useLocalSearchParams<{ variantId: string }>();
  const { data } = useApiQuery(stockApi.getVariantStock, { variantId });
  return (
    <Page isNarrow title={data?.name ?? t('title')} parent="/stock" permission="stock.view">
      <VariantStockView variantId={variantId} />
    </Page>
  );
}
