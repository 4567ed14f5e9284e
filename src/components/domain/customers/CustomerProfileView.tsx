/** A customer's balance and actions, above one section of their record at a time. */
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerProfile } from '@persiana/contracts/customers';
import { Notice, TabStrip } from '@/components/ui';
import { usePermission } from '@/hooks/useWorkspace';
import { AccountActions } from '../accounts/AccountActions';
import { AccountLedger } from '../accounts/AccountLedger';
import { BalancePanel } from '../accounts/BalancePanel';
import { TermsSheet } from '../accounts/TermsSheet';
import { CustomerFollowUp } from '../crm/CustomerFollowUp';
import { CustomerDetailsView } from './CustomerDetailsView';
import { CustomerFormSheet } from './CustomerFormSheet';
import { CustomerPurchases } from './CustomerPurchases';

const SECTIONS = ['ledger', 'purchases', 'details', 'followUp'] as const;

export function CustomerProfileView({ customer }: { customer: CustomerProfile }) {
  const { t } = useTranslation('customers');
  const canFollowUp = usePermission('crm.manage');
  const usesAccount = customer.creditLimit > 0 || customer.balance !== 0;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(
    usesAccount ? 'ledger' : 'details',
  );
  const [editor, setEditor] = useState<'details' | 'terms' | null>(null);
  const closeEditor = () => setEditor(null);
  const editing = {
    onEditDetails: () => setEditor('details'),
    onEditTerms: () => setEditor('terms'),
  };
  const options = SECTIONS.filter((value) => value !== 'followUp' || canFollowUp).map((value) => ({
    value,
    label: t(`profile.sections.${value}`),
  }));
  const { mergedInto } = customer;
  if (mergedInto) {
    const openSurvivor = () => router.push(`/customers/${mergedInto.id}`);
    return (
      <>
        <Notice
          icon="git-merge-outline"
          message={t('merge.mergedInto', { name: mergedInto.name })}
          action={{ label: t('merge.openSurvivor'), onPress: openSurvivor }}
        />
        <AccountLedger customerId={customer.id} />
      </>
    );
  }
  return (
    <>
      {customer.isArchived && (
        <Notice tone="neutral" icon="archive-outline" message={t('profile.archived')} />
      )}
      <BalancePanel customer={customer} />
      <AccountActions customer={customer} {...editing} />
      <TabStrip
        label={t('profile.sections.label')}
        options={options}
        value={section}
        onChange={setSection}
      />
      {section === 'ledger' && <AccountLedger customerId={customer.id} />}
      {section === 'purchases' && <CustomerPurchases customer={customer} />}
      {section === 'details' && <CustomerDetailsView customer={customer} {...editing} />}
      {section === 'followUp' && <CustomerFollowUp customerId={customer.id} />}
      {editor === 'details' && (
        <CustomerFormSheet customer={customer} onSaved={closeEditor} onClose={closeEditor} />
      )}
      {editor === 'terms' && <TermsSheet customer={customer} onClose={closeEditor} />}
    </>
  );
}
