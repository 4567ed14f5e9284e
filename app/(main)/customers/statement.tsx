import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountsApi } from '@persiana/contracts/accounts';
import { formatMoney } from '@persiana/domain/numbers/money';
import { getPresetPeriod } from '@persiana/domain/periods';
import { describeEntry, ENTRY_COLUMNS } from '@/components/domain/accounts/entryPresentation';
import { StatementActions } from '@/components/domain/accounts/StatementActions';
import { PeriodFilter } from '@/components/domain/filters/PeriodFilter';
import { Columns, DataList, FigureTile, MessageView, Page } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function StatementScreen() {
  const { t } = useTranslation('customers');
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const [period, setPeriod] = useState(() => getPresetPeriod('last30Days'));
  const query = useApiQuery(accountsApi.getStatement, { customerId, ...period });
  const statement = query.data;
  return (
    <Page
      title={t('statement.title')}
      subtitle={statement?.customer.name}
      parent={`/customers/${customerId}`}
      permission="customers.view"
      scrolls={false}
      footer={statement && <StatementActions statement={statement} />}
    >
      <PeriodFilter value={period} onChange={setPeriod} />
      <DataList
        query={{ ...query, data: statement?.entries }}
        columns={ENTRY_COLUMNS}
        describeItem={describeEntry}
        header={
          statement && (
            <Columns minWidth={140}>
              <FigureTile
                label={t('statement.opening')}
                value={formatMoney(statement.openingBalance)}
              />
              <FigureTile
                label={t('statement.closing')}
                value={formatMoney(statement.closingBalance)}
              />
            </Columns>
          )
        }
        empty={
          <MessageView
            icon="calendar-outline"
            title={t('statement.empty')}
            body={t('statement.emptyBody')}
          />
        }
      />
    </Page>
  );
}
