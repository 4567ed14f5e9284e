/** A form line with a product's name and a stepper for its quantity. */
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Unit } from '@persiana/domain/catalog/units';
import { useFormField, type FieldBinding } from '@/components/forms';
import { AppText, ListRow, QuantityControl } from '@/components/ui';
import { useScanGuard } from '@/hooks/pos/useScanGuard';
import { space } from '@/theme';

interface StepperLineFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  title: string;
  subtitle?: string;
  unit: Unit;
  /** When given, it is called instead of setting the quantity to zero. */
  onRemove?(): void;
}

export function StepperLineField<Values extends FieldValues>(props: StepperLineFieldProps<Values>) {
  const { form, name, title, subtitle, unit, onRemove } = props;
  const { value, onChange, error } = useFormField({ form, name });
  const guard = useScanGuard('number');
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <QuantityControl
            allowsZero={!onRemove}
            name={title}
            value={value}
            unit={unit}
            onChange={(quantity) => (quantity === 0 && onRemove ? onRemove() : onChange(quantity))}
            onEditText={(text, renderedText) =>
              guard.recordEdit(text, renderedText, () => onChange(value))
            }
            onEnter={guard.handleEnter}
          />
        }
      />
      {error ? (
        <AppText role="alert" variant="caption" color="bad" style={styles.error}>
          {error}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: space.md, paddingHorizontal: space.lg },
});
