import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InputOf } from '@persiana/contracts/core/endpoint';
import { REGULATION_SWITCHES, type taxSettingsApi } from '@persiana/contracts/taxSettings';
import { ChoiceField, DateField, IntegerField, MoneyField, TextField } from '@/components/forms';
import { Columns, Panel, Section } from '@/components/ui';
import type { AppForm } from '@/hooks/useSchemaForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { ImagePickerField } from '../images/ImagePickerField';
import { SellerVatConditionField } from './SellerVatConditionField';

interface SectionProps {
  form: AppForm<InputOf<typeof taxSettingsApi.updateTaxSettings>>;
}

export function FiscalDataSection({ form }: SectionProps) {
  const { t } = useTranslation('taxSettings');
  return (
    <Section title={t('fiscalData')}>
      <Panel>
        <TextField form={form} name="cuit" label={t('cuit')} inputMode="numeric" isNumeric />
        <SellerVatConditionField form={form} name="vatCondition" />
        <Columns>
          <TextField
            form={form}
            name="legalName"
            label={t('legalName')}
            hint={t('legalNameHint')}
          />
          <TextField
            form={form}
            name="fiscalAddress"
            label={t('fiscalAddress')}
            hint={t('fiscalAddressHint')}
          />
          <TextField form={form} name="grossIncomeNumber" label={t('grossIncomeNumber')} />
          <DateField form={form} name="activityStartDate" label={t('activityStartDate')} />
        </Columns>
        <ImagePickerField
          form={form}
          name="logoImageId"
          label={t('logo')}
          hint={t('logoHint')}
          isOptional
        />
      </Panel>
    </Section>
  );
}

export function PointsOfSaleSection({ form }: SectionProps) {
  const { t } = useTranslation('taxSettings');
  const { branches } = useWorkspace();
  const [posNumber, branchSettings] = useWatch({
    control: form.control,
    name: ['posNumber', 'branches'],
  });
  return (
    <Section title={t('pointsOfSale')}>
      <Panel>
        <IntegerField
          form={form}
          name="posNumber"
          label={t('posNumber')}
          hint={t('posNumberHint')}
        />
        {branchSettings.length > 1 && (
          <Columns minWidth={140}>
            {branchSettings.map(({ id }, index) => (
              <IntegerField
                key={id}
                form={form}
                name={`branches.${index}.posNumber`}
                label={branches.find((branch) => branch.id === id)?.name ?? ''}
                placeholder={String(posNumber || '')}
                isOptional
              />
            ))}
          </Columns>
        )}
      </Panel>
    </Section>
  );
}

export function RegulationSection({ form }: SectionProps) {
  const { t } = useTranslation('taxSettings');
  const vatCondition = useWatch({ control: form.control, name: 'vatCondition' });
  const options = [
    { value: true, label: t('yes') },
    { value: false, label: t('no') },
  ];
  return (
    <Section title={t('regulation')}>
      <Panel gap="lg">
        {vatCondition === 'RI' &&
          REGULATION_SWITCHES.map((name) => (
            <ChoiceField
              key={name}
              form={form}
              name={name}
              label={t(`switches.${name}.label`)}
              hint={t(`switches.${name}.hint`)}
              options={options}
            />
          ))}
        <MoneyField
          form={form}
          name="identificationThreshold"
          label={t('threshold')}
          hint={t('thresholdHint')}
        />
      </Panel>
    </Section>
  );
}
