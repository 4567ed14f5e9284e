import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PriceList } from '@persiana/contracts/priceLists';
import { formatRate } from '@persiana/domain/numbers/rate';
import { ListRow, PillButton, RowPanel, Section } from '@/components/ui';
import { usePriceLists } from '@/hooks/prices/usePriceLists';
import { PriceListSheet } from './PriceListSheet';

export function PriceListsSection() {
  const { t } = useTranslation('prices');
  const priceLists = usePriceLists();
  const [sheet, setSheet] = useState<{ priceList?: PriceList } | null>(null);

  function describeList({ baseListId, adjustmentRate }: PriceList): string {
    const base = priceLists.find(({ id }) => id === baseListId)?.name;
    if (!base) return t('lists.retail');
    if (adjustmentRate === 0) return t('lists.rule.same', { base });
    const rate = formatRate(Math.abs(adjustmentRate));
    return t(adjustmentRate < 0 ? 'lists.rule.discount' : 'lists.rule.surcharge', { base, rate });
  }

  return (
    <Section
      title={t('lists.title')}
      action={
        <PillButton variant="text" icon="add" label={t('lists.add')} onPress={() => setSheet({})} />
      }
    >
      <RowPanel>
        {priceLists.map((priceList) => (
          <ListRow
            key={priceList.id}
            icon={priceList.kind === 'wholesale' ? 'cube-outline' : 'pricetag-outline'}
            title={priceList.name}
            subtitle={describeList(priceList)}
            onPress={priceList.kind === 'retail' ? undefined : () => setSheet({ priceList })}
          />
        ))}
      </RowPanel>
      {sheet && <PriceListSheet {...sheet} onClose={() => setSheet(null)} />}
    </Section>
  );
}
