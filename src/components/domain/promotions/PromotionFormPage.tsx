import { useTranslation } from 'react-i18next';
import {
  promotionsApi,
  type PromotionDefinition,
  type PromotionDetail,
} from '@persiana/contracts/promotions';
import { WEEKDAYS_FROM_MONDAY } from '@persiana/domain/promotions/describePromotion';
import { PAYMENT_LABELS, PAYMENT_METHOD_CODES } from '@persiana/domain/sales/payments';
import { DateField, FormPage, MultiChoiceField, SwitchField, TextField } from '@/components/forms';
import { Columns, Panel, PillButton, Section } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { goBack } from '@/navigation/goBack';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';
import { BenefitSection } from './BenefitSection';
import { CouponFields } from './CouponFields';
import { CoverageSection } from './CoverageSection';
import { buildPromotionDraft, promotionFormSchema, type PromotionForm } from './promotionDraft';

function ConditionsSection({ form }: { form: PromotionForm }) {
  const { t } = useTranslation('promotions');
  return (
    <Section title={t('form.conditions')}>
      <Panel>
        <Columns minWidth={150}>
          <DateField form={form} name="startsAt" label={t('form.startsAt')} isOptional />
          <DateField
            form={form}
            name="endsAt"
            label={t('form.endsAt')}
            hint={t('form.endsAtHint')}
            isOptional
          />
        </Columns>
        <MultiChoiceField
          form={form}
          name="weekdays"
          label={t('form.weekdays')}
          hint={t('form.weekdaysHint')}
          isOptional
          options={WEEKDAYS_FROM_MONDAY.map((value) => ({
            value,
            label: t(`form.weekdayNames.${value}`),
          }))}
        />
        <MultiChoiceField
          form={form}
          name="paymentMethods"
          label={t('form.paymentMethods')}
          hint={t('form.paymentMethodsHint')}
          isOptional
          options={PAYMENT_METHOD_CODES.map((value) => ({ value, label: PAYMENT_LABELS[value] }))}
        />
      </Panel>
    </Section>
  );
}

interface PromotionFormPageProps {
  title: string;
  /** Absent for a new promotion. */
  promotion?: PromotionDetail;
  onSave(definition: PromotionDefinition): Promise<unknown>;
}

export function PromotionFormPage({ title, promotion, onSave }: PromotionFormPageProps) {
  const { t } = useTranslation('promotions');
  const archivePromotion = useSendCommand(promotionsApi.archivePromotion);
  const form = useSchemaForm(promotionFormSchema, {
    defaultValues: buildPromotionDraft(promotion),
    async onSubmit(definition) {
      await onSave(definition);
      showToast(t('form.saved'));
      goBack('/promotions');
    },
  });
  const removePromotion = useAction(async ({ id, name }: PromotionDetail) => {
    const isConfirmed = await requestConfirmation({
      title: t('remove.title', { name }),
      message: t('remove.body'),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Unsaved edits go with the promotion, so leaving must not ask about them.
    form.reset();
    await archivePromotion({ promotionId: id });
    goBack('/promotions');
  });

  return (
    <FormPage
      form={form}
      title={title}
      parent="/promotions"
      permission="promotions.manage"
      submitLabel={t('form.submit')}
    >
      <Panel>
        <TextField form={form} name="name" label={t('form.name')} hint={t('form.nameHint')} />
        <CouponFields form={form} />
        {promotion && (
          <SwitchField
            form={form}
            name="isActive"
            label={t('form.isActive')}
            hint={t('form.isActiveHint')}
          />
        )}
      </Panel>
      <BenefitSection form={form} />
      <CoverageSection form={form} promotion={promotion} />
      <ConditionsSection form={form} />
      {promotion && (
        <PillButton
          variant="danger"
          icon="trash-outline"
          label={t('remove.action')}
          loading={removePromotion.isPending}
          onPress={() => removePromotion.run(promotion)}
        />
      )}
    </FormPage>
  );
}
