import { useTranslation } from 'react-i18next';
import type { DocumentDetail } from '@persiana/contracts/documentSchemas';
import { formatMoney } from '@persiana/domain/numbers/money';
import { describeLines, formatLinePricing } from '@persiana/domain/printouts/describeAmounts';
import { AppText, DetailRow, ListRow, Panel, RowPanel, Section } from '@/components/ui';

/** The same figures as the printout: on an A, net prices and VAT per rate. */
export function DocumentLines({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const { showsPrices, total, creditedAmount, note } = document;
  const { lines, subtotals } = describeLines(document.letter, document.lines);
  return (
    <Section title={t(document.letter === 'A' ? 'netLines' : 'lines')}>
      <RowPanel>
        {lines.map((line, index) =>
          showsPrices ? (
            <ListRow
              key={index}
              title={line.name}
              subtitle={formatLinePricing(line)}
              value={line.amount}
            />
          ) : (
            <ListRow key={index} title={line.name} value={line.quantity} />
          ),
        )}
      </RowPanel>
      {showsPrices && (
        <Panel gap="sm">
          {subtotals.map((subtotal) => (
            <DetailRow key={subtotal.label} variant="number" {...subtotal} />
          ))}
          <DetailRow label={t('total')} variant="figure" value={formatMoney(total)} />
          {creditedAmount > 0 && (
            <DetailRow
              label={t('credited')}
              variant="amount"
              value={formatMoney(-creditedAmount)}
            />
          )}
        </Panel>
      )}
      {note ? (
        <Panel gap="xs">
          <AppText variant="overline">{t('remarks')}</AppText>
          <AppText>{note}</AppText>
        </Panel>
      ) : null}
    </Section>
  );
}
