import type { FieldValues } from 'react-hook-form';
import { PIN_LENGTH } from '@persiana/contracts/overrides';
import { TextField, type TextFieldProps } from '@/components/forms';

export function PinField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return (
    <TextField
      isNumeric
      secureTextEntry
      selectTextOnFocus
      inputMode="numeric"
      // The device is often the cashier's, so its password manager must not offer to keep the PIN.
      autoComplete="one-time-code"
      maxLength={PIN_LENGTH}
      {...props}
    />
  );
}
