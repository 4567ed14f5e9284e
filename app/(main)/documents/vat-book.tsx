import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { vatBookApi } from '@persiana/contracts/vatBook';
import { formatDocumentNumber, formatDocumentTitle } from '@persiana/domain/documents/document';
import { formatAmount, formatMoney } from '@persiana/domain/numbers/money';
import { formatDate } from '@persiana/domain/time';
import { openDocument } from '@/components/domain/documents/describeDocument';
import { getCurrentMonth, MonthStepper } from '@/components/domain/documents/MonthStepper';
import { VatBookSummary } from '@/components/domain/documents/VatBookSummary';
import { AppText, DataList, MessageView, Page } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { usePermission } from '@/hooks/useWorkspace';
import { callApi } from '@/services/api/callApi';
import { saveTextFile } from '@/services/files/saveTextFile';

export default function VatBookScreen() {
  const { t } = useTranslation(['documents', 'common']);
  const seesAllBranches = usePermission('business.manage');
  const [month, setMonth] = useState(getCurrentMonth);
  const query = usePagedQuery(vatBookApi.listVatBookEntries, { month });
  const exportBook = useAction(async () =>
    saveTextFile(await callApi(vatBookApi.exportVatBook, { month })),
  );
  return (
    <Page
      title={t('vatBook.title')}
      subtitle={t(seesAllBranches ? 'common:allBranches' : 'vatBook.ownBranches')}
      parent="/documents"
      permission="reports.view"
      scrolls={false}
      actions={[{ label: t('vatBook.export'), icon: 'download-outline', onPress: exportBook.run }]}
    >
      <MonthStepper month={month} onChange={setMonth} />
      <DataList
        query={query}
        header={<VatBookSummary month={month} />}
        empty={
          <MessageView
            icon="book-outline"
            title={t('vatBook.emptyTitle')}
            body={t('vatBook.emptyBody')}
          />
        }
        onPressItem={({ id }) => openDocument(id)}
        columns={[
          {
            title: t('document'),
            flex: 1.7,
            render: ({ kind, letter, posNumber, number }) =>
              `${formatDocumentTitle(kind, letter)}\n${formatDocumentNumber(posNumber, number)}`,
          },
          { title: t('date'), flex: 1.2, render: ({ issueDate }) => formatDate(issueDate) },
          { title: t('customer'), flex: 1.6, render: ({ buyer }) => buyer.name },
          {
            title: t('vatBook.net'),
            flex: 1.2,
            isNumeric: true,
            render: ({ net }) => formatAmount(net),
          },
          {
            title: t('vatBook.vat'),
            flex: 1.1,
            isNumeric: true,
            render: ({ vat }) => formatAmount(vat),
          },
          {
            title: t('vatBook.exempt'),
            flex: 1.1,
            isNumeric: true,
            render: ({ exempt }) => formatAmount(exempt),
          },
          {
            title: t('total'),
            flex: 1.2,
            isNumeric: true,
            render: ({ total }) => formatAmount(total),
          },
        ]}
        describeItem={({ kind, letter, posNumber, number, issueDate, buyer, vat, total }) => ({
          title: formatDocumentTitle(kind, letter),
          subtitle: `${formatDocumentNumber(posNumber, number)} · ${formatDate(issueDate)}\n${buyer.name}`,
          value: formatMoney(total),
          status: <AppText variant="caption">{`${t('vatBook.vat')} ${formatMoney(vat)}`}</AppText>,
        })}
      />
    </Page>
  );
}
