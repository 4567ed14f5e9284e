import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { customersApi } from '@persiana/contracts/customers';
import { quotesApi } from '@persiana/contracts/quotes';
import { QuoteForm } from '@/components/domain/quotes/QuoteForm';
import { Page, QueryView } from '@/components/ui';
import { useApiQuery, type ApiQuery } from '@/hooks/useApiQuery';

function LoadingPage({ query }: { query: ApiQuery<unknown> }) {
  const { t } = useTranslation('quotes');
  return (
    <Page isNarrow title={t('title')} parent="/documents" permission="quotes.manage">
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}

export default function NewQuoteScreen() {
  const params = useLocalSearchParams<{
    customerId?: string;
    opportunityId?: string;
    copyOf?: string;
  }>();
  const quoteId = params.copyOf ?? '';
  const template = useApiQuery(quotesApi.getQuoteTerms, { quoteId }, { enabled: quoteId !== '' });
  const customerId = template.data?.customerId ?? params.customerId ?? '';
  const customer = useApiQuery(
    customersApi.getCustomer,
    { customerId },
    { enabled: customerId !== '' },
  );

  if (quoteId && !template.data) return <LoadingPage query={template} />;
  if (customerId && !customer.data) return <LoadingPage query={customer} />;
  return (
    <QuoteForm
      initialCustomer={customer.data}
      template={template.data}
      opportunityId={params.opportunityId || undefined}
    />
  );
}
