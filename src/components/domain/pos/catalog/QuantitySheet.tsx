/** Asks how much of a product that is sold by weight, length or volume. */
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { positiveQuantitySchema } from '@persiana/contracts/core/fields';
import { UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import { multiplyByQuantity } from '@persiana/domain/numbers/quantity';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { assertLineIsSellable } from '@persiana/domain/sales/assertLineIsSellable';
import { FormFooter, QuantityField } from '@/components/forms';
import { DetailRow, Sheet } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { describeVariants } from './describeVariants';
import type { PickerSheetProps } from './VariantSheet';

const formSchema = z.object({ quantity: positiveQuantitySchema });

export function QuantitySheet({ variants, data, priceListId, onPick, onClose }: PickerSheetProps) {
  const { t } = useTranslation('pos');
  const [variant] = variants;
  const { name, price, detail } = describeVariants(variants, data, priceListId);
  const form = useSchemaForm(formSchema, {
    defaultValues: {},
    onSubmit({ quantity }) {
      assertLineIsSellable({ ...variant, name, quantity });
      onPick({ variants, quantity });
    },
  });
  const typedQuantity = useWatch({ control: form.control, name: 'quantity' }) || 0;
  const unitPrice = resolveListPrice(variant, priceListId, data.priceLists);

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={<FormFooter form={form} submitLabel={t('quantity.submit')} />}
    >
      <QuantityField
        form={form}
        name="quantity"
        label={t('quantity.label')}
        hint={`${price} · ${detail}`}
        suffix={UNIT_SYMBOLS[variant.unit]}
        autoFocus
        submitsOnEnter
      />
      <DetailRow
        label={t('quantity.amount')}
        variant="figure"
        value={formatMoney(multiplyByQuantity(unitPrice, typedQuantity))}
      />
    </Sheet>
  );
}
