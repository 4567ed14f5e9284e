/** Adds a customer, or corrects the one given. */
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  accountTermsSchema,
  customersApi,
  newCustomerSchema,
  type CustomerProfile,
  type CustomerSummary,
} from '@persiana/contracts/customers';
import type { Taxpayer } from '@persiana/contracts/taxSettings';
import { BUYER_VAT_CONDITIONS, VAT_CONDITION_LABELS } from '@persiana/domain/tax/vatCondition';
import { EmailField, FormSheet, SelectField, SwitchField, TextField } from '@/components/forms';
import { Columns, Section } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSendCommand } from '@/hooks/useSendCommand';
import { usePermission } from '@/hooks/useWorkspace';
import { TermsFields } from '../accounts/TermsFields';
import { TaxIdLookup } from '../documents/TaxIdLookup';
import { DuplicateWarning } from './DuplicateWarning';
import { TagsField } from './TagsField';

const VAT_CONDITION_OPTIONS = BUYER_VAT_CONDITIONS.map((value) => ({
  value,
  label: VAT_CONDITION_LABELS[value],
}));

interface CustomerFormSheetProps {
  customer?: CustomerProfile;
  initialName?: string;
  /** Also called with an existing customer, when the user takes that one instead of a duplicate. */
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
  const asksForTerms = usePermission('accounts.manage') && !original;
  const form = useSchemaForm(newCustomerSchema, {
    defaultValues: original ?? {
      name: initialName,
      vatCondition: 'FinalConsumer',
      terms: asksForTerms ? accountTermsSchema.parse({}) : undefined,
    },
    async onSubmit(values) {
      const saved = original
        ? await updateCustomer({ ...values, customerId: original.id, version: original.version })
        : await createCustomer(values);
      onSaved(saved);
    },
  });
  const { name, cuit, dni, email, phone } = useWatch({ control: form.control });

  function fillFromTaxpayer(taxpayer: Taxpayer): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('name', taxpayer.name, options);
    form.setValue('vatCondition', taxpayer.vatCondition, options);
    if (taxpayer.address) form.setValue('address', taxpayer.address, options);
  }

  return (
    <FormSheet
      form={form}
      title={t(original ? 'form.editTitle' : 'form.newTitle')}
      submitLabel={t('form.submit')}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('form.name')} autoCapitalize="words" />
      <Columns minWidth={150}>
        <TextField
          form={form}
          name="cuit"
          label={t('form.cuit')}
          isOptional
          isNumeric
          inputMode="numeric"
        />
        <TextField
          form={form}
          name="dni"
          label={t('form.dni')}
          isOptional
          isNumeric
          inputMode="numeric"
        />
      </Columns>
      {cuit ? <TaxIdLookup cuit={cuit} onFound={fillFromTaxpayer} /> : null}
      <Columns minWidth={200}>
        <TextField form={form} name="phone" label={t('form.phone')} isOptional inputMode="tel" />
        <EmailField form={form} name="email" label={t('form.email')} isOptional />
      </Columns>
      <DuplicateWarning
        identifiers={{ name, cuit, dni, email, phone }}
        editedId={original?.id}
        onPick={onSaved}
      />
      <SelectField
        form={form}
        name="vatCondition"
        label={t('form.vatCondition')}
        options={VAT_CONDITION_OPTIONS}
      />
      <SwitchField
        form={form}
        name="hasOptedIn"
        label={t('form.optIn')}
        hint={t(original?.unsubscribedAt ? 'form.unsubscribedHint' : 'form.optInHint')}
      />
      <TextField form={form} name="address" label={t('form.address')} isOptional />
      <TagsField form={form} name="tags" />
      <TextField form={form} name="notes" label={t('form.notes')} isOptional multiline />
      {asksForTerms && (
        <Section title={t('terms.title')}>
          <TermsFields
            form={form}
            creditLimit="terms.creditLimit"
            paymentTermDays="terms.paymentTermDays"
            priceListId="terms.priceListId"
          />
        </Section>
      )}
    </FormSheet>
  );
}
