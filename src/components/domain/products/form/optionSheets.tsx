import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { optionNameSchema, optionValueSchema } from '@persiana/contracts/productSchemas';
import {
  addOptionValue,
  hasOptionValue,
  MAX_VARIANT_COUNT,
  parseOptionValues,
  removeOptionValue,
  renameOptionValue,
  type VariantOption,
} from '@persiana/domain/catalog/variantGrid';
import { normalizeText } from '@persiana/domain/text/search';
import { FormSheet, TextField } from '@/components/forms';
import { PillButton } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { VariantGridEditor } from './useVariantGrid';

const valueListSchema = z.array(optionValueSchema).min(1).max(MAX_VARIANT_COUNT);

const newValuesSchema = z.object({
  name: optionNameSchema,
  // A pipe would report an issue at `values.0`, where there is no field to show it.
  values: z
    .string()
    .transform(parseOptionValues)
    .superRefine((values, context) => {
      const issue = valueListSchema.safeParse(values).error?.issues[0];
      if (issue) context.addIssue(issue.message);
    }),
});

interface OptionSheetProps {
  grid: VariantGridEditor;
  onClose(): void;
}

export function AddValuesSheet({
  grid,
  optionName,
  onClose,
}: OptionSheetProps & { optionName: string }) {
  const { t } = useTranslation('products');
  const form = useSchemaForm(newValuesSchema, {
    defaultValues: { name: optionName, values: '' },
    onSubmit({ name: typedName, values }) {
      const name =
        grid.options.find((option) => normalizeText(option.name) === normalizeText(typedName))
          ?.name ?? typedName;
      grid.applyEdit((current, createVariant) =>
        values.reduce(
          (result, value) => addOptionValue(result, name, value, createVariant),
          current,
        ),
      );
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={optionName || t('variants.addOther')}
      submitLabel={t('variants.add')}
      onClose={onClose}
    >
      {!optionName && (
        <TextField
          form={form}
          name="name"
          label={t('variants.optionName')}
          placeholder={t('variants.optionNameExample')}
          autoFocus
        />
      )}
      <TextField
        form={form}
        name="values"
        label={t('variants.values')}
        hint={t('variants.valuesHint')}
        autoFocus={optionName !== ''}
        submitsOnEnter
      />
    </FormSheet>
  );
}

export function EditValueSheet({
  grid,
  option,
  value,
  onClose,
}: OptionSheetProps & { option: VariantOption; value: string }) {
  const { t } = useTranslation('products');
  const isAvailable = (text: string) =>
    normalizeText(text) === normalizeText(value) || !hasOptionValue(option, text);
  const form = useSchemaForm(
    z.object({ newValue: optionValueSchema.refine(isAvailable, t('variants.duplicateValue')) }),
    {
      defaultValues: { newValue: value },
      onSubmit({ newValue }) {
        grid.applyEdit((current) => renameOptionValue(current, option.name, value, newValue));
        onClose();
      },
    },
  );

  function removeValue(): void {
    grid.applyEdit((current) => removeOptionValue(current, option.name, value));
    onClose();
  }

  return (
    <FormSheet form={form} title={option.name} onClose={onClose}>
      <TextField form={form} name="newValue" label={t('variants.value')} submitsOnEnter />
      <PillButton
        variant="danger"
        icon="trash-outline"
        label={t('variants.removeValue', { value })}
        onPress={removeValue}
      />
    </FormSheet>
  );
}
