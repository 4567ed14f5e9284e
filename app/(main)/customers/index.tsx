import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { customerImportApi } from '@persiana/contracts/customerImport';
import { CustomerFormSheet } from '@/components/domain/customers/CustomerFormSheet';
import { CustomerList } from '@/components/domain/customers/CustomerList';
import { CustomerSplitView } from '@/components/domain/customers/CustomerSplitView';
import { Page } from '@/components/ui';
import { useCustomerSelection } from '@/hooks/customers/useCustomerSelection';
import { useAction } from '@/hooks/useAction';
import { usePermission } from '@/hooks/useWorkspace';
import { callApi } from '@/services/api/callApi';
import { saveTextFile } from '@/services/files/saveTextFile';
import { showToast } from '@/stores/useFeedbackStore';

export default function CustomersScreen() {
  const { t } = useTranslation('customers');
  const canManage = usePermission('accounts.manage');
  const selection = useCustomerSelection();
  const [isAdding, setIsAdding] = useState(false);
  const exportCustomers = useAction(async () => {
    showToast(t('export.preparing'));
    await saveTextFile(await callApi(customerImportApi.exportCustomers, {}));
  });

  function showAddedCustomer(customer: { id: string }): void {
    setIsAdding(false);
    selection.openCustomer(customer);
  }

  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="customers.view"
      scrolls={false}
      actions={[
        { label: t('add'), icon: 'add', onPress: () => setIsAdding(true) },
        {
          label: t('debtors.title'),
          icon: 'wallet-outline',
          onPress: () => router.push('/customers/debtors'),
        },
        canManage && {
          label: t('import.title'),
          icon: 'document-attach-outline',
          onPress: () => router.push('/customers/import'),
        },
        canManage && {
          label: t('export.label'),
          icon: 'download-outline',
          onPress: exportCustomers.run,
        },
      ]}
    >
      <CustomerSplitView selection={selection}>
        <CustomerList selection={selection} onAdd={() => setIsAdding(true)} />
      </CustomerSplitView>
      {isAdding && (
        <CustomerFormSheet onSaved={showAddedCustomer} onClose={() => setIsAdding(false)} />
      )}
    </Page>
  );
}
