import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, IntegerField, MoneyField, RateField } from '@/components/forms';
import { AppText, Columns, Panel, Section } from '@/components/ui';
import { usePromotionKind } from './CouponFields';
import type { PromotionForm } from './promotionDraft';

const BENEFIT_TYPES = ['percent', 'fixed', 'nXm'] as const;

export function BenefitSection({ form }: { form: PromotionForm }) {
  const { t } = useTranslation('promotions');
  const kind = usePromotionKind(form);
  const type = useWatch({ control: form.control, name: 'benefit.type' });
  return (
    <Section title={t('form.benefit')}>
      <Panel>
        <ChoiceField
          form={form}
          name="benefit.type"
          label={t('form.type')}
          hidesLabel
          options={BENEFIT_TYPES.map((value) => ({ value, label: t(`form.types.${value}`) }))}
        />
        {type === 'percent' && <RateField form={form} name="benefit.rate" label={t('form.rate')} />}
        {type === 'fixed' && (
          <MoneyField
            form={form}
            name="benefit.amount"
            label={t('form.amount')}
            hint={t(`form.amountHints.${kind}`)}
          />
        )}
        {type === 'nXm' && (
          <>
            <Columns minWidth={120}>
              <IntegerField form={form} name="benefit.takeCount" label={t('form.takeCount')} />
              <IntegerField form={form} name="benefit.payCount" label={t('form.payCount')} />
            </Columns>
            <AppText variant="caption">{t('form.bundleHint')}</AppText>
          </>
        )}
      </Panel>
    </Section>
  );
}
