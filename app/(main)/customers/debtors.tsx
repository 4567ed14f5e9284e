import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountsApi, type Debtor } from '@persiana/contracts/accounts';
import { DEBT_AGES, type DebtAge } from '@persiana/domain/accounts/debtAges';
import { formatAmount, formatMoney } from '@persiana/domain/numbers/money';
import { DebtAgingPanel } from '@/components/domain/accounts/DebtAgingPanel';
import { CustomerSplitView } from '@/components/domain/customers/CustomerSplitView';
import { ChoiceChips, DataList, MessageView, Page, StatusTag } from '@/components/ui';
import { useCustomerSelection } from '@/hooks/customers/useCustomerSelection';
import { usePagedQuery } from '@/hooks/useApiQuery';

type DebtorFilter = 'all' | 'overdue' | DebtAge;

export default function DebtorsScreen() {
  const { t } = useTranslation('customers');
  const { overdue } = useLocalSearchParams<{ overdue?: string }>();
  const selection = useCustomerSelection();
  const [filter, setFilter] = useState<DebtorFilter>(overdue ? 'overdue' : 'all');
  const query = usePagedQuery(accountsApi.listDebtors, {
    isOverdue: filter === 'overdue',
    age: DEBT_AGES.find((age) => age === filter),
  });
  return (
    <Page
      title={t('debtors.title')}
      subtitle={t('debtors.subtitle')}
      parent="/customers"
      permission="customers.view"
      scrolls={false}
    >
      <CustomerSplitView selection={selection}>
        <ChoiceChips<DebtorFilter>
          scrolls
          label={t('debtors.filter')}
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: t('debtors.all') },
            { value: 'overdue', label: t('debtors.overdue') },
            ...DEBT_AGES.map((age) => ({ value: age, label: t(`debtors.ages.${age}`) })),
          ]}
        />
        <DataList
          query={query}
          header={selection.selectedId ? undefined : <DebtAgingPanel />}
          selectedId={selection.selectedId}
          onPressItem={selection.openCustomer}
          columns={[
            { title: t('customer'), flex: 1.7, render: ({ name }) => name },
            ...DEBT_AGES.map((age) => ({
              title: t(`debtors.ages.${age}`),
              isNumeric: true,
              render: ({ amounts }: Debtor) => (amounts[age] ? formatAmount(amounts[age]) : '–'),
            })),
            {
              title: t('columns.balance'),
              flex: 1.3,
              isNumeric: true,
              isBold: true,
              render: ({ balance }) => formatMoney(balance),
            },
          ]}
          describeItem={({ name, phone, balance, overdueDays }) => ({
            title: name,
            subtitle: phone,
            value: formatMoney(balance),
            status:
              overdueDays > 0 ? (
                <StatusTag tone="bad" label={t('debtors.overdueDays', { count: overdueDays })} />
              ) : (
                <StatusTag tone="info" icon="time" label={t('debtors.ages.current')} />
              ),
          })}
          empty={
            <MessageView
              tone="good"
              icon="checkmark-done"
              title={t(filter === 'all' ? 'debtors.empty' : 'debtors.noMatches')}
              body={filter === 'all' ? t('debtors.emptyBody') : undefined}
            />
          }
        />
      </CustomerSplitView>
    </Page>
  );
}
