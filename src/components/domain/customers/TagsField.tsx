/** Tags typed on one line, separated by commas. */
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { tagsSchema } from '@persiana/contracts/customers';
import { parseTags } from '@persiana/domain/customers/parseTags';
import { useFormField, type FieldBinding } from '@/components/forms';
import { TextBox } from '@/components/ui';

export function TagsField<Values extends FieldValues>(binding: FieldBinding<Values>) {
  const { t } = useTranslation('customers');
  const { value, onChange } = useFormField(binding);
  const tags: string[] = value ?? [];
  const [text, setText] = useState(tags.join(', '));

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(parseTags(nextText));
  }

  return (
    <TextBox
      label={t('form.tags')}
      hint={t('form.tagsHint')}
      error={tagsSchema.safeParse(tags).success ? undefined : t('form.tagsError')}
      isOptional
      autoCapitalize="none"
      value={text}
      onChangeText={changeText}
    />
  );
}
