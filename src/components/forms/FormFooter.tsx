/** The submit button, under any error that has no field on screen to show it. */
import { flattenObject } from 'es-toolkit';
import { useFormState, type FieldErrors, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AppForm } from '@/hooks/useSchemaForm';
import { Notice, PillButton } from '../ui';

const MESSAGE_PATH = /^(.*?)(\.root)?\.message$/;

export interface FormFooterProps<Values extends FieldValues> {
  form: AppForm<Values>;
  submitLabel?: string;
  isDestructive?: boolean;
}

function listErrors(errors: FieldErrors): { field: string; message: string }[] {
  return Object.entries(flattenObject(errors)).flatMap(([path, message]) => {
    const field = MESSAGE_PATH.exec(path)?.[1];
    return field === undefined ? [] : [{ field, message: String(message) }];
  });
}

export function FormFooter<Values extends FieldValues>({
  form,
  submitLabel,
  isDestructive,
}: FormFooterProps<Values>) {
  const { t } = useTranslation();
  const formState = useFormState({ control: form.control });
  const errors = listErrors(formState.errors);
  const unplacedError = errors.find(({ field }) => !form.mountedFields.has(field));
  // In a long form, the field at fault may be out of view.
  const reminder = errors.length > 0 && form.mountedFields.size > 3 ? t('fixFields') : null;
  const message = unplacedError?.message ?? reminder;
  return (
    <>
      {message ? <Notice tone="bad" message={message} /> : null}
      <PillButton
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel ?? t('save')}
        loading={formState.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
