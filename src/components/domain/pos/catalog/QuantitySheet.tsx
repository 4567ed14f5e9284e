/** Asks how much of a product that is sold by weight, length or volume: a quantity or an amount. */
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { positiveAmountSchema, positiveQuantitySchema } from '@persiana/contracts/core/fields';
import { formatQuantityWithUnit, UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { formatMoney } from '@persiana/domain/numbers/money';
import {
  buildAmountPortion,
  computeLineAmount,
  type Portion,
} from '@persiana/domain/pricing/lineAmounts';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { assertWholeUnits } from '@persiana/domain/stock/assertWholeUnits';
import { FormFooter, MoneyField, QuantityField } from '@/components/forms';
import { AppText, Columns, DetailRow, Sheet } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { PickerSheetProps } from '../counterProps';
import { describeVariants } from './describeVariants';

const formSchema = z.object({
  quantity: positiveQuantitySchema.nullable(),
  amount: positiveAmountSchema.nullable(),
});

export function QuantitySheet({ variants, data, priceListId, onPick, onClose }: PickerSheetProps) {
  const { t } = useTranslation('pos');
  const [{ unit }] = variants;
  const { name, price, detail } = describeVariants(variants, data, priceListId);
  const unitPrice = resolveListPrice(variants[0], priceListId, data.priceLists);

  function buildPortion({ quantity, amount }: Partial<z.infer<typeof formSchema>>): Portion {
    return amount ? buildAmountPortion(amount, unitPrice) : { quantity: quantity || 0 };
  }

  const form = useSchemaForm(formSchema, {
    defaultValues: { quantity: null, amount: null },
    onSubmit(values) {
      const portion = buildPortion(values);
      if (portion.quantity === 0) {
        throw new RuleViolation(
          'no_quantity',
          t(values.amount ? 'quantity.tooSmall' : 'quantity.required'),
        );
      }
      assertWholeUnits({ name, unit }, portion.quantity, 'quantity');
      onPick({ variants, ...portion });
    },
  });
  const typedPortion = buildPortion(useWatch({ control: form.control }));

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={<FormFooter form={form} submitLabel={t('quantity.submit')} />}
    >
      <AppText color="muted">{`${price} · ${detail}`}</AppText>
      <Columns minWidth={130}>
        <QuantityField
          form={form}
          name="quantity"
          label={t('quantity.label')}
          suffix={UNIT_SYMBOLS[unit]}
          autoFocus
          submitsOnEnter
          onChange={() => form.setValue('amount', null)}
        />
        {unit !== 'unit' && (
          <MoneyField
            form={form}
            name="amount"
            label={t('quantity.amount')}
            submitsOnEnter
            onChange={() => form.setValue('quantity', null)}
          />
        )}
      </Columns>
      <DetailRow
        label={formatQuantityWithUnit(typedPortion.quantity, unit)}
        variant="figure"
        value={formatMoney(computeLineAmount({ ...typedPortion, unitPrice }))}
      />
    </Sheet>
  );
}
