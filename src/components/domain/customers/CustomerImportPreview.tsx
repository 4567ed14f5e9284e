import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { formatTaxIdentity } from '@persiana/domain/customers/identifiers';
import { formatMoney } from '@persiana/domain/numbers/money';
import { Columns, FigureTile } from '@/components/ui';
import type { CustomerReading } from '@/services/customers/readCustomers';
import { PreviewSection, RowIssueSections } from '../spreadsheets';
import { describeCustomer } from './describeCustomer';

export function CustomerImportPreview({ customers, errors, warnings }: CustomerReading) {
  const { t } = useTranslation('customers');
  return (
    <>
      <Columns minWidth={140}>
        <FigureTile
          label={t('import.ready')}
          value={t('import.count', { total: customers.length })}
        />
        <FigureTile
          label={t('import.balances')}
          value={formatMoney(sumBy(customers, ({ balance }) => balance ?? 0))}
        />
      </Columns>
      <RowIssueSections errors={errors} warnings={warnings} />
      <PreviewSection
        title={t('title')}
        items={customers}
        columns={[
          { title: t('customer'), flex: 2, render: ({ name }) => name },
          {
            title: t('columns.identity'),
            flex: 1.5,
            noWrap: true,
            render: (row) => formatTaxIdentity(row),
          },
          {
            title: t('columns.balance'),
            isNumeric: true,
            render: ({ balance }) => formatMoney(balance ?? 0),
          },
        ]}
        describeItem={(customer) =>
          describeCustomer({ ...customer, balance: customer.balance ?? 0 })
        }
      />
    </>
  );
}
