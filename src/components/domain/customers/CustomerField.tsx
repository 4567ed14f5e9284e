/** A form field whose value is a customer's id. */
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormField, type FieldBinding } from '@/components/forms';
import { FieldFrame, IconAction, ListRow, RowPanel } from '@/components/ui';
import { CustomerPickerSheet } from './CustomerPickerSheet';

interface CustomerFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  /** The name of the customer that the form starts with. */
  initialName?: string | null;
  isOptional?: boolean;
}

export function CustomerField<Values extends FieldValues>({
  initialName,
  isOptional,
  ...binding
}: CustomerFieldProps<Values>) {
  const { t } = useTranslation('customers');
  const { value, onChange, error } = useFormField(binding);
  const [customerName, setCustomerName] = useState(initialName);
  const [isPicking, setIsPicking] = useState(false);

  function selectCustomer(customer: { id: string; name: string } | null): void {
    setIsPicking(false);
    setCustomerName(customer?.name);
    onChange(customer?.id ?? null);
  }

  return (
    <FieldFrame label={t('customer')} isOptional={isOptional} error={error}>
      <RowPanel>
        <ListRow
          icon="person-outline"
          title={customerName ?? t('picker.title')}
          onPress={() => setIsPicking(true)}
          trailing={
            isOptional && value ? (
              <IconAction
                variant="plain"
                icon="close"
                label={t('picker.remove')}
                onPress={() => selectCustomer(null)}
              />
            ) : null
          }
        />
      </RowPanel>
      {isPicking && (
        <CustomerPickerSheet onPick={selectCustomer} onClose={() => setIsPicking(false)} />
      )}
    </FieldFrame>
  );
}
