import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { salesApi, type SaleDetail } from '@persiana/contracts/sales';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatQuantity } from '@persiana/domain/numbers/quantity';
import { computeChange } from '@persiana/domain/sales/payments';
import { DocumentPanel } from '@/components/domain/documents/DocumentPanel';
import {
  DetailRow,
  ListRow,
  Page,
  Panel,
  PillButton,
  QueryView,
  RowPanel,
  Section,
} from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { sharePrintout } from '@/services/files/printouts';
import { renderReceipt } from '@/services/sales/renderReceipt';

export default function SaleScreen() {
  const { t } = useTranslation('sales');
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  const { business } = useWorkspace();
  const query = useApiQuery(salesApi.getSale, { saleId });
  const shareReceipt = useAction((sale: SaleDetail) =>
    sharePrintout(renderReceipt(business, sale)),
  );
  return (
    <Page
      isNarrow
      title={t('title')}
      parent="/sell"
      footer={<PillButton label={t('newSale')} onPress={() => router.dismissTo('/sell')} />}
    >
      <QueryView query={query}>
        {(sale) => (
          <>
            <Panel>
              <DetailRow label={t('total')} variant="figure" value={formatMoney(sale.total)} />
              <DetailRow
                label={t('change')}
                variant="figure"
                color="good"
                value={formatMoney(computeChange(sale.payments))}
              />
              <PillButton
                variant="secondary"
                icon="share-outline"
                label={t('share')}
                onPress={() => shareReceipt.run(sale)}
              />
            </Panel>
            {sale.invoice && (
              <Section title={t('invoice')}>
                <DocumentPanel document={sale.invoice} />
              </Section>
            )}
            <Section title={t('lines')}>
              <RowPanel>
                {sale.lines.map((line) => (
                  <ListRow
                    key={line.id}
                    title={line.name}
                    subtitle={`${formatQuantity(line.quantity)} × ${formatMoney(line.unitPrice)}`}
                    value={formatMoney(line.total)}
                  />
                ))}
              </RowPanel>
            </Section>
          </>
        )}
      </QueryView>
    </Page>
  );
}
