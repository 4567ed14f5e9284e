/** A product's price in each list, and its cost and profit for those who may see them. */
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import type { ProductDetail } from '@persiana/contracts/products';
import { divideRounded } from '@persiana/domain/numbers/fixedPoint';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { formatRate, FULL_RATE } from '@persiana/domain/numbers/rate';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { computeUnitProfit } from '@persiana/domain/pricing/repricing';
import { DetailRow, Panel, PillButton, Section } from '@/components/ui';
import { usePriceLists } from '@/hooks/prices/usePriceLists';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';
import { PriceHistorySheet } from './PriceHistorySheet';

/** One value when all variants agree, otherwise the lowest and the highest. */
function formatRange(values: number[], formatValue: (value: number) => string): string {
  return uniq([Math.min(...values), Math.max(...values)])
    .map(formatValue)
    .join(' – ');
}

function ProfitRows({
  product: { variants, vatRate },
  cost,
}: {
  product: ProductDetail;
  cost: Centavos;
}) {
  const { t } = useTranslation('products');
  const { vatCondition } = useWorkspace().business;
  const profits = variants.flatMap(
    ({ price }) => computeUnitProfit({ price, cost, vatRate }, vatCondition) ?? [],
  );
  const markups = profits.map((profit) => divideRounded([profit, FULL_RATE], cost));
  const color = Math.min(...profits) < 0 ? 'bad' : 'good';
  return (
    <>
      <Divider />
      <DetailRow
        label={t(vatCondition === 'RI' ? 'detail.netCost' : 'form.cost')}
        value={formatMoney(cost)}
        variant="number"
      />
      <DetailRow
        label={t('detail.profit')}
        value={formatRange(profits, formatMoney)}
        variant="amount"
        color={color}
      />
      <DetailRow
        label={t('detail.markup')}
        value={formatRange(markups, formatRate)}
        variant="number"
      />
    </>
  );
}

export function PricesSection({ product }: { product: ProductDetail }) {
  const { t } = useTranslation('products');
  const priceLists = usePriceLists();
  const canViewCosts = usePermission('costs.view');
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  return (
    <Section title={t('detail.prices')}>
      <Panel>
        {priceLists.map(({ id, name }) => {
          const prices = product.variants.map((variant) =>
            resolveListPrice(variant, id, priceLists),
          );
          return (
            <DetailRow
              key={id}
              label={name}
              value={formatRange(prices, formatMoney)}
              variant="amount"
            />
          );
        })}
        {canViewCosts && product.cost ? <ProfitRows product={product} cost={product.cost} /> : null}
        <PillButton
          variant="secondary"
          icon="time-outline"
          label={t('history.title')}
          onPress={() => setIsHistoryOpen(true)}
        />
      </Panel>
      {isHistoryOpen && (
        <PriceHistorySheet productId={product.id} onClose={() => setIsHistoryOpen(false)} />
      )}
    </Section>
  );
}
