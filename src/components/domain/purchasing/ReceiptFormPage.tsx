import { keyBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VariantMatch } from '@persiana/contracts/products';
import { purchasingApi } from '@persiana/contracts/purchasing';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { sumLineCosts } from '@persiana/domain/purchasing/costs';
import { FormPage, SelectField, TextField } from '@/components/forms';
import { Columns, MoneyRow, Notice, Panel, PillButton, Section } from '@/components/ui';
import { useProductGroups } from '@/hooks/products/useProductGroups';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { AddVariantButton } from '../stock/AddVariantButton';
import { ReceiptLineFields, type ReceiptForm, type ReceiptItem } from './ReceiptLineFields';
import type { RestockLine } from './restockLines';
import { SupplierSheet } from './SupplierSheet';

/** A component of its own, so that a keystroke does not render every line again. */
function ReceiptTotal({ form }: { form: ReceiptForm }) {
  const { t } = useTranslation('purchasing');
  // A field that is blank or half typed counts as zero.
  const lines = useWatch({ control: form.control, name: 'lines' }).map((line) => ({
    quantity: line.quantity || 0,
    unitCost: line.unitCost || 0,
  }));
  return <MoneyRow label={t('receipt.total')} variant="figure" amount={sumLineCosts(lines)} />;
}

function SupplierSection({ form }: { form: ReceiptForm }) {
  const { t } = useTranslation('purchasing');
  const { suppliers } = useProductGroups();
  const [isAddingSupplier, setIsAddingSupplier] = useState(false);
  return (
    <Section
      title={t('receipt.source')}
      action={
        <PillButton
          variant="text"
          label={t('suppliers.add')}
          onPress={() => setIsAddingSupplier(true)}
        />
      }
    >
      <Panel>
        <Columns>
          <SelectField
            form={form}
            name="supplierId"
            label={t('supplier')}
            options={[
              { value: null, label: t('noSupplier') },
              ...suppliers.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
          <TextField
            form={form}
            name="reference"
            label={t('receipt.reference')}
            scanKind="code"
            isOptional
          />
        </Columns>
      </Panel>
      {isAddingSupplier && (
        <SupplierSheet
          onSaved={(supplierId) => form.setValue('supplierId', supplierId)}
          onClose={() => setIsAddingSupplier(false)}
        />
      )}
    </Section>
  );
}

interface ReceiptFormPageProps {
  /** One supplier's part of the restock list, which the form starts with. */
  restockLines?: RestockLine[];
}

export function ReceiptFormPage({ restockLines = [] }: ReceiptFormPageProps) {
  const { t } = useTranslation(['purchasing', 'stock']);
  const { branch } = useWorkspace();
  const [itemsById, setItemsById] = useState<Record<string, ReceiptItem>>(
    keyBy(restockLines, (line) => line.variantId),
  );
  const form = useApiForm(purchasingApi.receiveGoods, {
    defaultValues: {
      branchId: branch.id,
      supplierId: restockLines[0]?.supplierId ?? null,
      lines: restockLines.map(({ variantId, quantity, cost }) => ({
        variantId,
        quantity,
        unitCost: cost,
      })),
    },
    onSuccess: ({ id }) => router.replace(`/purchasing/${id}`),
  });
  const lines = useFieldArray({ control: form.control, name: 'lines' });

  function addVariant(variant: VariantMatch): void {
    setItemsById((items) => ({ ...items, [variant.variantId]: variant }));
    lines.append({ variantId: variant.variantId, quantity: ONE_UNIT, unitCost: variant.cost });
  }

  return (
    <FormPage
      form={form}
      title={t('receive')}
      subtitle={branch.name}
      parent="/purchasing"
      permission="stock.manage"
      submitLabel={t('receipt.submit')}
      footer={<ReceiptTotal form={form} />}
    >
      <SupplierSection form={form} />
      <Section title={t('stock:lines.title')}>
        {restockLines.length > 0 && <Notice message={t('receipt.fromRestock')} />}
        {lines.fields.map(({ id, variantId }, index) => {
          const item = itemsById[variantId];
          return (
            item && (
              <ReceiptLineFields
                key={id}
                form={form}
                index={index}
                item={item}
                onRemove={() => lines.remove(index)}
              />
            )
          );
        })}
        <AddVariantButton branchId={branch.id} onPick={addVariant} />
      </Section>
    </FormPage>
  );
}
