import { router } from 'expo-router';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { productsApi, type VariantMatch } from '@persiana/contracts/products';
import { purchasingApi } from '@persiana/contracts/purchasing';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import { sumLineCosts } from '@persiana/domain/purchasing/costs';
import { ReceiptLineFields } from '@/components/domain/purchasing/ReceiptLineFields';
import { SupplierSheet } from '@/components/domain/purchasing/SupplierSheet';
import { AddVariantButton } from '@/components/domain/stock/AddVariantButton';
import { FormPage, SelectField, TextField } from '@/components/forms';
import { Columns, MoneyRow, Panel, PillButton, Section } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';

export default function ReceiveGoodsScreen() {
  const { t } = useTranslation(['purchasing', 'stock']);
  const { branch } = useWorkspace();
  const suppliers = useApiQuery(productsApi.listProductGroups, {}).data?.suppliers ?? [];
  const [variants, setVariants] = useState<Record<string, VariantMatch>>({});
  const [isAddingSupplier, setIsAddingSupplier] = useState(false);
  const form = useApiForm(purchasingApi.receiveGoods, {
    defaultValues: { branchId: branch.id, supplierId: null, lines: [] },
    onSuccess: ({ id }) => router.replace(`/purchasing/${id}`),
  });
  const lines = useFieldArray({ control: form.control, name: 'lines' });
  // A field that is blank or half typed counts as zero.
  const total = sumLineCosts(
    useWatch({ control: form.control, name: 'lines' }).map((line) => ({
      quantity: line.quantity || 0,
      unitCost: line.unitCost || 0,
    })),
  );

  function addVariant(variant: VariantMatch): void {
    setVariants({ ...variants, [variant.variantId]: variant });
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
      footer={<MoneyRow label={t('receipt.total')} variant="figure" amount={total} />}
    >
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
            <TextField form={form} name="reference" label={t('receipt.reference')} isOptional />
          </Columns>
        </Panel>
      </Section>
      <Section title={t('stock:lines.title')}>
        {lines.fields.map(({ id, variantId }, index) => {
          const item = variants[variantId];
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
      {isAddingSupplier && (
        <SupplierSheet
          onSaved={(supplierId) => form.setValue('supplierId', supplierId)}
          onClose={() => setIsAddingSupplier(false)}
        />
      )}
    </FormPage>
  );
}
