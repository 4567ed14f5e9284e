/** Whether a promotion applies by itself or by a coupon, and that coupon's code and use limit. */
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PROMOTION_KINDS, type PromotionKind } from '@persiana/contracts/promotions';
import { IntegerField, TextField } from '@/components/forms';
import { ChoiceChips, Columns, FieldFrame } from '@/components/ui';
import type { PromotionForm } from './promotionDraft';

export function usePromotionKind({ control }: PromotionForm): PromotionKind {
  return useWatch({ control, name: 'code' }) === null ? 'automatic' : 'coupon';
}

export function CouponFields({ form }: { form: PromotionForm }) {
  const { t } = useTranslation('promotions');
  const kind = usePromotionKind(form);

  function changeKind(nextKind: PromotionKind): void {
    if (nextKind === kind) return;
    form.setValue('code', nextKind === 'coupon' ? '' : null, { shouldDirty: true });
    form.setValue('maxUses', null);
    form.clearErrors(['code', 'maxUses']);
  }

  return (
    <>
      <FieldFrame label={t('form.kind')} hint={t(`form.kindHints.${kind}`)}>
        <ChoiceChips
          label={t('form.kind')}
          options={PROMOTION_KINDS.map((value) => ({ value, label: t(`form.kinds.${value}`) }))}
          value={kind}
          onChange={changeKind}
        />
      </FieldFrame>
      {kind === 'coupon' && (
        <Columns>
          <TextField
            form={form}
            name="code"
            label={t('form.code')}
            autoCapitalize="characters"
            autoCorrect={false}
            isNumeric
          />
          <IntegerField
            form={form}
            name="maxUses"
            label={t('form.maxUses')}
            hint={t('form.maxUsesHint')}
            isOptional
          />
        </Columns>
      )}
    </>
  );
}
