import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { repricingRequestSchema } from '@persiana/contracts/repricings';
import {
  REPRICING_METHODS,
  ROUNDING_MODES,
  ROUNDING_STEPS,
} from '@persiana/domain/pricing/repricing';
import { ChoiceField, RateField, SelectField, SwitchField } from '@/components/forms';
import { Columns, Notice, Panel, Section } from '@/components/ui';
import { usePriceLists } from '@/hooks/prices/usePriceLists';
import type { AppForm } from '@/hooks/useSchemaForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { PriceListField } from './PriceListField';
import { describeRoundingStep } from './repricingText';

interface RepricingRuleSectionProps {
  form: AppForm<z.input<typeof repricingRequestSchema>>;
}

export function RepricingRuleSection({ form }: RepricingRuleSectionProps) {
  const { t } = useTranslation('prices');
  const { business } = useWorkspace();
  const hasSeveralLists = usePriceLists().length > 1;
  const [method, roundingStep, priceListId] = useWatch({
    control: form.control,
    name: ['rule.method', 'rule.roundingStep', 'priceListId'],
  });
  return (
    <Section title={t('reprice.change')}>
      <Panel>
        <ChoiceField
          form={form}
          name="rule.method"
          label={t('reprice.method')}
          hidesLabel
          options={REPRICING_METHODS.map((value) => ({
            value,
            label: t(`reprice.methods.${value}`),
          }))}
        />
        {method === 'markup' && (
          <Notice
            message={t(
              business.vatCondition === 'RI'
                ? 'reprice.markupHint.withVat'
                : 'reprice.markupHint.withoutVat',
            )}
          />
        )}
        <Columns>
          <RateField form={form} name="rule.rate" label={t('reprice.rate')} submitsOnEnter />
          <SelectField
            form={form}
            name="rule.roundingStep"
            label={t('reprice.rounding')}
            options={ROUNDING_STEPS.map((value) => ({ value, label: describeRoundingStep(value) }))}
          />
        </Columns>
        {roundingStep !== 1 && (
          <ChoiceField
            form={form}
            name="rule.roundingMode"
            label={t('reprice.roundingMode')}
            options={ROUNDING_MODES.map((value) => ({
              value,
              label: t(`reprice.roundingModes.${value}`),
            }))}
          />
        )}
      </Panel>
      {hasSeveralLists && (
        <Panel>
          <PriceListField
            form={form}
            name="priceListId"
            label={t('reprice.priceList')}
            hint={priceListId ? t('reprice.ownPricesHint') : undefined}
          />
          {!priceListId && method !== 'markup' && (
            <SwitchField
              form={form}
              name="includesOtherLists"
              label={t('reprice.includesOtherLists')}
              hint={t('reprice.includesOtherListsHint')}
            />
          )}
        </Panel>
      )}
    </Section>
  );
}
