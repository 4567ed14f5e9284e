import { useTranslation } from 'react-i18next';
import { accountsApi } from '@persiana/contracts/accounts';
import type { CustomerProfile } from '@persiana/contracts/customers';
import { FormSheet } from '@/components/forms';
import { useApiForm } from '@/hooks/useApiForm';
import { TermsFields } from './TermsFields';

export function TermsSheet({ customer, onClose }: { customer: CustomerProfile; onClose(): void }) {
  const { t } = useTranslation('customers');
  const { id: customerId, version, creditLimit, paymentTermDays, priceListId } = customer;
  const form = useApiForm(accountsApi.setAccountTerms, {
    defaultValues: { customerId, version, creditLimit, paymentTermDays, priceListId },
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title={t('terms.title')} onClose={onClose}>
      <TermsFields
        form={form}
        creditLimit="creditLimit"
        paymentTermDays="paymentTermDays"
        priceListId="priceListId"
      />
    </FormSheet>
  );
}
