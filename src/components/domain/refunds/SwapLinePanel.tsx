/** One line of a sale, with the variant and the quantity that replace it. */
import { useTranslation } from 'react-i18next';
import type { SwapLine, SwapOption } from '@persiana/contracts/refunds';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { describeAttributes } from '@persiana/domain/catalog/variantName';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import type { ReturnedPart } from '@persiana/domain/refunds/refundLines';
import { AppText, Panel, QuantityControl, Row, SelectBox } from '@/components/ui';

interface SwapLinePanelProps {
  /** All that can still be returned of the line. */
  part: ReturnedPart;
  options: SwapOption[];
  value: SwapLine | undefined;
  onChange(line: SwapLine | undefined): void;
}

export function SwapLinePanel({ part, options, value, onChange }: SwapLinePanelProps) {
  const { t } = useTranslation('sales');
  const { id: saleLineId, name, unit } = part.line;

  function changeLine(variantId: string | undefined, quantity = Math.min(part.quantity, ONE_UNIT)) {
    onChange(variantId && quantity > 0 ? { saleLineId, variantId, quantity } : undefined);
  }

  const variantOptions = options.map(({ variantId, attrs, available }) => ({
    value: variantId,
    label: describeAttributes(attrs),
    description:
      available > 0
        ? t('swap.available', { quantity: formatQuantityWithUnit(available, unit) })
        : t('swap.outOfStock'),
  }));

  return (
    <Panel role="group" aria-label={name}>
      <AppText variant="strong">{name}</AppText>
      <SelectBox<string | undefined>
        label={t('swap.replacement')}
        options={[{ value: undefined, label: t('swap.none') }, ...variantOptions]}
        hint={variantOptions.find((option) => option.value === value?.variantId)?.description}
        value={value?.variantId}
        onChange={(variantId) => changeLine(variantId, value?.quantity)}
      />
      {value && part.quantity > ONE_UNIT && (
        <Row wrap justify="space-between">
          <AppText color="muted">
            {t('swap.quantity', { quantity: formatQuantityWithUnit(part.quantity, unit) })}
          </AppText>
          <QuantityControl
            name={name}
            unit={unit}
            max={part.quantity}
            value={value.quantity}
            onChange={(quantity) => changeLine(value.variantId, quantity)}
          />
        </Row>
      )}
    </Panel>
  );
}
