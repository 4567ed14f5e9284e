import type { DefaultValues } from 'react-hook-form';
import { NIL as NIL_UUID } from 'uuid';
import type { z } from 'zod';
import type { Endpoint, InputOf, OutputOf } from '@persiana/contracts/core/endpoint';
import { useSchemaForm, type AppForm } from './useSchemaForm';
import { useSendCommand } from './useSendCommand';

interface ApiFormOptions<E extends Endpoint> {
  defaultValues: DefaultValues<InputOf<E>>;
  onSuccess?(output: OutputOf<E>, input: InputOf<E>): unknown;
}

/** A form for one endpoint, validated by the same schema as on the server. */
export function useApiForm<E extends Endpoint>(
  endpoint: E,
  { defaultValues, onSuccess }: ApiFormOptions<E>,
): AppForm<InputOf<E>> {
  const sendCommand = useSendCommand(endpoint);
  // Every input schema accepts its own output, which is what gets sent.
  const schema = endpoint.input as unknown as z.ZodType<InputOf<E>, InputOf<E>>;
  return useSchemaForm(schema, {
    // The placeholder passes validation; sendCommand replaces it.
    defaultValues: { ...defaultValues, commandId: NIL_UUID },
    async onSubmit(input) {
      const output = await sendCommand(input);
      await onSuccess?.(output, input);
    },
  });
}
