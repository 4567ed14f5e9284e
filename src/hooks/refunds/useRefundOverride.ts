import { useTranslation } from 'react-i18next';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import type { MethodAmount } from '@persiana/domain/sales/payments';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { describeRefundPayments } from '@/services/pos/describeRefundPayments';
import { useOverride } from '../overrides/useOverride';

interface RefundSummary {
  action: 'return' | 'cancellation';
  saleId: string;
  /** The branch that takes the goods back. */
  branchId: string;
  amount: Centavos;
}

/** As `useOverride`, for one refund. */
export function useRefundOverride({ action, saleId, branchId, amount }: RefundSummary) {
  const { t } = useTranslation('sales');
  const { requestOverride, overrideSheet } = useOverride();

  function requestRefundOverride(payments: readonly MethodAmount[]) {
    const detail = t('refund.overrideDetail', {
      code: formatSaleCode(saleId),
      amount: formatMoney(amount),
      payout: describeRefundPayments(payments),
    });
    return requestOverride({ branchId, actions: [action], detail });
  }

  return { requestOverride: requestRefundOverride, overrideSheet };
}
