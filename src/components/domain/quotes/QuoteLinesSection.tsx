import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuoteTerms } from '@persiana/contracts/quotes';
import { UNIT_LABELS } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { ONE_UNIT, type Quantity } from '@persiana/domain/numbers/quantity';
import type { PricedLine } from '@persiana/domain/pricing/cart';
import { AppText, Panel, PillButton, QuantityControl, Row, Section, Stack } from '@/components/ui';
import { VariantSearchSheet } from '../products/VariantSearchSheet';

export type QuoteLine = QuoteTerms['lines'][number];

interface QuoteLinesSectionProps {
  lines: (QuoteLine & PricedLine)[];
  priceListId: string | null;
  onChange(lines: QuoteLine[]): void;
}

export function QuoteLinesSection({ lines, priceListId, onChange }: QuoteLinesSectionProps) {
  const { t } = useTranslation('quotes');
  const [isSearching, setIsSearching] = useState(false);

  function setQuantity(variantId: string, quantity: Quantity): void {
    const changedLines = lines.map((line) =>
      line.variantId === variantId ? { ...line, quantity } : line,
    );
    onChange(changedLines.filter((line) => line.quantity > 0));
  }

  function addVariant(variant: Omit<QuoteLine, 'quantity'>): void {
    setIsSearching(false);
    const existing = lines.find((line) => line.variantId === variant.variantId);
    if (existing) setQuantity(existing.variantId, existing.quantity + ONE_UNIT);
    else onChange([...lines, { ...variant, quantity: ONE_UNIT }]);
  }

  return (
    <Section title={t('products')}>
      <Panel gap="lg">
        {lines.length === 0 && <AppText color="muted">{t('noProducts')}</AppText>}
        {lines.map(({ variantId, name, unit, unitPrice, quantity, subtotal }) => (
          <Row key={variantId}>
            <Stack fill gap="none">
              <AppText variant="strong">{name}</AppText>
              <AppText variant="caption">
                {t('unitPrice', {
                  price: formatMoney(unitPrice),
                  unit: UNIT_LABELS[unit].toLowerCase(),
                })}
              </AppText>
              <AppText variant="amount">{formatMoney(subtotal)}</AppText>
            </Stack>
            <QuantityControl
              name={name}
              value={quantity}
              unit={unit}
              onChange={(value) => setQuantity(variantId, value)}
            />
          </Row>
        ))}
        <PillButton
          variant="secondary"
          icon="add"
          label={t('addProduct')}
          onPress={() => setIsSearching(true)}
        />
      </Panel>
      {isSearching && (
        <VariantSearchSheet
          priceListId={priceListId}
          onPick={addVariant}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Section>
  );
}
