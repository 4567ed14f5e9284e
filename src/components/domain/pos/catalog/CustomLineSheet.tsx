/** Adds an item that is not in the catalog. Only its price has to be typed. */
import { useTranslation } from 'react-i18next';
import { customLineSchema } from '@persiana/contracts/pos';
import { ONE_UNIT } from '@persiana/domain/numbers/quantity';
import type { ProductQuery } from '@persiana/domain/pos/parseProductQuery';
import { DEFAULT_VAT_RATE, VAT_OPTIONS } from '@persiana/domain/tax/vat';
import { FormSheet, MoneyField, SelectField, TextField } from '@/components/forms';
import { Notice } from '@/components/ui';
import { selectOnFocusProps } from '@/components/ui/selectOnFocusProps';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { usePermission, useWorkspace } from '@/hooks/useWorkspace';
import { generateId } from '@/services/generateId';
import { addCustomLine } from '@/stores/useCartStore';

interface CustomLineSheetProps {
  query: ProductQuery;
  onClose(): void;
}

export function CustomLineSheet({ query, onClose }: CustomLineSheetProps) {
  const { term: searchTerm, quantity = ONE_UNIT } = query;
  const { t } = useTranslation('pos');
  const { vatCondition } = useWorkspace().business;
  const canEditPrices = usePermission('prices.edit');
  const hasLetters = /[a-z]/i.test(searchTerm);
  const name = hasLetters ? searchTerm : t('customLine.defaultName', { code: searchTerm }).trim();
  const form = useSchemaForm(customLineSchema, {
    defaultValues: { variantId: null, name, quantity, vatRate: DEFAULT_VAT_RATE },
    onSubmit(line) {
      addCustomLine(generateId(), line);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('customLine.title')}
      submitLabel={t('quantity.submit')}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="unitPrice"
        label={t('customLine.unitPrice')}
        autoFocus
        submitsOnEnter
      />
      <TextField
        form={form}
        name="name"
        label={t('customLine.name')}
        {...selectOnFocusProps}
        submitsOnEnter
      />
      {vatCondition === 'RI' && (
        <SelectField
          form={form}
          name="vatRate"
          label={t('customLine.vatRate')}
          options={VAT_OPTIONS}
        />
      )}
      <Notice message={t(canEditPrices ? 'customLine.hint' : 'customLine.reviewedHint')} />
    </FormSheet>
  );
}
