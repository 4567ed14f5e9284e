import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { salesApi } from '@persiana/contracts/sales';
import { listRemainingParts } from '@persiana/domain/refunds/refundLines';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { RefundFormPage } from '@/components/domain/refunds/RefundFormPage';
import { MessageView, Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function RefundScreen() {
  const { t } = useTranslation('sales');
  const { saleId = '' } = useLocalSearchParams<{ saleId?: string }>();
  const query = useApiQuery(salesApi.getSale, { saleId }, { enabled: saleId !== '' });
  const header = {
    title: t('refund.title'),
    subtitle: t('sale', { code: formatSaleCode(saleId) }),
    parent: `/sales/${saleId}`,
  };
  if (saleId === '') return <Redirect href="/sales" />;
  if (query.data && listRemainingParts(query.data.lines).length > 0) {
    return <RefundFormPage sale={query.data} header={header} />;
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
