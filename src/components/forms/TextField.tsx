import type { FieldValues } from 'react-hook-form';
import { TextBox, type TextBoxProps } from '../ui/TextBox';
import { useFormField, type FieldBinding } from './useFormField';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldBinding<Values>, TextBoxProps {
  /** Enter submits the form. Off by default, because a barcode scanner also types Enter. */
  submitsOnEnter?: boolean;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { form, name, submitsOnEnter, ...textBox } = props;
  const { value, onChange, onBlur, registerInput, error } = useFormField({ form, name });
  return (
    <TextBox
      ref={registerInput}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={submitsOnEnter ? form.submit : undefined}
      error={error}
      {...textBox}
    />
  );
}
