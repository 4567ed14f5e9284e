import { useTranslation } from 'react-i18next';
import { VAT_OPTIONS } from '@persiana/domain/tax/vat';
import {
  DateField,
  MoneyField,
  QuantityField,
  SelectField,
  SwitchField,
  TextField,
} from '@/components/forms';
import { Columns, Panel, Section } from '@/components/ui';
import { GROUP_KINDS, useProductGroups } from '@/hooks/products/useProductGroups';
import { useWorkspace } from '@/hooks/useWorkspace';
import { GroupNameField } from './GroupNameField';
import type { ProductForm } from './productDraft';

interface SectionProps {
  form: ProductForm;
}

export function CostSection({ form }: SectionProps) {
  const { t } = useTranslation('products');
  const { business } = useWorkspace();
  const costHint = t(
    business.vatCondition === 'RI' ? 'form.costHint.withoutVat' : 'form.costHint.final',
  );
  return (
    <Section title={t('form.pricing')}>
      <Panel>
        <Columns minWidth={120}>
          <MoneyField form={form} name="cost" label={t('form.cost')} hint={costHint} isOptional />
          <SelectField form={form} name="vatRate" label={t('form.vatRate')} options={VAT_OPTIONS} />
        </Columns>
      </Panel>
    </Section>
  );
}

export function OpeningLotSection({ form }: SectionProps) {
  const { t } = useTranslation('products');
  const { branch } = useWorkspace();
  return (
    <Section title={t('form.stockAt', { branch: branch.name })}>
      <Panel>
        <Columns minWidth={190}>
          <QuantityField
            form={form}
            name="variants.0.stock.0.minimum"
            label={t('form.minimum')}
            isOptional
          />
          <TextField
            form={form}
            name="variants.0.stock.0.batchCode"
            label={t('form.batchCode')}
            isOptional
          />
          <DateField
            form={form}
            name="variants.0.stock.0.expiry"
            label={t('form.expiry')}
            isOptional
          />
        </Columns>
      </Panel>
    </Section>
  );
}

export function ClassificationSection({ form }: SectionProps) {
  const { t } = useTranslation('products');
  const groups = useProductGroups();
  return (
    <Section title={t('form.classification')}>
      <Panel>
        <Columns>
          {GROUP_KINDS.map(({ kind, listName }) => (
            <GroupNameField key={kind} form={form} name={kind} groups={groups[listName]} />
          ))}
          <TextField
            form={form}
            name="sku"
            label={t('form.sku')}
            autoCapitalize="characters"
            autoCorrect={false}
            isOptional
          />
        </Columns>
      </Panel>
    </Section>
  );
}

export function ChannelsSection({ form }: SectionProps) {
  const { t } = useTranslation('products');
  return (
    <Section title={t('form.channels')}>
      <Panel>
        <SwitchField form={form} name="isStoreVisible" label={t('form.isStoreVisible')} />
        <SwitchField form={form} name="isWholesaleVisible" label={t('form.isWholesaleVisible')} />
        <TextField
          form={form}
          name="description"
          label={t('form.description')}
          multiline
          isOptional
        />
      </Panel>
    </Section>
  );
}
