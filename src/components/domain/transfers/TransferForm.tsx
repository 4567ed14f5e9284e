import { keyBy } from 'es-toolkit';
import { useState } from 'react';
import { useFieldArray, useWatch, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VariantMatch } from '@persiana/contracts/products';
import type { StockItem } from '@persiana/contracts/stock';
import {
  transferDraftSchema,
  transfersApi,
  type TransferDraft,
} from '@persiana/contracts/transfers';
import { formatQuantityWithUnit } from '@persiana/domain/catalog/units';
import { ONE_UNIT, type Quantity } from '@persiana/domain/numbers/quantity';
import { FormPage, SelectField, TextField } from '@/components/forms';
import { Columns, Panel, RowPanel, Section } from '@/components/ui';
import { useManagedBranchIds } from '@/hooks/stock/useManagedBranchIds';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { AddVariantButton } from '../stock/AddVariantButton';
import { StepperLineField } from '../stock/StepperLineField';

interface PickedItem extends StockItem {
  /** The stock that the search showed when the item was picked. */
  stock?: { branchId: string; available: Quantity };
}

interface TransferFormProps {
  title: string;
  submitLabel?: string;
  defaultValues: DefaultValues<TransferDraft>;
  /** Names the variants of the default lines. */
  defaultItems?: StockItem[];
  onSubmit(draft: TransferDraft): Promise<void>;
}

export function TransferForm({
  defaultValues,
  defaultItems = [],
  onSubmit,
  ...page
}: TransferFormProps) {
  const { t } = useTranslation(['transfers', 'stock']);
  const branches = useApiQuery(transfersApi.listTransferBranches, {}).data?.items ?? [];
  const form = useSchemaForm(transferDraftSchema, { defaultValues, onSubmit });
  const lines = useFieldArray({ control: form.control, name: 'lines' });
  const fromBranchId = useWatch({ control: form.control, name: 'fromBranchId' });
  const { branch } = useWorkspace();
  // A manager who asks another branch for goods cannot see that branch's stock.
  const searchBranchId = useManagedBranchIds().includes(fromBranchId) ? fromBranchId : branch.id;
  const [items, setItems] = useState<Record<string, PickedItem>>(() =>
    keyBy(defaultItems, (item) => item.variantId),
  );

  function addVariant({ variantId, name, unit, available }: VariantMatch): void {
    const stock = { branchId: searchBranchId, available };
    setItems((current) => ({ ...current, [variantId]: { variantId, name, unit, stock } }));
    const index = form.getValues('lines').findIndex((line) => line.variantId === variantId);
    if (index < 0) return lines.append({ variantId, quantity: ONE_UNIT });
    const field = `lines.${index}.quantity` as const;
    form.setValue(field, form.getValues(field) + ONE_UNIT, { shouldDirty: true });
  }

  function describeStock(item: PickedItem | undefined): string | undefined {
    if (item?.stock?.branchId !== fromBranchId) return undefined;
    return t('form.available', {
      quantity: formatQuantityWithUnit(item.stock.available, item.unit),
    });
  }

  const branchOptions = branches.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormPage form={form} parent="/transfers" permission="stock.manage" {...page}>
      <Panel>
        <Columns minWidth={140}>
          <SelectField
            form={form}
            name="fromBranchId"
            label={t('origin')}
            options={branchOptions}
          />
          <SelectField
            form={form}
            name="toBranchId"
            label={t('destination')}
            options={branchOptions}
          />
        </Columns>
        <TextField form={form} name="note" label={t('stock:note')} isOptional />
      </Panel>
      <Section title={t('stock:lines.title')}>
        {lines.fields.length > 0 && (
          <RowPanel>
            {lines.fields.map(({ id, variantId }, index) => (
              <StepperLineField
                key={id}
                form={form}
                name={`lines.${index}.quantity`}
                title={items[variantId]?.name ?? ''}
                unit={items[variantId]?.unit ?? 'unit'}
                subtitle={describeStock(items[variantId])}
                onRemove={() => lines.remove(index)}
              />
            ))}
          </RowPanel>
        )}
        <AddVariantButton branchId={searchBranchId} onPick={addVariant} />
      </Section>
    </FormPage>
  );
}
