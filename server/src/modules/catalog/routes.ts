import { labelsApi } from '@persiana/contracts/labels';
import { priceListsApi } from '@persiana/contracts/priceLists';
import { productsApi } from '@persiana/contracts/products';
import { repricingsApi } from '@persiana/contracts/repricings';
import { syncApi } from '@persiana/contracts/sync';
import { defineCommand, defineRoute } from '../../http/route';
import { createProduct } from './createProduct';
import { editProduct } from './editProduct';
import { getProduct } from './getProduct';
import { generateBarcodes } from './labels/generateBarcodes';
import { listLabelVariants } from './labels/listLabelVariants';
import { renderLabels } from './labels/renderLabels';
import { listCatalogChanges } from './listCatalogChanges';
import { listCategories, listProductGroups } from './listProductGroups';
import { listProducts } from './listProducts';
import { listPriceChanges } from './prices/listPriceChanges';
import { listPriceListRules } from './prices/listPriceListRules';
import { archivePriceList, createPriceList, updatePriceList } from './prices/savePriceList';
import { countProducts, setProductVisibility } from './productVisibility';
import { renameProductGroup } from './renameProductGroup';
import { applyRepricing } from './repricing/applyRepricing';
import { listRepricings } from './repricing/listRepricings';
import { previewRepricing } from './repricing/previewRepricing';
import { undoRepricing } from './repricing/undoRepricing';
import { searchVariants } from './searchVariants';
import { setProductArchived } from './setProductArchived';

export const CATALOG_ROUTES = [
  defineRoute(productsApi.listProducts, listProducts),
  defineRoute(productsApi.countProducts, countProducts),
  defineRoute(productsApi.searchVariants, searchVariants),
  defineRoute(productsApi.listCategories, listCategories),
  defineRoute(productsApi.listProductGroups, listProductGroups),
  defineRoute(productsApi.getProduct, getProduct),
  defineRoute(productsApi.listPriceChanges, listPriceChanges),
  defineCommand(productsApi.createProduct, createProduct),
  defineCommand(productsApi.editProduct, editProduct),
  defineCommand(productsApi.setProductArchived, setProductArchived),
  defineCommand(productsApi.setProductVisibility, setProductVisibility),
  defineCommand(productsApi.renameProductGroup, renameProductGroup),

  defineRoute(priceListsApi.listPriceLists, async (context) => ({
    items: await listPriceListRules(context),
  })),
  defineCommand(priceListsApi.createPriceList, createPriceList),
  defineCommand(priceListsApi.updatePriceList, updatePriceList),
  defineCommand(priceListsApi.archivePriceList, archivePriceList),

  defineRoute(repricingsApi.listRepricings, listRepricings),
  defineRoute(repricingsApi.previewRepricing, previewRepricing),
  defineCommand(repricingsApi.applyRepricing, applyRepricing),
  defineCommand(repricingsApi.undoRepricing, undoRepricing),

  defineRoute(labelsApi.listLabelVariants, listLabelVariants),
  defineCommand(labelsApi.generateBarcodes, generateBarcodes),
  defineRoute(labelsApi.renderLabels, renderLabels),

  defineRoute(syncApi.listCatalogChanges, listCatalogChanges),
];
