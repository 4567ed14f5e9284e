import { useTranslation } from 'react-i18next';
import { promotionsApi } from '@persiana/contracts/promotions';
import {
  assertCouponIsUsable,
  normalizeCouponCode,
  type Coupon,
} from '@persiana/domain/promotions/coupons';
import { describeBenefit } from '@persiana/domain/promotions/describePromotion';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { FormFooter, TextField } from '@/components/forms';
import { Notice, Sheet } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { callApi } from '@/services/api/callApi';
import { getCorrectedTime } from '@/services/pos/serverClock';
import { updateCart } from '@/stores/useCartStore';
import { useConnectionStore } from '@/stores/useConnectionStore';
import type { CounterSheetProps } from '../counterProps';

export function CouponSheet({ data, sale: { cart }, onClose }: CounterSheetProps) {
  const { t } = useTranslation('pos');
  const isOnline = useConnectionStore((state) => state.isOnline);

  function applyCoupon(coupon: Coupon | null): void {
    updateCart({ coupon });
    onClose();
  }

  async function findCoupon(couponCode: string): Promise<Coupon> {
    const cached = data.coupons.find(({ code }) => code === normalizeCouponCode(couponCode));
    if (cached) return cached;
    if (!isOnline) throw new RuleViolation('needs_connection', t('coupon.offline'), 'couponCode');
    return callApi(promotionsApi.checkCoupon, { couponCode });
  }

  const form = useSchemaForm(promotionsApi.checkCoupon.input, {
    defaultValues: { couponCode: '' },
    async onSubmit({ couponCode }) {
      const coupon = await findCoupon(couponCode);
      assertCouponIsUsable(coupon, { soldAt: getCorrectedTime() });
      applyCoupon(coupon);
    },
  });

  return (
    <Sheet
      title={t('coupon.title')}
      onClose={onClose}
      footer={<FormFooter form={form} submitLabel={t('coupon.submit')} />}
    >
      {cart.coupon && (
        <Notice
          icon="ticket-outline"
          message={`${cart.coupon.code}: ${describeBenefit(cart.coupon.benefit)}`}
          action={{ label: t('coupon.remove'), onPress: () => applyCoupon(null) }}
        />
      )}
      <TextField
        form={form}
        name="couponCode"
        scanKind="code"
        label={t('coupon.code')}
        hint={t('coupon.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        autoFocus
        submitsOnEnter
      />
    </Sheet>
  );
}
