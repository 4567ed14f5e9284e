/** A form field whose value is a price list's id, or null for the retail list. */
import type { FieldValues } from 'react-hook-form';
import { useFormField, type FieldBinding } from '@/components/forms';
import { SelectBox, type FieldFrameProps } from '@/components/ui';
import { usePriceLists } from '@/hooks/prices/usePriceLists';

export function PriceListField<Values extends FieldValues>({
  form,
  name,
  ...frame
}: FieldBinding<Values> & FieldFrameProps) {
  const { value, onChange, error } = useFormField({ form, name });
  const options = usePriceLists().map((list) => ({
    value: list.kind === 'retail' ? null : list.id,
    label: list.name,
  }));
  // An archived list gives retail prices, so it shows as the retail list.
  const selected = options.find((option) => option.value === value)?.value ?? null;
  return (
    <SelectBox {...frame} options={options} value={selected} onChange={onChange} error={error} />
  );
}
