import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildCustomerTemplateFile,
  readCustomerTable,
} from '@persiana/domain/customers/spreadsheetFields';
import { isTableReady } from '@persiana/domain/spreadsheets/table';
import { CustomerImportPreview } from '@/components/domain/customers/CustomerImportPreview';
import { CustomerImportSummary } from '@/components/domain/customers/CustomerImportSummary';
import { FilePickerPanel, ProgressView, TableSetup } from '@/components/domain/spreadsheets';
import { Notice, Page, PillButton } from '@/components/ui';
import { useCustomerImport } from '@/hooks/customers/useCustomerImport';
import { useSpreadsheet } from '@/hooks/spreadsheets/useSpreadsheet';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/navigation/goBack';
import { readCustomers } from '@/services/customers/readCustomers';
import { saveTextFile } from '@/services/files/saveTextFile';

export default function CustomerImportScreen() {
  const { t } = useTranslation('customers');
  const spreadsheet = useSpreadsheet(readCustomerTable);
  const { importCustomers, isPending, fraction, results, errorMessage } = useCustomerImport();
  const saveTemplate = useAction(() => saveTextFile(buildCustomerTemplateFile()));
  const table = spreadsheet.loaded?.table;
  const reading = useMemo(
    () => (table && isTableReady(table) ? readCustomers(table) : null),
    [table],
  );
  const page = {
    title: t('import.title'),
    parent: '/customers',
    permission: 'accounts.manage',
    isNarrow: true,
  } as const;

  if (!table) {
    return (
      <Page {...page}>
        <FilePickerPanel
          spreadsheet={spreadsheet}
          title={t('import.pickTitle')}
          body={t('import.pickBody')}
        >
          <PillButton variant="text" label={t('import.template')} onPress={saveTemplate.run} />
        </FilePickerPanel>
        <Notice message={t('import.rules')} />
      </Page>
    );
  }
  if (reading && results) {
    return (
      <Page
        {...page}
        footer={
          <PillButton label={t('import.showCustomers')} onPress={() => goBack('/customers')} />
        }
      >
        <CustomerImportSummary reading={reading} results={results} />
      </Page>
    );
  }

  const customers = reading?.customers ?? [];
  const submitButton = (
    <>
      {errorMessage ? (
        <Notice tone="bad" message={t('import.interrupted', { message: errorMessage })} />
      ) : null}
      <PillButton
        label={t('import.submit', { count: customers.length })}
        disabled={customers.length === 0}
        onPress={() => importCustomers(customers)}
      />
    </>
  );
  return (
    <Page
      {...page}
      footer={
        isPending ? <ProgressView label={t('import.progress')} fraction={fraction} /> : submitButton
      }
    >
      <TableSetup spreadsheet={spreadsheet} isLocked={isPending} />
      {reading && <CustomerImportPreview {...reading} />}
    </Page>
  );
}
