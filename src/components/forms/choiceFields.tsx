/** Fields whose value is picked instead of typed. */
import { xor } from 'es-toolkit';
import type { FieldValues } from 'react-hook-form';
import { ChoiceChips, Row, SelectBox, SwitchRow, ToggleChip, type Option } from '../ui';
import { FieldFrame, type FieldFrameProps } from '../ui/FieldFrame';
import type { SwitchRowProps } from '../ui/SwitchRow';
import { useFormField, type FieldBinding } from './useFormField';

interface OptionFieldProps<Values extends FieldValues>
  extends FieldBinding<Values>, FieldFrameProps {
  options: readonly Option<unknown>[];
}

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  options,
  ...frame
}: OptionFieldProps<Values>) {
  const { value, onChange, error } = useFormField({ form, name });
  return (
    <FieldFrame {...frame} error={error}>
      <ChoiceChips label={frame.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function MultiChoiceField<Values extends FieldValues>({
  form,
  name,
  options,
  ...frame
}: OptionFieldProps<Values>) {
  const { value, onChange, error } = useFormField({ form, name });
  const selected: unknown[] = value ?? [];
  return (
    <FieldFrame {...frame} error={error}>
      <Row wrap role="group" aria-label={frame.label}>
        {options.map((option) => (
          <ToggleChip
            key={String(option.value)}
            label={option.label}
            isSelected={selected.includes(option.value)}
            onPress={() => onChange(xor(selected, [option.value]))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues>({
  form,
  name,
  ...select
}: OptionFieldProps<Values>) {
  const { value, onChange, error } = useFormField({ form, name });
  return <SelectBox {...select} value={value} onChange={onChange} error={error} />;
}

type SwitchFieldProps<Values extends FieldValues> = FieldBinding<Values> &
  Omit<SwitchRowProps, 'value' | 'onChange'>;

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  ...row
}: SwitchFieldProps<Values>) {
  const { value, onChange, error } = useFormField({ form, name });
  return (
    <FieldFrame label={row.label} hidesLabel error={error}>
      <SwitchRow {...row} value={value === true} onChange={onChange} />
    </FieldFrame>
  );
}
