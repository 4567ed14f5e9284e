import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InputOf } from '@persiana/contracts/core/endpoint';
import { posApi, type CounterSettings } from '@persiana/contracts/pos';
import { CASH_ROUNDING_STEPS } from '@persiana/domain/pos/cashRounding';
import { SCALE_VALUE_KINDS } from '@persiana/domain/pos/scaleLabel';
import { formatDenomination } from '@persiana/domain/registers/banknotes';
import {
  ChoiceField,
  FormPage,
  IntegerField,
  RateField,
  SelectField,
  TextField,
} from '@/components/forms';
import { AppText, Columns, Panel, PillButton, Section } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import type { AppForm } from '@/hooks/useSchemaForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { goBack } from '@/navigation/goBack';
import { showToast } from '@/stores/useFeedbackStore';
import { RemovableRow } from './RemovableRow';

interface SectionProps {
  form: AppForm<InputOf<typeof posApi.saveCounterSettings>>;
}

function PlanSection({ form }: SectionProps) {
  const { t } = useTranslation('pos', { keyPrefix: 'settings.plans' });
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'installmentPlans',
  });
  return (
    <Section title={t('title')}>
      <Panel>
        <AppText color="muted">{t('body')}</AppText>
        {fields.map(({ id }, index) => (
          <RemovableRow
            key={id}
            minWidth={100}
            label={t('remove', { position: index + 1 })}
            onRemove={() => remove(index)}
          >
            <IntegerField form={form} name={`installmentPlans.${index}.count`} label={t('count')} />
            <RateField
              form={form}
              name={`installmentPlans.${index}.surchargeRate`}
              label={t('surcharge')}
            />
          </RemovableRow>
        ))}
        <PillButton
          variant="secondary"
          icon="add"
          label={t('add')}
          onPress={() => append({ count: 3 * (fields.length + 1), surchargeRate: 0 })}
        />
      </Panel>
    </Section>
  );
}

function TerminalSection({ form }: SectionProps) {
  const { t } = useTranslation('pos', { keyPrefix: 'settings.terminals' });
  const { branch, activeBranches } = useWorkspace();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'terminals' });
  const branchOptions = activeBranches.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Section title={t('title')}>
      <Panel gap="lg">
        <AppText color="muted">{t('body')}</AppText>
        {fields.map(({ id }, index) => (
          <RemovableRow
            key={id}
            minWidth={170}
            label={t('remove', { position: index + 1 })}
            onRemove={() => remove(index)}
          >
            <TextField form={form} name={`terminals.${index}.name`} label={t('name')} />
            <TextField
              form={form}
              name={`terminals.${index}.id`}
              label={t('id')}
              autoCapitalize="none"
              autoCorrect={false}
            />
            <SelectField
              form={form}
              name={`terminals.${index}.branchId`}
              label={t('branch')}
              options={branchOptions}
            />
          </RemovableRow>
        ))}
        <PillButton
          variant="secondary"
          icon="add"
          label={t('add')}
          onPress={() => append({ name: '', id: '', branchId: branch.id })}
        />
      </Panel>
    </Section>
  );
}

function ScaleSection({ form }: SectionProps) {
  const { t } = useTranslation('pos', { keyPrefix: 'settings.scale' });
  return (
    <Section title={t('title')}>
      <Panel>
        <AppText color="muted">{t('body')}</AppText>
        <Columns minWidth={130}>
          <TextField
            form={form}
            name="scaleFormat.prefix"
            label={t('prefix')}
            inputMode="numeric"
            isNumeric
          />
          <IntegerField form={form} name="scaleFormat.itemDigitCount" label={t('itemDigitCount')} />
        </Columns>
        <ChoiceField
          form={form}
          name="scaleFormat.valueKind"
          label={t('valueKind')}
          options={SCALE_VALUE_KINDS.map((value) => ({ value, label: t(value) }))}
        />
      </Panel>
    </Section>
  );
}

function RoundingSection({ form }: SectionProps) {
  const { t } = useTranslation('pos', { keyPrefix: 'settings.rounding' });
  const options = CASH_ROUNDING_STEPS.map((value) => ({
    value,
    label: value === 0 ? t('none') : formatDenomination(value),
  }));
  return (
    <Section title={t('title')}>
      <Panel>
        <AppText color="muted">{t('body')}</AppText>
        <ChoiceField form={form} name="cashRoundingStep" label={t('step')} options={options} />
      </Panel>
    </Section>
  );
}

export function CounterSettingsForm({ settings }: { settings: CounterSettings }) {
  const { t } = useTranslation('pos');
  const form = useApiForm(posApi.saveCounterSettings, {
    defaultValues: settings,
    onSuccess() {
      showToast(t('settings.saved'));
      goBack('/settings');
    },
  });
  return (
    <FormPage
      form={form}
      title={t('settings.title')}
      parent="/settings"
      permission="business.manage"
    >
      <RoundingSection form={form} />
      <PlanSection form={form} />
      <TerminalSection form={form} />
      <ScaleSection form={form} />
    </FormPage>
  );
}
