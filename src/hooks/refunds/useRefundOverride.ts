import { useTranslation } from 'react-i18next';
import type { SaleDetail } from '@persiana/contracts/sales';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { formatSaleCode } from '@persiana/domain/sales/saleCode';
import { useOverride } from '../overrides/useOverride';

/** As `useOverride`, for a refund of `amount` from `sale`. */
export function useRefundOverride(
  sale: SaleDetail,
  action: 'return' | 'cancellation',
  amount: Centavos,
) {
  const { t } = useTranslation('sales');
  const { requestOverride, overrideSheet } = useOverride();
  const detail = t('refund.overrideDetail', {
    code: formatSaleCode(sale.id),
    amount: formatMoney(amount),
  });
  return {
    requestOverride: () => requestOverride({ branchId: sale.branchId, actions: [action], detail }),
    overrideSheet,
  };
}
