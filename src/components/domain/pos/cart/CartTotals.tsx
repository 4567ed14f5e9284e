import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@persiana/domain/numbers/money';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { AppText, DetailRow, Row, Stack } from '@/components/ui';
import { listSurplusPayments } from '@/stores/useCartStore';
import type { SaleProps } from '../counterProps';
import { describeSurplus } from './describeSurplus';

/** Names everything that takes the amount to charge away from the subtotal. */
export function CartAdjustments({ data, sale }: SaleProps) {
  const { t } = useTranslation('pos');
  const { priced, charged, cart, exchangeCredit } = sale;
  const adjustments = [
    ...data.promotions.map(({ id, name }) => ({
      label: name,
      amount: -sumBy(priced.lines, (line) =>
        line.promotionId === id ? line.promotionDiscount : 0,
      ),
    })),
    { label: t('discount.applied'), amount: -priced.manualDiscount },
    {
      label: t('coupon.applied', { code: cart.coupon?.code ?? '' }),
      amount: -priced.couponDiscount,
    },
    { label: t('payment.surcharge'), amount: priced.surcharge },
    { label: t('payment.rounding'), amount: charged.total - priced.total },
    { label: t('exchange.credit'), amount: -exchangeCredit },
    ...listSurplusPayments(cart, exchangeCredit).map(({ method, amount }) => ({
      label: describeSurplus(method),
      amount,
    })),
  ].filter(({ amount }) => amount !== 0);

  if (adjustments.length === 0 || priced.lines.length === 0) return null;
  return (
    <Stack gap="xs">
      <DetailRow label={t('subtotal')} variant="number" value={formatMoney(priced.subtotal)} />
      {adjustments.map(({ label, amount }, index) => (
        <DetailRow
          key={index}
          label={label}
          variant="number"
          color={amount < 0 ? 'good' : 'caution'}
          value={formatMoney(amount)}
        />
      ))}
    </Stack>
  );
}

export function CartTotal({ sale: { charged, exchangeCredit } }: SaleProps) {
  const { t } = useTranslation('pos');
  const itemCount = sumBy(charged.lines, ({ unit, quantity }) =>
    unit === 'unit' ? Math.ceil(quantity / ONE_UNIT) : 1,
  );
  return (
    <Row wrap role="group" aria-label={t('total')} aria-live="polite" justify="space-between">
      <AppText variant="overline">{t('totalWithCount', { count: itemCount })}</AppText>
      <AppText variant="hero">{formatMoney(charged.total - exchangeCredit)}</AppText>
    </Row>
  );
}
