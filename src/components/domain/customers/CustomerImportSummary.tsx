import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { CustomerImportResult } from '@persiana/contracts/customerImport';
import { formatMoney } from '@persiana/domain/numbers/money';
import { Columns, FigureTile, Notice } from '@/components/ui';
import type { CustomerReading } from '@/services/customers/readCustomers';
import { RowIssueSections } from '../spreadsheets';

const OUTCOMES = ['created', 'updated', 'unchanged'] as const;

interface CustomerImportSummaryProps {
  reading: CustomerReading;
  /** One for each batch. */
  results: CustomerImportResult[];
}

export function CustomerImportSummary({ reading, results }: CustomerImportSummaryProps) {
  const { t } = useTranslation('customers');
  return (
    <>
      <Notice tone="good" message={t('import.done')} />
      <Columns minWidth={140}>
        {OUTCOMES.map((outcome) => (
          <FigureTile
            key={outcome}
            label={t(`import.${outcome}`)}
            value={t('import.count', {
              total: sumBy(results, (result) => result[`${outcome}Count`]),
            })}
          />
        ))}
        <FigureTile
          label={t('import.posted')}
          value={formatMoney(sumBy(results, ({ postedBalance }) => postedBalance))}
        />
      </Columns>
      <RowIssueSections
        errors={reading.errors}
        warnings={[...results, reading].flatMap(({ warnings }) => warnings)}
      />
    </>
  );
}
