import { useEffect } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { AppForm } from '@/hooks/useSchemaForm';

export interface FieldBinding<Values extends FieldValues> {
  form: AppForm<Values>;
  name: FieldPath<Values>;
}

export function useFormField<Values extends FieldValues>({ form, name }: FieldBinding<Values>) {
  const { control, mountedFields } = form;
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    mountedFields.add(name);
    return () => void mountedFields.delete(name);
  }, [mountedFields, name]);
  const { value, onChange, onBlur, ref: registerInput } = field;
  return { value, onChange, onBlur, registerInput, error: fieldState.error?.message };
}
