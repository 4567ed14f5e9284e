import { useTranslation } from 'react-i18next';
import { quotesApi } from '@persiana/contracts/quotes';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { ListRow, QueryView, RowPanel, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export function UnsoldLinesSection({ quoteId }: { quoteId: string }) {
  const { t } = useTranslation('quotes');
  const query = useApiQuery(quotesApi.getQuoteTerms, { quoteId });
  return (
    <Section title={t('unsoldLines')}>
      <QueryView query={query}>
        {({ unsoldLines }) => (
          <RowPanel>
            {unsoldLines.map(({ variantId, name, quantity, unit }) => (
              <ListRow
                key={variantId}
                title={name}
                value={formatQuantityWithUnit(quantity, unit)}
              />
            ))}
          </RowPanel>
        )}
      </QueryView>
    </Section>
  );
}
