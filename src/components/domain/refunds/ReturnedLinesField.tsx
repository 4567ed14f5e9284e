/** A stepper for each line of a sale that can still be returned. */
import { useTranslation } from 'react-i18next';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import type { Quantity } from '@persiana/domain/numbers/quantity';
import {
  prorateAmount,
  type RequestedLine,
  type ReturnedPart,
} from '@persiana/domain/refunds/refundLines';
import { ListRow, PillButton, QuantityControl, RowPanel, Section } from '@/components/ui';

interface ReturnedLinesFieldProps {
  remainingParts: ReturnedPart[];
  value: RequestedLine[];
  onChange(lines: RequestedLine[]): void;
}

export function ReturnedLinesField({ remainingParts, value, onChange }: ReturnedLinesFieldProps) {
  const { t } = useTranslation('sales');

  function setQuantity(saleLineId: string, quantity: Quantity): void {
    const otherLines = value.filter((line) => line.saleLineId !== saleLineId);
    onChange(quantity > 0 ? [...otherLines, { saleLineId, quantity }] : otherLines);
  }

  function selectAll(): void {
    onChange(remainingParts.map(({ line, quantity }) => ({ saleLineId: line.id, quantity })));
  }

  return (
    <Section
      title={t('refund.lines')}
      action={<PillButton variant="text" label={t('refund.selectAll')} onPress={selectAll} />}
    >
      <RowPanel>
        {remainingParts.map(({ line, quantity }) => (
          <ListRow
            key={line.id}
            title={line.name}
            subtitle={t('refund.available', {
              quantity: formatQuantityWithUnit(quantity, line.unit),
              amount: formatMoney(prorateAmount(line.total, { line, quantity })),
            })}
            trailing={
              <QuantityControl
                allowsZero
                name={line.name}
                unit={line.unit}
                max={quantity}
                value={value.find(({ saleLineId }) => saleLineId === line.id)?.quantity ?? 0}
                onChange={(nextQuantity) => setQuantity(line.id, nextQuantity)}
              />
            }
          />
        ))}
      </RowPanel>
    </Section>
  );
}
