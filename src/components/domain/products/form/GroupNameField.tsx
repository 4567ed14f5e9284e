/** A category, brand or supplier by name: type a new one, or tap one that exists. */
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProductGroup } from '@persiana/contracts/products';
import { normalizeText } from '@persiana/domain/text/search';
import { TextField } from '@/components/forms';
import { ChoiceChips, Stack } from '@/components/ui';
import type { ProductForm } from './productDraft';

const MAX_SUGGESTION_COUNT = 8;

interface GroupNameFieldProps {
  form: ProductForm;
  name: 'category' | 'brand' | 'supplier';
  groups: ProductGroup[];
}

export function GroupNameField({ form, name, groups }: GroupNameFieldProps) {
  const { t } = useTranslation('products');
  // Not reset on blur, which would remove a suggestion while it is being tapped.
  const [wasFocused, setWasFocused] = useState(false);
  const text = useWatch({ control: form.control, name }) ?? '';
  const suggestions = groups
    .filter(
      (group) => group.name !== text && normalizeText(group.name).includes(normalizeText(text)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Stack gap="sm">
      <TextField
        form={form}
        name={name}
        label={t(`groups.${name}`)}
        autoComplete="off"
        isOptional
        onFocus={() => setWasFocused(true)}
      />
      {wasFocused && suggestions.length > 0 && (
        <ChoiceChips
          scrolls
          label={t('form.suggestions')}
          options={suggestions.map((group) => ({ value: group.name, label: group.name }))}
          value={text}
          onChange={(value) => form.setValue(name, value, { shouldDirty: true })}
        />
      )}
    </Stack>
  );
}
