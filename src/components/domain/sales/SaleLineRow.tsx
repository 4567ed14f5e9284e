import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatQuantityValue } from '@persiana/domain/numbers/quantity';
import type { RefundableLine } from '@persiana/domain/refunds/refundLines';
import { ListRow, StatusTag } from '@/components/ui';

export function SaleLineRow({ line }: { line: RefundableLine }) {
  const { t } = useTranslation('sales');
  const details = compact([
    `${formatQuantityWithUnit(line.quantity, line.unit)} × ${formatMoney(line.unitPrice)}`,
    line.discount > 0 && t('discount', { amount: formatMoney(line.discount) }),
    line.surcharge > 0 && t('surcharge', { amount: formatMoney(line.surcharge) }),
  ]);
  const returnedLabel = t('returnedQuantity', {
    quantity: formatQuantityValue(line.refundedQuantity),
  });
  return (
    <ListRow
      title={line.name}
      subtitle={details.join(' · ')}
      value={formatMoney(line.total)}
      status={
        line.refundedQuantity > 0 && (
          <StatusTag tone="info" icon="arrow-undo" label={returnedLabel} />
        )
      }
    />
  );
}
