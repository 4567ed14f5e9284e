/** The sale screen: catalog left and cart right where both fit, one at a time on a phone. */
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTime, getBusinessDate } from '@persiana/domain/time';
import type { CounterData } from '@/hooks/pos/useCounterData';
import { useFitsWideCounter } from '@/hooks/pos/useFitsWideCounter';
import { useShortcuts } from '@/hooks/pos/useShortcuts';
import { useWorkspace } from '@/hooks/useWorkspace';
import { describeError } from '@/services/api/ApiError';
import { assertCartIsSellable } from '@/services/pos/assertCartIsSellable';
import { priceCounterCart } from '@/services/pos/priceCounterCart';
import { getCorrectedTime } from '@/services/pos/serverClock';
import { returnToCart, useCartStore } from '@/stores/useCartStore';
import { useProductPicker } from './catalog/useProductPicker';
import { CounterActions } from './CounterActions';
import { SHEET_KEYS, type CounterSheetName } from './counterProps';
import { PaymentSheet } from './payment/PaymentSheet';
import { TerminalChargeSheet } from './payment/TerminalChargeSheet';
import { PhoneCounter } from './PhoneCounter';
import { CouponSheet } from './sheets/CouponSheet';
import { CustomerSheet } from './sheets/CustomerSheet';
import { DiscountSheet } from './sheets/DiscountSheet';
import { ParkedCartsSheet } from './sheets/ParkedCartsSheet';
import { SaleOptionsSheet } from './sheets/SaleOptionsSheet';
import { WideCounter } from './WideCounter';

const COUNTER_SHEETS = {
  customer: CustomerSheet,
  discount: DiscountSheet,
  coupon: CouponSheet,
  options: SaleOptionsSheet,
  parked: ParkedCartsSheet,
  payment: PaymentSheet,
};

/** The time for today and the date for an earlier day, since both do not fit a phone's header. */
function formatStaleTime(staleSince: number): string {
  const date = getBusinessDate(staleSince);
  return date === getBusinessDate() ? formatTime(staleSince) : formatDate(date);
}

interface CounterProps {
  data: CounterData;
  staleSince: number | null;
}

export function Counter({ data, staleSince }: CounterProps) {
  const { t } = useTranslation('pos');
  const { branch, business } = useWorkspace();
  const cart = useCartStore((state) => state.cart);
  const sale = useMemo(() => priceCounterCart(cart, data, getCorrectedTime()), [cart, data]);
  const [sheetName, setSheetName] = useState<CounterSheetName | null>(null);
  // Outside the layout, so that its sheet stays open when a small tablet is turned.
  const { pickProduct, pickCustom, pickerSheet } = useProductPicker({ data, sale });

  function openSheet(name: CounterSheetName): void {
    try {
      // Before the cashier takes any money.
      if (name === 'payment') assertCartIsSellable(sale, data, business);
      setSheetName(name);
    } catch (error) {
      returnToCart(describeError(error));
    }
  }

  useShortcuts({
    [SHEET_KEYS.customer]: () => openSheet('customer'),
    [SHEET_KEYS.discount]: () => openSheet('discount'),
    [SHEET_KEYS.coupon]: () => openSheet('coupon'),
    [SHEET_KEYS.options]: () => openSheet('options'),
    [SHEET_KEYS.parked]: () => openSheet('parked'),
    [SHEET_KEYS.payment]: sale.priced.lines.length > 0 && (() => openSheet('payment')),
  });

  const header = {
    title: t('title'),
    subtitle: staleSince ? t('staleSubtitle', { time: formatStaleTime(staleSince) }) : branch.name,
    accessory: <CounterActions onOpenParked={() => openSheet('parked')} />,
  };
  const Layout = useFitsWideCounter() ? WideCounter : PhoneCounter;
  // A confirmed sale empties the cart one render before its payment sheet calls `onClose`.
  const isPaymentDone = sheetName === 'payment' && cart.lines.length === 0;
  const OpenSheet = sheetName && !isPaymentDone ? COUNTER_SHEETS[sheetName] : null;
  return (
    <>
      <Layout
        header={header}
        data={data}
        sale={sale}
        priceListId={sale.priceList?.id ?? null}
        onPick={pickProduct}
        onPickCustom={pickCustom}
        onOpenSheet={openSheet}
      />
      {pickerSheet}
      {OpenSheet && <OpenSheet data={data} sale={sale} onClose={() => setSheetName(null)} />}
      {cart.pendingCharge && <TerminalChargeSheet charge={cart.pendingCharge} />}
    </>
  );
}
