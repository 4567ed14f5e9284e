import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { listRemainingParts } from '@persiana/domain/refunds/refundLines';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { RefundPage } from '@/components/domain/refunds/RefundPage';
import { MessageView, Page, QueryView } from '@/components/ui';
import { useReturnableSale } from '@/hooks/refunds/useReturnableSale';

export default function RefundScreen() {
  const { t } = useTranslation('sales');
  const { saleId = '' } = useLocalSearchParams<{ saleId?: string }>();
  const code = formatSaleCode(saleId);
  const query = useReturnableSale(code);
  const parent = query.data?.isFromOtherBranch ? '/sales' : `/sales/${saleId}`;
  const header = { title: t('refund.title'), subtitle: t('sale', { code }), parent };

  if (saleId === '') return <Redirect href="/sales" />;
  if (query.data && listRemainingParts(query.data.lines).length > 0) {
    return <RefundPage sale={query.data} header={header} />;
  }
  return (
    <Page isNarrow {...header}>
      <QueryView query={query}>
        {() => (
          <MessageView
            icon="arrow-undo-outline"
            title={t('refund.nothingLeft.title')}
            body={t('refund.nothingLeft.body')}
          />
        )}
      </QueryView>
    </Page>
  );
}
