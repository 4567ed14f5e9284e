import { useTranslation } from 'react-i18next';
import { formatMoney } from '@persiana/domain/numbers/money';
import { Notice } from '@/components/ui';
import { useCartStore } from '@/stores/useCartStore';
import type { SaleProps } from '../counterProps';

/** The most urgent thing to know about the cart. One at a time, so that the lines keep their room. */
export function CartNotices({ sale }: SaleProps) {
  const { t } = useTranslation('pos');
  const refusalMessage = useCartStore((state) => state.refusalMessage);
  const { exchange, quote } = sale.cart;

  if (refusalMessage) return <Notice tone="bad" message={refusalMessage} />;
  if (sale.couponRefusal && sale.priced.lines.length > 0) {
    return <Notice tone="caution" message={sale.couponRefusal} />;
  }
  if (exchange) {
    const message = t('exchange.notice', { credit: formatMoney(exchange.credit) });
    return <Notice icon="swap-horizontal" message={message} />;
  }
  return (
    quote && <Notice icon="document-text-outline" message={t('quote', { title: quote.title })} />
  );
}
