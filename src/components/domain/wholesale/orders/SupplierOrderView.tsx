import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { wholesaleApi } from '@persiana/contracts/wholesale';
import type { SupplierOrderDetail } from '@persiana/contracts/wholesaleSchemas';
import { formatDocumentName } from '@persiana/domain/documents/document';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatOrderTitle } from '@persiana/domain/orders/order';
import { formatDateTime } from '@persiana/domain/time';
import { ListRow, MoneyRow, Notice, Panel, QueryView, RowPanel, Section } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { callApi } from '@/services/api/callApi';
import { savePdfFile } from '@/services/files/savePdfFile';
import { joinDetails } from '../../stock/stockText';
import { SupplierOrderTag } from '../statusTags';
import { describeDestination, describePricedQuantity } from '../wholesaleText';
import { SupplierOrderActions } from './SupplierOrderActions';

function DeliverySection({ order }: { order: SupplierOrderDetail }) {
  const { t } = useTranslation('wholesale');
  const { id: supplierOrderId, trackingCode, note, invoice, receiptId, sourceOrderId } = order;
  const downloadInvoice = useAction(async () =>
    savePdfFile(await callApi(wholesaleApi.getSupplierInvoicePdf, { supplierOrderId })),
  );
  return (
    <Section title={t('checkout.destination')}>
      <RowPanel>
        <ListRow
          icon="location-outline"
          title={describeDestination(order)}
          subtitle={order.address ?? t('orders.pickup')}
        />
        {trackingCode ? (
          <ListRow icon="barcode-outline" title={t('orders.tracking', { code: trackingCode })} />
        ) : null}
        {note ? <ListRow icon="reader-outline" title={t('checkout.note')} subtitle={note} /> : null}
        {invoice && (
          <ListRow
            icon="document-text-outline"
            title={formatDocumentName(invoice)}
            subtitle={t('orders.downloadInvoice')}
            onPress={downloadInvoice.run}
          />
        )}
        {receiptId ? (
          <ListRow
            icon="file-tray-full-outline"
            title={t('orders.openReceipt')}
            onPress={() => router.push(`/purchasing/${receiptId}`)}
          />
        ) : null}
        {sourceOrderId ? (
          <ListRow
            icon="person-outline"
            title={t('orders.openSource')}
            onPress={() => router.push(`/orders/${sourceOrderId}`)}
          />
        ) : null}
      </RowPanel>
    </Section>
  );
}

export function SupplierOrderView({ supplierOrderId }: { supplierOrderId: string }) {
  const { t } = useTranslation('wholesale');
  return (
    <QueryView query={useApiQuery(wholesaleApi.getSupplierOrder, { supplierOrderId })}>
      {(order) => (
        <>
          <RowPanel>
            <ListRow
              title={order.supplierName}
              subtitle={joinDetails([formatOrderTitle(order), formatDateTime(order.placedAt)])}
              status={<SupplierOrderTag order={order} />}
            />
          </RowPanel>
          {order.cancellationReason ? (
            <Notice
              tone="caution"
              message={t('orders.cancellationReason', { reason: order.cancellationReason })}
            />
          ) : null}
          <SupplierOrderActions order={order} />
          <Section title={t('orders.lines')}>
            <RowPanel>
              {order.lines.map((line, index) => (
                <ListRow
                  key={index}
                  title={line.name}
                  subtitle={describePricedQuantity(line)}
                  value={formatMoney(line.total)}
                />
              ))}
            </RowPanel>
            <Panel>
              <MoneyRow label={t('total')} variant="figure" amount={order.total} />
            </Panel>
          </Section>
          <DeliverySection order={order} />
        </>
      )}
    </QueryView>
  );
}
