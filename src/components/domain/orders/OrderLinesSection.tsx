import { useTranslation } from 'react-i18next';
import type { OrderDetail } from '@persiana/contracts/orders';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { ListRow, MoneyRow, Panel, RowPanel, Section, StatusTag } from '@/components/ui';

function LineTag({ order, line }: { order: OrderDetail; line: OrderDetail['lines'][number] }) {
  const { t } = useTranslation('orders');
  if (line.isDropship) return <StatusTag tone="info" label={t('detail.dropship')} />;
  if (order.status !== 'new' || line.quantity <= line.available) return null;
  const quantity = formatQuantityWithUnit(line.available, line.unit);
  const label = line.available > 0 ? t('detail.shortage', { quantity }) : t('detail.outOfStock');
  return <StatusTag tone="bad" label={label} />;
}

export function OrderLinesSection({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const { couponCode: code, discount, delivery } = order;
  return (
    <Section title={t('detail.lines')}>
      <RowPanel>
        {order.lines.map((line, index) => (
          <ListRow
            key={index}
            title={line.name}
            subtitle={`${formatQuantityWithUnit(line.quantity, line.unit)} × ${formatMoney(line.unitPrice)}`}
            value={formatMoney(line.total)}
            status={<LineTag order={order} line={line} />}
          />
        ))}
      </RowPanel>
      <Panel gap="sm">
        {discount > 0 && (
          <MoneyRow
            label={code ? t('detail.couponDiscount', { code }) : t('detail.discount')}
            variant="amount"
            amount={discount}
          />
        )}
        {delivery.cost > 0 && (
          <MoneyRow label={t('detail.deliveryCost')} variant="amount" amount={delivery.cost} />
        )}
        <MoneyRow label={t('detail.total')} variant="figure" amount={order.total} />
      </Panel>
    </Section>
  );
}
