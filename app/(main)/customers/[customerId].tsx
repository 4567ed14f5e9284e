import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { customersApi } from '@persiana/contracts/customers';
import { formatTaxIdentity } from '@persiana/domain/customers/identifiers';
import { CustomerProfileView } from '@/components/domain/customers/CustomerProfileView';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function CustomerScreen() {
  const { t } = useTranslation('customers');
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const query = useApiQuery(customersApi.getCustomer, { customerId });
  const identity = query.data && formatTaxIdentity(query.data);
  return (
    <Page
      isNarrow
      title={query.data?.name ?? t('customer')}
      subtitle={identity ?? undefined}
      parent="/customers"
      permission="customers.view"
    >
      <QueryView query={query}>
        {(customer) => <CustomerProfileView customer={customer} />}
      </QueryView>
    </Page>
  );
}
