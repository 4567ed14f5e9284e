import { defineBranchSample, defineBusinessSample } from '../sample';

export const listCatalogChanges = defineBusinessSample();

export const listStockChanges = defineBranchSample();
