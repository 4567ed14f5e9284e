import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { SaleDetailView } from '@/components/domain/sales/SaleDetailView';
import { Page } from '@/components/ui';

export default function SaleDetailScreen() {
  const { t } = useTranslation('sales');
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  return (
    <Page
      isNarrow
      title={t('sale', { code: formatSaleCode(saleId) })}
      parent="/sales"
      permission="sales.view"
    >
      <SaleDetailView saleId={saleId} />
    </Page>
  );
}
