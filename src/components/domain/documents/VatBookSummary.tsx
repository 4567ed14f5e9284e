import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { vatBookApi } from '@persiana/contracts/vatBook';
import { formatMoney } from '@persiana/domain/numbers/money';
import { formatVatRate } from '@persiana/domain/tax/vat';
import {
  AppText,
  Columns,
  FigureTile,
  ListRow,
  Notice,
  QueryView,
  RowPanel,
  Section,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export function VatBookSummary({ month }: { month: string }) {
  const { t } = useTranslation('documents');
  const query = useApiQuery(vatBookApi.getVatBookTotals, { month });
  return (
    // The list around this summary already marks stale data.
    <QueryView query={{ ...query, staleSince: null }}>
      {({ net, vat, exempt, total, rows, documentCount, unsettledCount }) => (
        <>
          {unsettledCount > 0 && (
            <Notice
              tone="caution"
              message={t('vatBook.unsettled', { count: unsettledCount })}
              action={{
                label: t('vatBook.review'),
                onPress: () => router.push('/documents?status=unauthorized'),
              }}
            />
          )}
          <Columns minWidth={150}>
            <FigureTile label={t('vatBook.net')} value={formatMoney(net)} />
            <FigureTile label={t('vatBook.vat')} value={formatMoney(vat)} />
            <FigureTile label={t('vatBook.exempt')} value={formatMoney(exempt)} />
            <FigureTile label={t('total')} value={formatMoney(total)} />
          </Columns>
          {rows.length > 0 && (
            <Section title={t('vatBook.byRate')}>
              <RowPanel>
                {rows.map((row) => (
                  <ListRow
                    key={row.vatRate}
                    title={t('vatBook.rate', { rate: formatVatRate(row.vatRate) })}
                    subtitle={t('vatBook.rateBase', { amount: formatMoney(row.net) })}
                    value={formatMoney(row.vat)}
                  />
                ))}
              </RowPanel>
            </Section>
          )}
          {documentCount > 0 && (
            <AppText variant="overline">
              {t('vatBook.documentCount', { count: documentCount })}
            </AppText>
          )}
        </>
      )}
    </QueryView>
  );
}
