import { createCustomer } from '../../../support/customers';
import { buildQuote, createQuote as createQuoteFixture } from '../../../support/documents';
import { createPriceList } from '../../../support/prices';
import { createProduct } from '../../../support/products';
import { defineBranchSample } from '../sample';

export const createQuote = defineBranchSample(async ({ shop }) =>
  buildQuote(shop, [await createProduct(shop)], {
    customerId: (await createCustomer(shop)).id,
    priceListId: (await createPriceList(shop)).id,
  }),
);

export const getQuoteTerms = defineBranchSample(async ({ shop }) => ({
  quoteId: (await createQuoteFixture(shop, [await createProduct(shop)])).id,
}));
