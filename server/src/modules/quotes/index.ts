import { quotesApi } from '@persiana/contracts/quotes';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { createQuote } from './createQuote';
import { getQuoteTerms } from './getQuoteTerms';

export { convertQuote } from './convertQuote';
export { reassignQuotes } from './reassignQuotes';

export const quotesModule: ServerModule = {
  routes: [
    defineCommand(quotesApi.createQuote, createQuote),
    defineRoute(quotesApi.getQuoteTerms, getQuoteTerms),
  ],
};
