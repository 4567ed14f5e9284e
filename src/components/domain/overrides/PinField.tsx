import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/forms';
import { selectOnFocusProps } from '@/components/ui/selectOnFocusProps';

/** It has no maximum length, which would cut a scanned barcode down to a wrong PIN and spend a try. */
export function PinField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return (
    <TextField
      isNumeric
      secureTextEntry
      {...selectOnFocusProps}
      inputMode="numeric"
      // The device is often the cashier's, so its password manager must not offer to keep the PIN.
      autoComplete="one-time-code"
      {...props}
    />
  );
}
