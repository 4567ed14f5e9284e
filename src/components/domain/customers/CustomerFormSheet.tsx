/** Adds a customer, or corrects the one given. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  customersApi,
  newCustomerSchema,
  type CustomerProfile,
  type CustomerSummary,
} from '@persiana/contracts/customers';
import { BUYER_VAT_CONDITIONS, VAT_CONDITION_LABELS } from '@persiana/domain/tax/vatCondition';
import { FormSheet, SelectField, SwitchField, TextField } from '@/components/forms';
import { Columns } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';

const VAT_CONDITION_OPTIONS = BUYER_VAT_CONDITIONS.map((value) => ({
  value,
  label: VAT_CONDITION_LABELS[value],
}));

interface CustomerFormSheetProps {
  customer?: CustomerProfile;
  initialName?: string;
  onSaved(customer: CustomerSummary): void;
  onClose(): void;
}

export function CustomerFormSheet({
  customer,
  initialName = '',
  onSaved,
  onClose,
}: CustomerFormSheetProps) {
  const { t } = useTranslation('customers');
  const createCustomer = useSendCommand(customersApi.createCustomer);
  const updateCustomer = useSendCommand(customersApi.updateCustomer);
  // The edit carries the version that filled the form, not one that arrives live.
  const [original] = useState(customer);
  const form = useSchemaForm(newCustomerSchema, {
    defaultValues: original ?? { name: initialName, vatCondition: 'FinalConsumer' },
    async onSubmit(values) {
      const saved = original
        ? await updateCustomer({ ...values, customerId: original.id, version: original.version })
        : await createCustomer(values);
      onSaved(saved);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(original ? 'form.editTitle' : 'form.newTitle')}
      submitLabel={t('form.submit')}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('form.name')} autoCapitalize="words" />
      <TextField
        form={form}
        name="cuit"
        label={t('form.cuit')}
        isOptional
        isNumeric
        inputMode="numeric"
      />
      <SelectField
        form={form}
        name="vatCondition"
        label={t('form.vatCondition')}
        options={VAT_CONDITION_OPTIONS}
      />
      <Columns minWidth={150}>
        <TextField
          form={form}
          name="dni"
          label={t('form.dni')}
          isOptional
          isNumeric
          inputMode="numeric"
        />
        <TextField form={form} name="phone" label={t('form.phone')} isOptional inputMode="tel" />
      </Columns>
      <TextField
        form={form}
        name="email"
        label={t('form.email')}
        isOptional
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SwitchField
        form={form}
        name="hasOptedIn"
        label={t('form.optIn')}
        hint={t('form.optInHint')}
      />
      <TextField form={form} name="address" label={t('form.address')} isOptional />
      <TextField form={form} name="notes" label={t('form.notes')} isOptional multiline />
    </FormSheet>
  );
}
