import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { DocumentDetail } from '@persiana/contracts/documentSchemas';
import { quotesApi } from '@persiana/contracts/quotes';
import { formatDocumentName } from '@persiana/domain/documents/document';
import { isQuoteExpired, toManualDiscount } from '@persiana/domain/documents/quote';
import { PillButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { usePermission } from '@/hooks/useWorkspace';
import { callApi } from '@/services/api/callApi';
import { loadQuoteIntoCart } from '@/services/pos/loadQuoteIntoCart';

export function QuoteActions({ quote }: { quote: DocumentDetail }) {
  const { t } = useTranslation('quotes');
  const canQuote = usePermission('quotes.manage');
  const { id: quoteId, customerId, soldPart } = quote;

  const convert = useAction(async () => {
    const terms = await callApi(quotesApi.getQuoteTerms, { quoteId });
    await loadQuoteIntoCart({
      quoteId,
      title: formatDocumentName(quote),
      customerId,
      priceListId: terms.priceListId,
      manualDiscount: toManualDiscount(terms.discountRate),
      lines: terms.unsoldLines,
    });
    router.dismissTo('/sell');
  });

  return (
    <>
      {soldPart !== 'all' && !isQuoteExpired(quote) && (
        <PillButton
          icon="cart-outline"
          label={t(soldPart === 'some' ? 'sellRemainder' : 'convert')}
          loading={convert.isPending}
          onPress={convert.run}
        />
      )}
      {canQuote && (
        <PillButton
          variant="text"
          label={t('copy')}
          onPress={() => router.push(`/quotes/new?copyOf=${quoteId}`)}
        />
      )}
    </>
  );
}
