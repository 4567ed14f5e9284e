import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { salesApi, type SaleDetail } from '@persiana/contracts/sales';
import { formatMoney } from '@persiana/domain/numbers/money';
import { SALE_CHANNEL_LABELS } from '@persiana/domain/sales/channels';
import { computeChange, formatPaymentLabel } from '@persiana/domain/sales/payments';
import { formatDateTime } from '@persiana/domain/time';
import {
  AppText,
  DetailRow,
  ListRow,
  MoneyRow,
  Panel,
  QueryView,
  Row,
  RowPanel,
  Section,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { SaleDocumentsPanel } from '../documents/SaleDocumentsPanel';
import { RefundActions } from '../refunds/RefundActions';
import { RefundPanel } from '../refunds/RefundPanel';
import { ReceiptActions } from './ReceiptActions';
import { SaleLineRow } from './SaleLineRow';
import { SaleStatusTag } from './SaleStatusTag';

function PaymentsPanel({ sale }: { sale: SaleDetail }) {
  const { t } = useTranslation('sales');
  const change = computeChange(sale.payments);
  return (
    <Panel>
      <Row wrap justify="space-between" role="group" aria-label={t('total')}>
        <AppText variant="figure">{formatMoney(sale.total)}</AppText>
        <SaleStatusTag sale={sale} methods={sale.payments.map(({ method }) => method)} />
      </Row>
      {sale.exchangeCredit > 0 && (
        <MoneyRow label={t('exchangeCredit')} amount={sale.exchangeCredit} />
      )}
      {sale.payments.map((payment, index) => (
        <MoneyRow
          key={index}
          label={formatPaymentLabel(payment)}
          amount={payment.tendered ?? payment.amount}
        />
      ))}
      {change > 0 && <MoneyRow label={t('change')} amount={change} />}
    </Panel>
  );
}

function SaleSections({ sale }: { sale: SaleDetail }) {
  const { t } = useTranslation('sales');
  const { customerId, sellerName } = sale;
  return (
    <>
      <PaymentsPanel sale={sale} />
      <Section title={t('lines')}>
        <RowPanel>
          {sale.lines.map((line) => (
            <SaleLineRow key={line.id} line={line} />
          ))}
        </RowPanel>
      </Section>
      <RefundActions sale={sale} />
      {sale.refunds.length > 0 && (
        <Section title={t('refund.history')}>
          {sale.refunds.map((refund) => (
            <RefundPanel key={refund.id} refund={refund} />
          ))}
        </Section>
      )}
      <Section title={t('receipt.title')}>
        <ReceiptActions receipt={{ ...sale, issuesInvoice: sale.invoice !== null }} />
      </Section>
      <SaleDocumentsPanel sale={sale} />
      <Section title={t('details')}>
        {customerId ? (
          <RowPanel>
            <ListRow
              icon="person-outline"
              title={sale.buyer.name}
              onPress={() => router.push(`/customers/${customerId}`)}
            />
          </RowPanel>
        ) : null}
        <Panel>
          <DetailRow label={t('date')} value={formatDateTime(sale.soldAt)} />
          <DetailRow label={t('filters.branchId')} value={sale.branchName} />
          <DetailRow label={t('filters.channel')} value={SALE_CHANNEL_LABELS[sale.channel]} />
          {sellerName ? <DetailRow label={t('filters.sellerId')} value={sellerName} /> : null}
        </Panel>
      </Section>
    </>
  );
}

export function SaleDetailView({ saleId }: { saleId: string }) {
  const query = useApiQuery(salesApi.getSale, { saleId });
  return <QueryView query={query}>{(sale) => <SaleSections sale={sale} />}</QueryView>;
}
