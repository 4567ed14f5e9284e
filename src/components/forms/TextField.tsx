import type { FieldValues } from 'react-hook-form';
import type { ScanFieldKind } from '@persiana/domain/pos/findScan';
import { TextBox, type TextBoxProps } from '../ui/TextBox';
import { useFormField, type FieldBinding } from './useFormField';
import { useTextInputProps } from './useTextInputProps';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldBinding<Values>, TextBoxProps {
  /** Enter submits the form. Off by default, because a barcode scanner also types Enter. */
  submitsOnEnter?: boolean;
  /** Decides which scans are taken out of the field at the counter. */
  scanKind?: ScanFieldKind;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { form, name, submitsOnEnter, scanKind = 'text', ...textBox } = props;
  const { value, onChange, onBlur, registerInput, error } = useFormField({ form, name });
  const inputProps = useTextInputProps({
    scanKind,
    text: value ?? '',
    onChangeText: onChange,
    onSubmit: submitsOnEnter ? form.submit : undefined,
  });
  return <TextBox ref={registerInput} {...inputProps} onBlur={onBlur} error={error} {...textBox} />;
}
