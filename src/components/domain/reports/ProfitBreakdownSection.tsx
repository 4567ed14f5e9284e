/** The steps from what was sold to the profit. Hidden while only catalog products are in them. */
import { useTranslation } from 'react-i18next';
import type { ProfitBreakdown } from '@persiana/contracts/reports';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { getKnownProfit } from '@persiana/domain/reports/figures';
import { PROFIT_LINE_LABELS } from '@persiana/domain/reports/profitLines';
import { AppText, Columns, DetailRow, Panel, Section } from '@/components/ui';
import { formatOptionalMoney } from './reportParts';

function AmountRow({ label, amount }: { label: string; amount: Centavos }) {
  return amount === 0 ? null : (
    <DetailRow label={label} variant="number" value={formatMoney(amount)} />
  );
}

export function ProfitBreakdownSection({ totals }: { totals: ProfitBreakdown }) {
  const { t } = useTranslation('reports');
  const { net, customNet, creditNoteNet, debitNoteNet, shippingNet, exchangePayouts } = totals;
  const otherAmounts = [customNet, creditNoteNet, debitNoteNet, shippingNet, exchangePayouts];
  if (otherAmounts.every((amount) => amount === 0)) return null;
  const uncostedSalesNet = totals.uncostedProductNet + customNet;
  const uncostedNoteNet = totals.uncostedNet - uncostedSalesNet;
  return (
    <Section title={t('profit.breakdown.title')}>
      <Columns minWidth={320}>
        <Panel gap="sm">
          <AmountRow label={t('profit.breakdown.products')} amount={totals.productNet} />
          <AmountRow label={PROFIT_LINE_LABELS.custom} amount={customNet} />
          <AmountRow label={PROFIT_LINE_LABELS.creditNote} amount={creditNoteNet} />
          <AmountRow label={PROFIT_LINE_LABELS.debitNote} amount={debitNoteNet} />
          <DetailRow label={t('net')} variant="amount" value={formatMoney(net)} />
          {shippingNet !== 0 && (
            <AppText variant="caption">
              {t('profit.breakdown.shipping', {
                amount: formatMoney(shippingNet),
                total: formatMoney(net + shippingNet),
              })}
            </AppText>
          )}
        </Panel>
        <Panel gap="sm">
          <AmountRow label={t('net')} amount={net} />
          <AmountRow label={t('profit.breakdown.uncosted')} amount={-uncostedSalesNet} />
          <AmountRow label={t('profit.breakdown.uncostedNotes')} amount={-uncostedNoteNet} />
          <AmountRow label={t('profit.cost')} amount={-totals.cost} />
          <AmountRow label={PROFIT_LINE_LABELS.exchangePayout} amount={-exchangePayouts} />
          <DetailRow
            label={t('profit.profit')}
            variant="amount"
            value={formatOptionalMoney(getKnownProfit(totals))}
          />
        </Panel>
      </Columns>
    </Section>
  );
}
