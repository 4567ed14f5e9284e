/** The control for one rule of a segment. */
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SegmentRules } from '@persiana/contracts/campaigns';
import { customersApi } from '@persiana/contracts/customers';
import { productsApi, type VariantMatch } from '@persiana/contracts/products';
import { BALANCE_CONDITIONS } from '@persiana/domain/campaigns/campaign';
import { IntegerField, MoneyField, SelectField } from '@/components/forms';
import { FieldFrame, ListRow, RowPanel, SelectBox } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { VariantSearchSheet } from '../products/VariantSearchSheet';
import type { CampaignForm } from './campaignForm';

interface ControlProps {
  form: CampaignForm;
  label: string;
}

interface RecordSelectProps extends ControlProps {
  name: 'rules.category' | 'rules.branch';
  records: readonly { id: string; name: string }[];
}

function RecordSelect({ form, label, name, records }: RecordSelectProps) {
  const { field } = useController({ control: form.control, name });
  return (
    <SelectBox
      label={label}
      options={records.map((record) => ({ value: record.id, label: record.name }))}
      value={field.value?.id}
      onChange={(id) => field.onChange(records.find((record) => record.id === id))}
    />
  );
}

function CategorySelect(props: ControlProps) {
  const categories = useApiQuery(productsApi.listCategories, {}).data?.items ?? [];
  return <RecordSelect {...props} name="rules.category" records={categories} />;
}

function TagSelect(props: ControlProps) {
  const tags = useApiQuery(customersApi.listCustomerTags, {}).data?.tags ?? [];
  return (
    <SelectField
      {...props}
      name="rules.tag"
      options={tags.map((tag) => ({ value: tag, label: tag }))}
    />
  );
}

function ProductSelect({ form, label }: ControlProps) {
  const { t } = useTranslation('campaigns');
  const { field } = useController({ control: form.control, name: 'rules.product' });
  const [isPicking, setIsPicking] = useState(false);

  function selectProduct({ productId, productName }: VariantMatch): void {
    setIsPicking(false);
    field.onChange({ id: productId, name: productName });
  }

  return (
    <FieldFrame label={label}>
      <RowPanel>
        <ListRow
          icon="pricetag-outline"
          title={field.value?.name ?? t('segment.pickProduct')}
          onPress={() => setIsPicking(true)}
        />
      </RowPanel>
      {isPicking && (
        <VariantSearchSheet onPick={selectProduct} onClose={() => setIsPicking(false)} />
      )}
    </FieldFrame>
  );
}

export function RuleField({ form, rule }: { form: CampaignForm; rule: keyof SegmentRules }) {
  const { t } = useTranslation('campaigns');
  const { branches } = useWorkspace();
  const control = { form, label: t(`segment.rules.${rule}`) };
  switch (rule) {
    case 'purchasedWithinDays':
    case 'inactiveForDays':
      return <IntegerField {...control} name={`rules.${rule}`} suffix={t('segment.days')} />;
    case 'minSpent':
    case 'maxSpent':
      return <MoneyField {...control} name={`rules.${rule}`} />;
    case 'product':
      return <ProductSelect {...control} />;
    case 'category':
      return <CategorySelect {...control} />;
    case 'branch':
      return <RecordSelect {...control} name="rules.branch" records={branches} />;
    case 'tag':
      return <TagSelect {...control} />;
    case 'balance':
      return (
        <SelectField
          {...control}
          name="rules.balance"
          options={BALANCE_CONDITIONS.map((value) => ({
            value,
            label: t(`segment.balances.${value}`),
          }))}
        />
      );
  }
}
