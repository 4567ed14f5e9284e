import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { manualDiscountSchema } from '@persiana/contracts/pos';
import { formatRate } from '@persiana/domain/numbers/rate';
import type { ManualDiscount } from '@persiana/domain/pricing/cart';
import { ChoiceField, FormSheet, MoneyField, RateField } from '@/components/forms';
import { Notice, PillButton } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';
import { updateCart } from '@/stores/useCartStore';
import type { CounterSheetProps } from '../counterProps';

export function DiscountSheet({ sale: { cart }, onClose }: CounterSheetProps) {
  const { t } = useTranslation('pos');
  const { maxDiscountRate } = useWorkspace().business;
  const canDiscount = usePermission('sales.discount');
  const canOverride = usePermission('sales.override');

  function applyDiscount(manualDiscount: ManualDiscount | null): void {
    updateCart({ manualDiscount });
    onClose();
  }

  const form = useSchemaForm(manualDiscountSchema, {
    defaultValues: cart.manualDiscount ?? { type: 'percent' },
    onSubmit: applyDiscount,
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const valueProps = { form, autoFocus: true, submitsOnEnter: true };

  return (
    <FormSheet
      form={form}
      title={t('discount.title')}
      submitLabel={t('discount.submit')}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="type"
        label={t('discount.type')}
        hidesLabel
        options={[
          { value: 'percent', label: t('discount.percent') },
          { value: 'fixed', label: t('discount.fixed') },
        ]}
      />
      {type === 'percent' ? (
        <RateField {...valueProps} name="rate" label={t('discount.rate')} />
      ) : (
        <MoneyField {...valueProps} name="amount" label={t('discount.amount')} />
      )}
      {!canOverride && (
        <Notice
          icon="key-outline"
          message={
            canDiscount
              ? t('discount.capped', { rate: formatRate(maxDiscountRate) })
              : t('discount.needsPin')
          }
        />
      )}
      {cart.manualDiscount && (
        <PillButton
          variant="text"
          label={t('discount.remove')}
          onPress={() => applyDiscount(null)}
        />
      )}
    </FormSheet>
  );
}
