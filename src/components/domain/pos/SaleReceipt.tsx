/** What follows a sale: the change to give, the invoice, and the ways to hand the receipt over. */
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@persiana/domain/numbers/money';
import { computeChange, formatPaymentLabel } from '@persiana/domain/sales/payments';
import type { Receipt } from '@persiana/domain/sales/receipt';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import {
  AppText,
  DetailRow,
  Notice,
  Panel,
  PillButton,
  Row,
  Stack,
  StatusTag,
} from '@/components/ui';
import { useShortcutLabel } from '@/hooks/pos/useShortcutLabel';
import { useShortcuts } from '@/hooks/pos/useShortcuts';
import { useReceipt } from '@/hooks/sales/useReceipt';
import { clearCart, useCartStore } from '@/stores/useCartStore';
import { useSaleQueueStore } from '@/stores/useSaleQueueStore';
import { DocumentPanel } from '../documents/DocumentPanel';
import { UnsyncedTag } from '../offline/UnsyncedTag';
import { ReceiptActions } from '../sales/ReceiptActions';
import { describeSurplus } from './cart/describeSurplus';

const PRINT_KEY = 'F10';

export function SaleReceipt({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('pos');
  const surplusPayments = useCartStore((state) => state.surplusPayments);
  const isUnsynced = useSaleQueueStore(({ sales }) =>
    sales.some(({ command }) => command.commandId === receipt.id),
  );
  const { sale: recorded, print } = useReceipt(receipt, isUnsynced);
  const printShortcut = useShortcutLabel()(PRINT_KEY);
  useShortcuts({ [PRINT_KEY]: print.run });
  const change = computeChange(receipt.payments);

  return (
    <Stack>
      <Panel>
        <Stack gap="xs">
          <Row justify="space-between">
            <AppText shrinks variant="heading" role="heading" aria-level={2}>
              {t('receipt.title')}
            </AppText>
            {isUnsynced ? <UnsyncedTag /> : <StatusTag tone="good" label={t('receipt.synced')} />}
          </Row>
          <AppText variant="caption">{`${formatSaleCode(receipt.id)} · ${receipt.buyer.name}`}</AppText>
        </Stack>
        <DetailRow label={t('total')} variant="figure" value={formatMoney(receipt.total)} />
        {receipt.exchangeCredit > 0 && (
          <DetailRow
            label={t('exchange.credit')}
            variant="number"
            value={formatMoney(receipt.exchangeCredit)}
          />
        )}
        {(recorded ?? receipt).payments
          .filter((payment) => payment.amount > 0)
          .map((payment, index) => (
            <DetailRow
              key={index}
              label={formatPaymentLabel(payment)}
              variant="number"
              value={formatMoney(payment.tendered ?? payment.amount)}
            />
          ))}
        {change > 0 && (
          <DetailRow
            label={t('payment.change')}
            variant="hero"
            color="good"
            value={formatMoney(change)}
          />
        )}
        {surplusPayments.map(({ method, amount }) => (
          <DetailRow
            key={method}
            label={describeSurplus(method)}
            variant="figure"
            color="caution"
            value={formatMoney(amount)}
          />
        ))}
      </Panel>
      {isUnsynced && (
        <Notice
          tone="caution"
          icon="cloud-upload-outline"
          message={t(receipt.issuesInvoice ? 'receipt.queuedWithInvoice' : 'receipt.queued')}
        />
      )}
      <ReceiptActions receipt={receipt} isUnsynced={isUnsynced} printShortcut={printShortcut} />
      {recorded?.invoice && <DocumentPanel document={recorded.invoice} />}
    </Stack>
  );
}

export function NewSaleButton() {
  const { t } = useTranslation('pos');
  const getShortcutLabel = useShortcutLabel();
  useShortcuts({ Escape: clearCart });
  return (
    <PillButton
      label={t('receipt.newSale')}
      shortcut={getShortcutLabel('Esc')}
      onPress={clearCart}
    />
  );
}
