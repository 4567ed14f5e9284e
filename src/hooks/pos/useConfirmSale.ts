import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPermission } from '@persiana/domain/access/permissions';
import { assertWithinCreditLimit } from '@persiana/domain/accounts/creditLimit';
import { formatMoney } from '@persiana/domain/numbers/money';
import { listSaleOverrides } from '@persiana/domain/pos/listSaleOverrides';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { sumPayments } from '@persiana/domain/sales/payments';
import { i18n } from '@/i18n';
import { assertCartIsSellable } from '@/services/pos/assertCartIsSellable';
import { buildQueuedSale } from '@/services/pos/buildQueuedSale';
import { describeRefundPayments } from '@/services/pos/describeRefundPayments';
import type { CounterSale } from '@/services/pos/priceCounterCart';
import { submitSale } from '@/services/pos/submitSale';
import { listSurplusPayments, updateCart, useCartStore } from '@/stores/useCartStore';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { useOverride } from '../overrides/useOverride';
import { useWorkspace } from '../useWorkspace';
import type { CounterData } from './useCounterData';

function findConnectionNeed({ cart, tenders }: CounterSale, needsPin: boolean) {
  if (cart.exchange) return 'exchange';
  if (cart.coupon?.maxUses) return 'coupon';
  if (tenders.some((tender) => tender.terminalId)) return 'terminal';
  return needsPin ? 'override' : null;
}

/** What a manager reads before giving their PIN. */
function describeSale({ priced, customer, cart, exchangeCredit }: CounterSale): string {
  const { total, manualDiscount } = priced;
  const sale = i18n.t(`pos:overrideDetail.${manualDiscount > 0 ? 'discounted' : 'plain'}`, {
    total: formatMoney(total),
    discount: formatMoney(manualDiscount),
    customer: customer?.name ?? i18n.t('pos:finalConsumer'),
  });
  if (!cart.exchange) return sale;
  return i18n.t('pos:overrideDetail.exchange', {
    sale,
    credit: formatMoney(cart.exchange.credit),
    payout: describeRefundPayments(listSurplusPayments(cart, exchangeCredit)),
  });
}

/** The caller renders `overrideSheet`. */
export function useConfirmSale(data: CounterData) {
  const { t } = useTranslation('pos');
  const workspace = useWorkspace();
  const { business, branch } = workspace;
  const { requestOverride, overrideSheet } = useOverride();
  const isAuthorizing = overrideSheet !== null;
  useEffect(() => {
    useCartStore.setState({ isAuthorizing });
    return () => useCartStore.setState({ isAuthorizing: false });
  }, [isAuthorizing]);

  /** Throws a broken rule. Resolves with false if the manager's PIN was asked for and not given. */
  async function confirmSale(sale: CounterSale, allowsCreditExcess: boolean): Promise<boolean> {
    assertCartIsSellable(sale, data, business);
    if (sale.customer && !allowsCreditExcess) {
      assertWithinCreditLimit(sale.customer, sumPayments(sale.payments, 'account'));
    }

    const actions = listSaleOverrides({
      role: branch.role,
      maxDiscountRate: business.maxDiscountRate,
      amounts: sale.priced,
      priceList: sale.priceList,
      customerPriceListId: sale.customer?.priceListId ?? null,
      sale: { ...sale.cart, allowsCreditExcess },
      quote: sale.cart.quote,
    });
    const needsPin = actions.length > 0 && !hasPermission(branch.role, 'sales.override');
    const connectionNeed = findConnectionNeed(sale, needsPin);
    if (connectionNeed && !useConnectionStore.getState().isOnline) {
      throw new RuleViolation('needs_connection', t(`needsConnection.${connectionNeed}`));
    }

    const detail = describeSale(sale);
    const override = await requestOverride({ branchId: branch.id, actions, detail });
    if (!override) return false;

    const queued = buildQueuedSale(sale, data, workspace, { ...override, allowsCreditExcess });
    const paymentIndex = sale.tenders.findIndex((tender) => tender.terminalId);
    const terminalId = sale.tenders[paymentIndex]?.terminalId;
    if (terminalId) {
      const command = { ...queued.command, terminalId, paymentIndex };
      updateCart({ pendingCharge: { command, receipt: queued.receipt, isCancelling: false } });
    } else {
      await submitSale(queued, connectionNeed !== null);
    }
    return true;
  }

  return { confirmSale, overrideSheet };
}
