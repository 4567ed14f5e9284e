import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { ApiError, describeError } from '@/services/api/ApiError';

export interface AppForm<Values extends FieldValues> extends UseFormReturn<
  Values,
  unknown,
  unknown
> {
  submit(): Promise<void>;
  /** The names of the fields on screen. The form's footer shows the errors of all others. */
  mountedFields: Set<string>;
  hasUnsavedChanges(): boolean;
}

interface SchemaFormOptions<Values, Output> {
  defaultValues: DefaultValues<Values>;
  onSubmit(values: Output): unknown;
}

function listFieldErrors(error: unknown): [field: string, message: string][] {
  if (error instanceof ApiError) return Object.entries(error.fields);
  return error instanceof RuleViolation && error.field ? [[error.field, error.message]] : [];
}

/** A form validated by a zod schema. What `onSubmit` throws is shown, and the input is kept. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  { defaultValues, onSubmit }: SchemaFormOptions<NoInfer<Values>, NoInfer<Output>>,
): AppForm<Values> {
  const form = useForm<Values, unknown, unknown>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty } = form.formState;
  const [mountedFields] = useState(() => new Set<string>());
  const isSubmitting = useRef(false);

  async function submitValidValues(values: unknown): Promise<void> {
    try {
      await onSubmit(values as Output);
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      const fieldErrors = listFieldErrors(error);
      for (const [field, message] of fieldErrors) {
        form.setError(field as Path<Values>, { message }, { shouldFocus: true });
      }
      if (fieldErrors.length === 0) form.setError('root', { message: describeError(error) });
    }
  }

  async function submit(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    try {
      await form.handleSubmit(submitValidValues)();
    } finally {
      isSubmitting.current = false;
    }
  }

  const hasUnsavedChanges = () => isDirty && !isSubmitting.current;
  return { ...form, submit, mountedFields, hasUnsavedChanges };
}
