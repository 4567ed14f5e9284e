import { useTranslation } from 'react-i18next';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatDateTime } from '@persiana/domain/time';
import { DetailRow, ListRow, Notice, Panel, RowPanel } from '@/components/ui';
import type { QueuedSale } from '@/persistence/saleQueue';
import { ReceiptActions } from '../sales/ReceiptActions';
import { FailedSaleAdvice } from './FailedSaleAdvice';
import { UnsyncedTag } from './UnsyncedTag';

export function QueuedSaleDetail({
  sale: { receipt, userName, errorMessage },
}: {
  sale: QueuedSale;
}) {
  const { t } = useTranslation('offline');
  const hasFailed = errorMessage !== undefined;
  return (
    <>
      {hasFailed && <Notice tone="bad" message={t('queue.refusal', { reason: errorMessage })} />}
      {hasFailed && <FailedSaleAdvice />}
      <Panel>
        <DetailRow label={t('columns.total')} variant="figure" value={formatMoney(receipt.total)} />
        <DetailRow label={t('columns.status')} value={<UnsyncedTag hasFailed={hasFailed} />} />
        <DetailRow label={t('columns.soldAt')} value={formatDateTime(receipt.soldAt)} />
        <DetailRow label={t('columns.cashier')} value={userName} />
        <DetailRow label={t('columns.customer')} value={receipt.buyer.name} />
      </Panel>
      <ReceiptActions receipt={receipt} isUnsynced />
      <RowPanel>
        {receipt.lines.map(({ name, quantity, unit, total }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={formatQuantityWithUnit(quantity, unit)}
            value={formatMoney(total)}
          />
        ))}
      </RowPanel>
    </>
  );
}
