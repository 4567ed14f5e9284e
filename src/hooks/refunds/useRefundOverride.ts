import { useTranslation } from 'react-i18next';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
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
  const detail = t('refund.overrideDetail', {
    code: formatSaleCode(saleId),
    amount: formatMoney(amount),
  });
  return {
    requestOverride: () => requestOverride({ branchId, actions: [action], detail }),
    overrideSheet,
  };
}
